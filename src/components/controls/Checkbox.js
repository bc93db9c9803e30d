import {View} from 'react-native';
import {tw} from '../../constants/theme';
import {Icon} from '../Icon';
import {icons} from '../icons';

/** The mark only: the row that contains it has the role and the press handler. */
export function Checkbox({isChecked}) {
  if (isChecked) {
    return (
      <Icon icon={icons.success} size={24} color="primary" variant="Bold" />
    );
  }
  return (
    <View
      style={tw`size-5 m-0.5 rounded-full border-[1.5px] border-placeholder`}
    />
  );
}
