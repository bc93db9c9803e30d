import {useController} from 'react-hook-form';
import {TextInput, View} from 'react-native';
import {commonStrings} from '../../constants/strings/common';
import {colors, fonts, tw} from '../../constants/theme';
import {formatAmount} from '../../domain/money';
import {Chip} from '../controls/Chip';
import {Notice} from '../feedback/Notice';
import {Text} from '../Text';
import {normalizeAmountField} from './AmountField';
import {textInputStyle} from './fieldStyles';

const FONT_SIZE = 44;
const FIT_LENGTH = 7;
const PLACEHOLDER = formatAmount(0);

export function AmountEntryField({
  form,
  name,
  label,
  suggestions = [],
  style,
  ...inputProps
}) {
  const {field, fieldState} = useController({control: form.control, name});
  const {ref, value, onChange} = field;
  const displayedText = value || PLACEHOLDER;
  const digitStyle = {
    fontFamily: fonts.bold,
    fontSize: FONT_SIZE * Math.min(1, FIT_LENGTH / displayedText.length),
  };

  function handleBlur() {
    normalizeAmountField(form, name);
    field.onBlur();
  }

  function selectSuggestion({pesewas}) {
    form.setValue(name, formatAmount(pesewas), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <View style={[tw`gap-3`, style]}>
      <View style={tw`items-center px-3 pt-5 pb-3.5 rounded-card bg-info-fill`}>
        <Text variant="secondary">{label}</Text>
        <View style={tw`flex-row items-center gap-2 max-w-full`}>
          <Text
            variant="figure"
            weight="semibold"
            color="secondary"
            style={tw`pt-3`}>
            {commonStrings.currency}
          </Text>
          {/* A hidden copy of the text gives the input its width, which keeps the amount centred. */}
          <View style={tw`shrink h-16 min-w-12`}>
            <Text
              aria-hidden
              variant="inherit"
              numberOfLines={1}
              allowFontScaling={false}
              style={[digitStyle, tw`opacity-0 pr-2`]}>
              {displayedText}
            </Text>
            <TextInput
              ref={ref}
              aria-label={label}
              value={value}
              onChangeText={onChange}
              onBlur={handleBlur}
              inputMode="decimal"
              enterKeyHint="done"
              selectTextOnFocus
              allowFontScaling={false}
              placeholder={PLACEHOLDER}
              placeholderTextColor={colors.placeholder}
              style={[textInputStyle, digitStyle, tw`absolute size-full p-0`]}
              {...inputProps}
            />
          </View>
        </View>
        <View style={tw`flex-row flex-wrap justify-center gap-x-1.5`}>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion.label}
              label={suggestion.label}
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </View>
      </View>
      <Notice tone="danger" message={fieldState.error?.message} />
    </View>
  );
}
