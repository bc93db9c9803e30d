import {ScrollView, View} from 'react-native';
import {tw} from '../../constants/theme';
import {Text} from '../Text';
import {SheetFrame} from './SheetFrame';

export function Sheet({message, footer, children, ...frameProps}) {
  return (
    <SheetFrame {...frameProps}>
      <ScrollView
        style={tw`grow-0`}
        contentContainerStyle={tw`px-4 pt-1 pb-4 gap-3`}
        keyboardShouldPersistTaps="handled">
        {Boolean(message) && <Text style={tw`-mt-1`}>{message}</Text>}
        {children}
      </ScrollView>
      {footer && <View style={tw`px-4 pb-4 gap-2`}>{footer}</View>}
    </SheetFrame>
  );
}
