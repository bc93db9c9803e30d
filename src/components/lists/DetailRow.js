import {View} from 'react-native';
import {tw} from '../../constants/theme';
import {Row} from '../layout/Row';
import {Text} from '../Text';
import {TextOrNode} from './TextOrNode';

export function DetailRow({label, value, style}) {
  return (
    <Row isSpread style={style}>
      <Text variant="secondary" style={tw`max-w-1/2`}>
        {label}
      </Text>
      <View style={tw`flex-1 items-end`}>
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
