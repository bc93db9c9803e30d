import {View} from 'react-native';
import {tw} from '../../constants/theme';
import {Row} from '../layout/Row';
import {Text} from '../Text';
import {TextOrNode} from './TextOrNode';

/** A value that does not fit beside its label moves below it. */
export function DetailRow({label, value, style}) {
  return (
    <Row gap={0} style={[tw`flex-wrap gap-x-3`, style]}>
      <Text variant="secondary">{label}</Text>
      <View style={tw`grow max-w-full items-end`}>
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
