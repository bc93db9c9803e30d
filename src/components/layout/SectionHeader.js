import {tw} from '../../constants/theme';
import {Button} from '../controls/Button';
import {Text} from '../Text';
import {Row} from './Row';

export function SectionHeader({title, detail, actionLabel, onAction, style}) {
  return (
    <Row isSpread style={[tw`mt-1`, style]}>
      <Text variant="section" role="heading" style={tw`shrink`}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="secondary" align="right" style={tw`shrink`}>
          {detail}
        </Text>
      )}
      {Boolean(actionLabel) && (
        <Button
          variant="link"
          size="small"
          label={actionLabel}
          onPress={onAction}
          style={tw`-my-3 -mr-3`}
        />
      )}
    </Row>
  );
}
