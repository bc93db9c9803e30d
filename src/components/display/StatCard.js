import {tw} from '../../constants/theme';
import {Amount} from '../Amount';
import {Card} from '../layout/Card';
import {Text} from '../Text';

const ABBREVIATE_FROM_PESEWAS = 100_000_000;

export function StatCard({label, pesewas, value, caption, onPress, style}) {
  return (
    <Card onPress={onPress} style={[tw`grow px-3 py-3.5 gap-0.5`, style]}>
      <Text variant="secondary">{label}</Text>
      {pesewas === undefined ? (
        <Text variant="figure">{value}</Text>
      ) : (
        <Amount
          pesewas={pesewas}
          size="stat"
          isAbbreviated={pesewas >= ABBREVIATE_FROM_PESEWAS}
        />
      )}
      {Boolean(caption) && <Text variant="caption">{caption}</Text>}
    </Card>
  );
}
