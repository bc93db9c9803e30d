import {View} from 'react-native';
import {tw} from '../../constants/theme';
import {Text} from '../Text';

const MAX_COUNT = 99;

export function CountBadge({count, style}) {
  if (!count) {
    return null;
  }
  return (
    <View
      style={[
        tw`min-w-5 h-5 px-1.5 items-center justify-center rounded-full bg-danger`,
        style,
      ]}>
      <Text
        variant="caption"
        weight="bold"
        color="white"
        allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
