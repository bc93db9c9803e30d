import {ScrollView} from 'react-native';
import {tw} from '../../constants/theme';
import {Chip} from './Chip';

export function ChipGroup({options, value, onChange, style}) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[tw`grow-0 -mx-4 -my-1`, style]}
      contentContainerStyle={tw`gap-1.5 px-4`}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
