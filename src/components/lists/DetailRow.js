import {useWindowDimensions, View} from 'react-native';
import {tw} from '../../constants/theme';
import {Row} from '../layout/Row';
import {Text} from '../Text';
import {TextOrNode} from './TextOrNode';

export function DetailRow({label, value, style}) {
  // In large text, a value that does not fit moves below its label, so that no amount is split.
  const isLargeText = useWindowDimensions().fontScale > 1;

  return (
    <Row gap={0} style={[tw`flex-wrap gap-x-3`, style]}>
      <Text variant="secondary">{label}</Text>
      <View
        style={tw.style(
          'items-end',
          isLargeText ? 'grow max-w-full' : 'flex-1',
        )}>
        <TextOrNode
          variant="rowTitle"
          align="right"
          content={value}
          style={tw`max-w-full`}
        />
      </View>
    </Row>
  );
}
