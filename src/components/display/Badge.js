import {tw} from '../../constants/theme';
import {Icon} from '../Icon';
import {Row} from '../layout/Row';
import {Text} from '../Text';

export function Badge({label, tone = 'neutral', icon, style}) {
  return (
    <Row
      gap={1}
      style={[
        tw`max-w-full px-2 py-[3px] rounded-chip bg-${tone}-fill`,
        style,
      ]}>
      {icon && <Icon icon={icon} size={13} color={tone} variant="Bold" />}
      <Text variant="caption" weight="semibold" color={tone} style={tw`shrink`}>
        {label}
      </Text>
    </Row>
  );
}
