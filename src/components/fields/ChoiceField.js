import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {tw} from '../../constants/theme';
import {ScalePressable} from '../controls/ScalePressable';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {FieldFrame} from './FieldFrame';

function ChoiceTile({label, icon, isSelected, onPress}) {
  const color = isSelected ? 'primary' : 'body';

  // The padding offsets the thicker border, so that the label does not move.
  return (
    <ScalePressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={tw.style(
        'grow flex-row items-center gap-2 min-h-12 rounded-button bg-card',
        icon && 'basis-2/5',
        isSelected
          ? 'border-2 border-primary px-2.5'
          : 'border border-field px-[11px]',
      )}>
      {icon && (
        <Icon
          icon={icon}
          color={color}
          variant={isSelected ? 'Bold' : 'Linear'}
        />
      )}
      <Text
        variant="label"
        color={color}
        align={icon ? 'left' : 'center'}
        style={tw.style('text-[14px]', icon ? 'flex-1' : 'grow')}>
        {label}
      </Text>
    </ScalePressable>
  );
}

export function ChoiceField({form, name, label, options, hint, style}) {
  const {field, fieldState} = useController({control: form.control, name});

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      style={style}>
      <View
        role="radiogroup"
        aria-label={label}
        style={tw`flex-row flex-wrap gap-x-3 gap-y-2`}>
        {options.map(option => (
          <ChoiceTile
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
