import {Circle, Rect} from 'react-native-svg';
import {colors} from '../../constants/theme';
import {
  ArtworkCanvas,
  CediCoin,
  Panel,
  TextLine,
  TickMark,
} from './artworkShapes';

const BAR_HEIGHTS = [30, 44, 38, 58, 70, 92];

/** A chart of rising collections, with a payment arriving in the feed. */
export function MonitorArtwork() {
  return (
    <ArtworkCanvas>
      <Panel x={38} y={52} width={208} height={160} />
      <TextLine x={56} y={70} width={44} />
      <TextLine x={56} y={84} width={72} height={12} color="heading" />
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={56 + index * 30}
          y={186 - height}
          width={22}
          height={height}
          rx={8}
          fill={index === BAR_HEIGHTS.length - 1 ? colors.brand : colors.bar}
        />
      ))}
      <CediCoin x={236} y={58} radius={24} />

      <Panel x={92} y={198} width={178} height={56} />
      <Circle cx={121} cy={226} r={16} fill={colors['indigo-fill']} />
      <Circle cx={121} cy={221} r={5} fill={colors.indigo} />
      <TextLine x={112} y={228} width={18} height={8} color="indigo" />
      <TextLine x={146} y={215} width={62} height={8} color="heading" />
      <TextLine x={146} y={230} width={42} />
      <TickMark x={244} y={226} radius={12} />
    </ArtworkCanvas>
  );
}
