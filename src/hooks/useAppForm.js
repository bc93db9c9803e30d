import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect, useRef} from 'react';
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
 * onSaved receives its result and may leave the screen; it is skipped once the user has left.
 * errorFields maps an error code to the name of the field that shows it.
 */
export function useAppForm({
  schema,
  onSubmit,
  onSaved,
  errorFields = {},
  ...formOptions
}) {
  const form = useForm({resolver: yupResolver(schema), ...formOptions});
  const isLeaveAllowed = useRef(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function leaveForm(navigate) {
    isLeaveAllowed.current = true;
    navigate();
    isLeaveAllowed.current = false;
  }

  async function saveValues(values) {
    try {
      const result = await onSubmit(
        addBlankFields(values, formOptions.defaultValues),
      );
      if (onSaved && isMounted.current) {
        leaveForm(() => onSaved(result));
      }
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
    leave: leaveForm,
  };
}
