import {View} from 'react-native';
import {colors} from '../constants/theme';

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'heading',
  variant = 'Linear',
  style,
}) {
  return (
    <View aria-hidden style={style}>
      <Glyph size={size} color={colors[color]} variant={variant} />
    </View>
  );
}
