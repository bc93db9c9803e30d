import {View} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';
import {tw} from '../../constants/theme';
import {Icon} from '../Icon';
import {icons} from '../icons';

export function SuccessMark({style}) {
  return (
    <View
      style={[
        tw`self-center size-18 items-center justify-center rounded-full bg-success-fill`,
        style,
      ]}>
      <Animated.View entering={ZoomIn.duration(260)}>
        <Icon icon={icons.success} size={42} color="success" variant="Bold" />
      </Animated.View>
    </View>
  );
}
