import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Platform, View} from 'react-native';
import {commonStrings} from '../../constants/strings/common';
import {colors, fonts, tw} from '../../constants/theme';
import {Button} from '../controls/Button';
import {icons} from '../icons';
import {Sheet} from '../sheets/Sheet';
import {FieldFrame} from './FieldFrame';
import {getBoxStyle} from './fieldStyles';
import {FieldValue} from './FieldValue';
import {PressableField} from './PressableField';

// TalkBack skips a view whose opacity is 0.
const overlayStyle = [tw`absolute size-full text-transparent`, {opacity: 0.01}];

/** iOS draws a Picker as a tall wheel, so it opens in a sheet. */
function WheelSelect({renderPicker, ...fieldProps}) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  return (
    <>
      <PressableField {...fieldProps} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={close}
        title={fieldProps.label}
        footer={<Button label={commonStrings.done} onPress={close} />}>
        {renderPicker({itemStyle: {fontFamily: fonts.regular}})}
      </Sheet>
    </>
  );
}

/** Android's Picker opens its own menu, so it lies invisibly over the styled field. */
function DropdownSelect({renderPicker, value, placeholder, ...frameProps}) {
  return (
    <FieldFrame {...frameProps}>
      <View style={getBoxStyle({hasError: Boolean(frameProps.error)})}>
        <FieldValue
          aria-hidden
          value={value}
          placeholder={placeholder}
          icon={icons.down}
        />
        {renderPicker({mode: 'dropdown', style: overlayStyle})}
      </View>
    </FieldFrame>
  );
}

const Select = Platform.OS === 'ios' ? WheelSelect : DropdownSelect;

export function SelectField({
  form,
  name,
  label,
  options,
  placeholder = commonStrings.choose,
  hint,
  style,
}) {
  const {field, fieldState} = useController({control: form.control, name});
  const selectedOption = options.find(option => option.value === field.value);
  const pickerOptions = selectedOption
    ? options
    : [{value: '', label: placeholder}, ...options];

  const renderPicker = pickerProps => (
    <Picker
      accessibilityLabel={label}
      selectedValue={selectedOption?.value ?? ''}
      onValueChange={value => field.onChange(value)}
      {...pickerProps}>
      {pickerOptions.map(option => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={option.value}
          color={colors.heading}
        />
      ))}
    </Picker>
  );

  return (
    <Select
      label={label}
      value={selectedOption?.label}
      placeholder={placeholder}
      hint={hint}
      error={fieldState.error?.message}
      renderPicker={renderPicker}
      style={style}
    />
  );
}
