import {ActivityIndicator} from 'react-native';
import {colors, tw} from '../../constants/theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {ScalePressable} from './ScalePressable';

const variants = {
  primary: {fill: 'primary', color: 'white'},
  secondary: {fill: 'info-fill', color: 'primary'},
  danger: {fill: 'danger', color: 'white'},
  dangerSecondary: {fill: 'danger-fill', color: 'danger'},
  link: {fill: 'transparent', color: 'primary'},
};

function getDisabledColors(variant) {
  return {
    fill: variant === 'link' ? 'transparent' : 'neutral-fill',
    color: 'secondary',
  };
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  isDisabled = false,
  onPress,
  accessibilityLabel,
  style,
}) {
  const {fill, color} = isDisabled
    ? getDisabledColors(variant)
    : variants[variant];
  const isLarge = size === 'large';

  return (
    <ScalePressable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        tw`flex-row items-center justify-center gap-2 px-3 py-1 rounded-button bg-${fill}`,
        isLarge ? tw`min-h-13` : tw`min-h-12 min-w-12`,
        style,
      ]}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} color={color} />}
      <Text
        variant={isLarge ? 'section' : 'rowTitle'}
        color={color}
        align="center"
        style={tw.style('shrink', !isLarge && 'text-[14px]')}>
        {label}
      </Text>
    </ScalePressable>
  );
}
