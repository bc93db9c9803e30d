import {Circle, G, Path, Rect} from 'react-native-svg';
import {colors} from '../../constants/theme';
import {
  ArtworkCanvas,
  CediCoin,
  Panel,
  TextLine,
  TickMark,
} from './artworkShapes';

const RECEIPT_LINES = [174, 190, 206];
const SIGNAL_BAR_HEIGHTS = [9, 15, 21, 27];

/** A phone that shows a receipt while it has almost no signal. */
export function CollectArtwork() {
  return (
    <ArtworkCanvas>
      <Rect
        x={88}
        y={30}
        width={124}
        height={240}
        rx={24}
        fill={colors.heading}
      />
      <Rect
        x={94}
        y={36}
        width={112}
        height={228}
        rx={19}
        fill={colors.white}
      />
      <TextLine x={136} y={43} width={28} height={6} color="heading" />
      <Circle cx={150} cy={94} r={27} fill={colors['success-fill']} />
      <TickMark x={150} y={94} radius={16} />
      <TextLine x={120} y={132} width={60} height={12} color="heading" />
      <Path
        d="M106 160h88"
        stroke={colors.field}
        strokeWidth={1.5}
        strokeDasharray="4 4"
      />
      {RECEIPT_LINES.map(y => (
        <G key={y}>
          <TextLine x={106} y={y} width={34} height={6} />
          <TextLine x={166} y={y} width={28} height={6} color="placeholder" />
        </G>
      ))}
      <Rect
        x={106}
        y={228}
        width={88}
        height={22}
        rx={8}
        fill={colors.primary}
      />

      <Panel x={196} y={66} width={72} height={56} />
      {SIGNAL_BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={212 + index * 11}
          y={108 - height}
          width={7}
          height={height}
          rx={3}
          fill={index === 0 ? colors.trend : colors.track}
        />
      ))}
      <CediCoin x={66} y={200} radius={28} />
      <CediCoin x={44} y={148} radius={15} />
    </ArtworkCanvas>
  );
}
