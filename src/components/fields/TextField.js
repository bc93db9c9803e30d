import {useController} from 'react-hook-form';
import {tw} from '../../constants/theme';
import {Text} from '../Text';
import {FieldFrame} from './FieldFrame';
import {Input} from './Input';

function getReturnKeyProps({form, nextField, onSubmit}) {
  if (nextField) {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextField),
    };
  }
  return {enterKeyHint: 'done', onSubmitEditing: () => onSubmit?.()};
}

export function TextField({
  form,
  name,
  label,
  hint,
  suffix,
  nextField,
  isMultiline,
  onSubmit,
  onBlur,
  style,
  ...inputProps
}) {
  const {field, fieldState} = useController({control: form.control, name});
  const {ref, value, onChange} = field;

  function handleBlur() {
    onBlur?.();
    field.onBlur();
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      style={style}>
      <Input
        ref={ref}
        aria-label={label}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={handleBlur}
        hasError={fieldState.invalid}
        isMultiline={isMultiline}
        trailing={Boolean(suffix) && <Text style={tw`pr-3`}>{suffix}</Text>}
        {...(!isMultiline && getReturnKeyProps({form, nextField, onSubmit}))}
        {...inputProps}
      />
    </FieldFrame>
  );
}
