import {Circle, G, Rect} from 'react-native-svg';
import {colors} from '../../constants/theme';
import {
  ArtworkCanvas,
  CediCoin,
  Panel,
  TextLine,
  TickMark,
} from './artworkShapes';

const instalments = [
  {y: 166, isPaid: true},
  {y: 196, isPaid: true},
  {y: 226, isPaid: false},
];

/** A fridge beside its schedule of instalments. */
export function SellArtwork() {
  return (
    <ArtworkCanvas>
      <Rect
        x={58}
        y={232}
        width={14}
        height={14}
        rx={4}
        fill={colors['gradient-end']}
      />
      <Rect
        x={44}
        y={44}
        width={108}
        height={194}
        rx={18}
        fill={colors.primary}
      />
      <Rect
        x={44}
        y={108}
        width={108}
        height={4}
        fill={colors['gradient-end']}
      />
      <Rect x={58} y={70} width={7} height={26} rx={3.5} fill={colors.white} />
      <Rect x={58} y={124} width={7} height={42} rx={3.5} fill={colors.white} />
      <TextLine x={116} y={60} width={22} height={5} color="bar" />

      <Panel x={122} y={102} width={150} height={148} />
      <TextLine x={138} y={118} width={56} height={9} color="heading" />
      <TextLine x={138} y={136} width={118} height={8} color="track" />
      <TextLine x={138} y={136} width={78} height={8} color="brand" />
      {instalments.map(({y, isPaid}) => (
        <G key={y}>
          {isPaid ? (
            <TickMark x={148} y={y} />
          ) : (
            <Circle
              cx={148}
              cy={y}
              r={9}
              fill="none"
              stroke={colors.bar}
              strokeWidth={2}
            />
          )}
          <TextLine x={166} y={y - 3.5} width={46} />
          <TextLine x={228} y={y - 3.5} width={28} color="placeholder" />
        </G>
      ))}
      <CediCoin x={226} y={66} radius={24} />
    </ArtworkCanvas>
  );
}
