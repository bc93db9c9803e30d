import {View} from 'react-native';
import {tw} from '../../constants/theme';
import {Icon} from '../Icon';

export function IconTile({icon, tone = 'info', size = 40, style}) {
  return (
    <View
      style={[
        tw`items-center justify-center bg-${tone}-fill`,
        {width: size, height: size, borderRadius: size * 0.3},
        style,
      ]}>
      <Icon
        icon={icon}
        size={Math.round(size * 0.55)}
        color={tone}
        variant="Bulk"
      />
    </View>
  );
}
