import Svg, {Circle, Rect} from 'react-native-svg';
import {colors} from '../constants/theme';

export function Logo({size = 72}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={18} fill={colors.primary} />
      <Rect
        x={14}
        y={36}
        width={9}
        height={14}
        rx={4.5}
        fill={colors.white}
        opacity={0.55}
      />
      <Rect
        x={27.5}
        y={28}
        width={9}
        height={22}
        rx={4.5}
        fill={colors.white}
        opacity={0.8}
      />
      <Rect x={41} y={24} width={9} height={26} rx={4.5} fill={colors.white} />
      <Circle cx={45.5} cy={16} r={4.5} fill={colors.accent} />
    </Svg>
  );
}
