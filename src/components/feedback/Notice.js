import {View} from 'react-native';
import {tw} from '../../constants/theme';
import {Button} from '../controls/Button';
import {Icon} from '../Icon';
import {icons} from '../icons';
import {Row} from '../layout/Row';
import {Text} from '../Text';

const toneIcons = {
  danger: icons.warning,
  warning: icons.warning,
  success: icons.success,
};

export function Notice({
  message,
  tone = 'info',
  icon = toneIcons[tone] ?? icons.info,
  actionLabel,
  onAction,
  style,
  children,
}) {
  if (!message) {
    return null;
  }
  return (
    <Row
      gap={2.5}
      style={[tw`min-h-10 px-3 py-2.5 rounded-button bg-${tone}-fill`, style]}>
      <Icon icon={icon} color={tone} variant="Bulk" />
      <View style={tw`flex-1 gap-2`}>
        <Text
          variant="label"
          color={tone}
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite">
          {message}
        </Text>
        {children}
      </View>
      {Boolean(actionLabel) && (
        <Button
          variant="link"
          size="small"
          label={actionLabel}
          onPress={onAction}
          style={tw`-my-2.5 -mx-3`}
        />
      )}
    </Row>
  );
}
