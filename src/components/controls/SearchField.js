import {commonStrings} from '../../constants/strings/common';
import {tw} from '../../constants/theme';
import {Input} from '../fields/Input';
import {Icon} from '../Icon';
import {icons} from '../icons';
import {IconButton} from './IconButton';

export function SearchField({
  value,
  onChangeText,
  placeholder,
  label = commonStrings.search,
  style,
}) {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={style}
      leading={
        <Icon
          icon={icons.search}
          size={18}
          color="secondary"
          style={tw`pl-3 -mr-1`}
        />
      }
      trailing={
        value !== '' && (
          <IconButton
            icon={icons.close}
            label={commonStrings.clearSearch}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
