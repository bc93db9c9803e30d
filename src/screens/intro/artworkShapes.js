import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {colors} from '../../constants/theme';

export function ArtworkCanvas({children}) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 300 300" aria-hidden>
      <Circle cx={150} cy={150} r={136} fill={colors['info-fill']} />
      <Circle cx={26} cy={62} r={5} fill={colors.bar} />
      <Circle cx={280} cy={236} r={7} fill={colors.highlight} />
      {children}
    </Svg>
  );
}

/** A white card with a soft edge beneath it. */
export function Panel({x, y, width, height}) {
  return (
    <>
      <Rect
        x={x}
        y={y + 4}
        width={width}
        height={height}
        rx={16}
        fill={colors.bar}
        opacity={0.5}
      />
      <Rect
        x={x}
        y={y}
        width={width}
        height={height}
        rx={16}
        fill={colors.white}
        stroke={colors.highlight}
      />
    </>
  );
}

/** A rounded line that stands for text. */
export function TextLine({x, y, width, height = 7, color = 'field'}) {
  return (
    <Rect
      x={x}
      y={y}
      width={width}
      height={height}
      rx={height / 2}
      fill={colors[color]}
    />
  );
}

export function TickMark({x, y, radius = 10}) {
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / 10})`}>
      <Circle r={10} fill={colors.success} />
      <Path
        d="M-4.2 0.2l3 3 5.6-6"
        fill="none"
        stroke={colors.white}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

export function CediCoin({x, y, radius = 20}) {
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / 20})`}>
      <Circle r={20} fill={colors.accent} />
      <Circle
        r={15.5}
        fill="none"
        stroke={colors.white}
        strokeWidth={1.5}
        opacity={0.6}
      />
      <Path
        d="M5.5-4.5a7 7 0 1 0 0 9M0.5-10v20"
        fill="none"
        stroke={colors.warning}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </G>
  );
}
