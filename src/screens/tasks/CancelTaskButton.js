import {observer} from 'mobx-react-lite';
import {Button, ConfirmSheet, showToast} from '../../components';
import {taskStrings as strings} from '../../constants/strings/tasks';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useSubmit} from '../../hooks/useSubmit';

export const CancelTaskButton = observer(function CancelTaskButton({task}) {
  const {tasks, users} = useStores();
  const sheet = useDisclosure();
  const cancellation = useSubmit(async () => {
    await tasks.cancel(task.id);
    showToast(strings.cancelled);
  });

  return (
    <>
      <Button
        variant="dangerSecondary"
        size="small"
        label={strings.cancelTask}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={strings.cancelTitle}
        message={strings.cancelMessage(
          task.title,
          users.getName(task.assigneeId),
        )}
        confirmLabel={strings.confirmCancel}
        cancelLabel={strings.keepTask}
        isDestructive
        isLoading={cancellation.isSubmitting}
        errorMessage={cancellation.errorMessage}
        onConfirm={cancellation.submit}
      />
    </>
  );
});
