import {useWindowDimensions} from 'react-native';
import {tw} from '../../constants/theme';
import {Amount} from '../Amount';
import {Card} from '../layout/Card';
import {Text} from '../Text';

const ABBREVIATE_FROM_PESEWAS = 100_000_000;

const COMPACT_BELOW_WIDTH = 360;

export function StatCard({
  label,
  pesewas,
  value,
  caption,
  isExact,
  onPress,
  style,
}) {
  // A label on two lines would misalign the figures of neighbouring cards.
  const isCompact = useWindowDimensions().width < COMPACT_BELOW_WIDTH;

  return (
    <Card
      onPress={onPress}
      style={[
        tw.style('grow py-3.5 gap-0.5', isCompact ? 'px-2.5' : 'px-3'),
        style,
      ]}>
      <Text variant={isCompact ? 'caption' : 'secondary'}>{label}</Text>
      {pesewas === undefined ? (
        <Text variant="figure">{value}</Text>
      ) : (
        <Amount
          pesewas={pesewas}
          style={tw`min-h-6`}
          size="stat"
          isAbbreviated={!isExact && pesewas >= ABBREVIATE_FROM_PESEWAS}
        />
      )}
      {Boolean(caption) && <Text variant="caption">{caption}</Text>}
    </Card>
  );
}
