import {View} from 'react-native';
import {tw} from '../../constants/theme';
import {Icon} from '../Icon';
import {ScalePressable} from './ScalePressable';

export function IconButton({
  icon,
  label,
  isRound,
  variant = isRound ? 'tinted' : 'plain',
  tone = 'info',
  isDisabled,
  onPress,
  style,
}) {
  const isTinted = variant === 'tinted';

  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[tw`size-12 items-center justify-center`, style]}>
      <View
        style={tw.style(
          'size-10 items-center justify-center',
          isRound ? 'rounded-full' : 'rounded-button',
          isTinted && `bg-${tone}-fill`,
        )}>
        <Icon
          icon={icon}
          size={isRound ? 20 : 22}
          color={isTinted ? tone : 'heading'}
          variant={isRound ? 'Bold' : 'Linear'}
        />
      </View>
    </ScalePressable>
  );
}
