import {commonStrings} from '../../constants/strings/common';
import {tw} from '../../constants/theme';
import {Icon} from '../Icon';
import {Row} from '../layout/Row';
import {Text} from '../Text';

/** The content of a field whose value is chosen and not typed. */
export function FieldValue({
  value,
  placeholder = commonStrings.choose,
  icon,
  ...viewProps
}) {
  return (
    <Row gap={1} style={tw`flex-1 min-h-12 px-3`} {...viewProps}>
      <Text
        color={value ? 'heading' : 'placeholder'}
        numberOfLines={2}
        style={tw`flex-1`}>
        {value || placeholder}
      </Text>
      {icon && <Icon icon={icon} size={18} />}
    </Row>
  );
}
