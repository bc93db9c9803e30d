import {yupResolver} from '@hookform/resolvers/yup';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {getErrorMessage} from './getErrorMessage';
import {useSubmit} from './useSubmit';

// yup omits a blank field, which would leave its old value in an edited record.
function addBlankFields(values, defaultValues) {
  const blanks = Object.keys(defaultValues).map(name => [name, undefined]);
  return {...Object.fromEntries(blanks), ...values};
}

/**
 * A react-hook-form form with a yup schema and a guarded submit().
 * onSubmit receives every field, with undefined for a blank one.
 * errorFields maps an error code to the name of the field that shows it.
 */
export function useAppForm({
  schema,
  onSubmit,
  errorFields = {},
  ...formOptions
}) {
  const form = useForm({resolver: yupResolver(schema), ...formOptions});
  const isLeaveAllowed = useRef(false);

  async function saveValues(values) {
    isLeaveAllowed.current = true;
    try {
      await onSubmit(addBlankFields(values, formOptions.defaultValues));
    } catch (error) {
      const fieldName = errorFields[error?.code];
      if (!fieldName) {
        throw error;
      }
      form.setError(
        fieldName,
        {message: getErrorMessage(error)},
        {shouldFocus: true},
      );
    } finally {
      isLeaveAllowed.current = false;
    }
  }

  const {submit, isSubmitting, errorMessage} = useSubmit(() =>
    form.handleSubmit(saveValues)(),
  );

  return {
    ...form,
    submit,
    isSaving: isSubmitting,
    errorMessage,
    canLeave: () => isLeaveAllowed.current,
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
