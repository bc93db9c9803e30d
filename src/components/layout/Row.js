import {View} from 'react-native';
import {tw} from '../../constants/theme';

export function Row({gap = 3, isSpread, style, ...viewProps}) {
  return (
    <View
      style={[
        tw.style(
          `flex-row items-center gap-${gap}`,
          isSpread && 'justify-between',
        ),
        style,
      ]}
      {...viewProps}
    />
  );
}
