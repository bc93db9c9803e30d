import {useController} from 'react-hook-form';
import {icons, PressableField} from '../../components';
import {formatDate} from '../../domain/dates';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useServices} from '../../hooks/useServices';
import {useStores} from '../../hooks/useStores';

export function DateField({
  form,
  name,
  minimumDate,
  maximumDate,
  ...fieldProps
}) {
  const {DatePicker} = useServices();
  const {clock} = useStores();
  const {field, fieldState} = useController({control: form.control, name});
  const picker = useDisclosure();

  function selectDate(date) {
    picker.close();
    field.onChange(date);
  }

  return (
    <>
      <PressableField
        icon={icons.calendar}
        value={field.value ? formatDate(field.value) : ''}
        error={fieldState.error?.message}
        onPress={picker.open}
        {...fieldProps}
      />
      {picker.isOpen && (
        <DatePicker
          value={field.value || clock.today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={selectDate}
          onDismiss={picker.close}
        />
      )}
    </>
  );
}
