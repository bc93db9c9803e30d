import {Button, Notice} from '../../components';
import {OnlineButton} from './OnlineButton';

/** A form's pinned action, with the failure of its last save above it. */
export function FormFooter({form, label, icon, isOnlineOnly}) {
  const SubmitButton = isOnlineOnly ? OnlineButton : Button;

  return (
    <>
      <Notice tone="danger" message={form.errorMessage} />
      <SubmitButton
        label={label}
        icon={icon}
        isLoading={form.isSaving}
        onPress={form.submit}
      />
    </>
  );
}
