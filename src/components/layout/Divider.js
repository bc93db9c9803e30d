import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {colors, tw} from '../../constants/theme';

export function Divider({isDashed, style}) {
  if (!isDashed) {
    return <View style={[tw`h-px bg-divider`, style]} />;
  }
  // iOS cannot dash a single side of a border.
  return (
    <Svg width="100%" height={2} style={style} aria-hidden>
      <Line
        x1={0}
        y1={1}
        x2="100%"
        y2={1}
        stroke={colors.field}
        strokeDasharray="4 3"
      />
    </Svg>
  );
}
