import {View} from 'react-native';
import {tw} from '../../constants/theme';
import {getInitials} from '../../domain/names';
import {Text} from '../Text';

const NAME_TONES = ['info', 'success', 'indigo', 'warning'];

function getNameTone(name) {
  const checksum = [...name].reduce(
    (sum, letter) => sum + letter.codePointAt(0),
    0,
  );
  return NAME_TONES[checksum % NAME_TONES.length];
}

export function Avatar({
  name = '',
  label,
  size = 40,
  tone = getNameTone(name),
  style,
}) {
  return (
    <View
      aria-hidden={label === undefined}
      style={[
        tw`items-center justify-center rounded-full bg-${tone}-fill`,
        {width: size, height: size},
        style,
      ]}>
      <Text
        variant="inherit"
        weight="semibold"
        color={tone}
        allowFontScaling={false}
        style={{fontSize: Math.round(size * 0.35)}}>
        {label ?? getInitials(name)}
      </Text>
    </View>
  );
}
