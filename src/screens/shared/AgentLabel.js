import {Icon, icons, Row, Text} from '../../components';
import {tw} from '../../constants/theme';

/** Tells an agent's name apart from the customer's in the same row. */
export function AgentLabel({name}) {
  return (
    <Row gap={1} style={tw`max-w-full`}>
      <Icon icon={icons.user} size={13} color="secondary" variant="Bold" />
      <Text variant="caption" numberOfLines={1} style={tw`shrink`}>
        {name}
      </Text>
    </Row>
  );
}
