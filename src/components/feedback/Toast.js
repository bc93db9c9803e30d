import {AccessibilityInfo} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {shadows, tw} from '../../constants/theme';
import {Icon} from '../Icon';
import {icons} from '../icons';
import {Row} from '../layout/Row';
import {Text} from '../Text';

const SLIDE_DURATION_MS = 160;

const toneIcons = {
  success: icons.success,
  danger: icons.warning,
  info: icons.info,
};

const toastConfig = {
  message: ({text1, props: {tone}}) => (
    <Row
      gap={2.5}
      style={[
        tw`self-stretch min-h-14 mx-2 px-4 py-3 rounded-card bg-heading`,
        shadows.floating,
        {pointerEvents: 'none'},
      ]}>
      <Icon icon={toneIcons[tone] ?? icons.info} color="white" variant="Bold" />
      <Text variant="rowTitle" color="white" style={tw`shrink`}>
        {text1}
      </Text>
    </Row>
  ),
};

export function showToast(message, tone = 'success') {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    props: {tone},
    visibilityTime: tone === 'danger' ? 6000 : 2500,
  });
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;

  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + 6}
      animationConfig={{type: 'timing', duration}}
    />
  );
}
