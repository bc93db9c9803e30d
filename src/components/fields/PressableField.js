import {Keyboard, Pressable, View} from 'react-native';
import {commonStrings} from '../../constants/strings/common';
import {tw} from '../../constants/theme';
import {IconButton} from '../controls/IconButton';
import {icons} from '../icons';
import {FieldFrame} from './FieldFrame';
import {getBoxStyle} from './fieldStyles';
import {FieldValue} from './FieldValue';

export function PressableField({
  label,
  value,
  placeholder,
  icon = icons.down,
  hint,
  error,
  onPress,
  onClear,
  style,
}) {
  const isClearable = Boolean(onClear && value);

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <View style={getBoxStyle({hasError: Boolean(error)})}>
        <Pressable
          role="button"
          aria-label={label}
          accessibilityValue={{text: value || placeholder}}
          onPress={handlePress}
          style={({pressed}) =>
            tw.style('flex-1 flex-row', pressed && 'opacity-70')
          }>
          <FieldValue
            value={value}
            placeholder={placeholder}
            icon={!isClearable && icon}
          />
        </Pressable>
        {isClearable && (
          <IconButton
            icon={icons.close}
            label={commonStrings.clearField(label)}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}
