import {observer} from 'mobx-react-lite';
import {ConfirmSheet, Notice} from '../../components';
import {settingsStrings as strings} from '../../constants/strings/settings';
import {syncStrings} from '../../constants/strings/sync';
import {useStores} from '../../hooks/useStores';
import {useSubmit} from '../../hooks/useSubmit';

export const SignOutSheet = observer(function SignOutSheet({isOpen, onClose}) {
  const {outbox, session} = useStores();
  const signOut = useSubmit(() => session.signOut());
  const hasUnsentItems = outbox.unsentCount > 0;

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={strings.signOutTitle}
      message={strings.signOutMessage}
      confirmLabel={
        hasUnsentItems ? strings.confirmUnsentSignOut : strings.confirmSignOut
      }
      cancelLabel={strings.staySignedIn}
      isDestructive
      isLoading={signOut.isSubmitting}
      errorMessage={signOut.errorMessage}
      onConfirm={signOut.submit}>
      {hasUnsentItems && (
        <Notice
          tone="warning"
          message={strings.unsentWarning(
            syncStrings.formatItemCount(outbox.unsentCount),
          )}
        />
      )}
    </ConfirmSheet>
  );
});
