import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {colors, tw} from '../../constants/theme';
import {getBoxStyle, textInputStyle} from './fieldStyles';

export function Input({
  leading,
  trailing,
  hasError,
  isMultiline,
  onBlur,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[getBoxStyle({hasError, isFocused}), style]}>
      {leading}
      <TextInput
        multiline={isMultiline}
        textAlignVertical={isMultiline ? 'top' : 'center'}
        placeholderTextColor={colors.placeholder}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          textInputStyle,
          tw`flex-1 px-3`,
          isMultiline ? tw`min-h-24 py-3` : tw`min-h-12 py-0`,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
