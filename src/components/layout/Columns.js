import {Children} from 'react';
import {View} from 'react-native';
import {tw} from '../../constants/theme';

export function Columns({children, style}) {
  return (
    <View style={[tw`flex-row gap-3`, style]}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={tw`flex-1`}>
          {child}
        </View>
      ))}
    </View>
  );
}
