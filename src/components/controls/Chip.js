import {View} from 'react-native';
import {tw} from '../../constants/theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {ScalePressable} from './ScalePressable';

/** The chip is 38 dp high inside a 48 dp touch target. */
export function Chip({
  label,
  trailingIcon,
  isSelected,
  style,
  ...pressableProps
}) {
  const color = isSelected ? 'white' : 'body';

  return (
    <ScalePressable
      style={[tw`min-h-12 min-w-12 shrink justify-center`, style]}
      {...pressableProps}>
      <View
        style={tw.style(
          'flex-row items-center justify-center gap-1.5 min-h-[38px] px-2.5 rounded-input border',
          isSelected ? 'bg-primary border-primary' : 'bg-card border-field',
        )}>
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={tw`shrink`}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
      </View>
    </ScalePressable>
  );
}
