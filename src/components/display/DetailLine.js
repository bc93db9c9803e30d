import {View} from 'react-native';
import {tw} from '../../constants/theme';
import {Text} from '../Text';

/**
 * Shows "Cash · Kofi Mensah", wrapping only between parts. Each separator sits
 * in the gap before its part, so it is clipped when that part starts a line.
 */
export function DetailLine({parts, variant = 'secondary'}) {
  return (
    <View style={tw`flex-row flex-wrap gap-x-3 overflow-hidden`}>
      {parts.filter(Boolean).map((part, index) => (
        <View key={index} style={tw`max-w-full`}>
          {index > 0 && (
            <Text
              variant={variant}
              align="center"
              style={tw`absolute -left-3 w-3`}>
              ·
            </Text>
          )}
          <Text variant={variant} numberOfLines={2}>
            {part}
          </Text>
        </View>
      ))}
    </View>
  );
}
