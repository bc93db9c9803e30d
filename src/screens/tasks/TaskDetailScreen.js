import {observer} from 'mobx-react-lite';
import {
  Button,
  Columns,
  EmptyState,
  icons,
  Screen,
  showToast,
  TextField,
} from '../../components';
import {routes} from '../../constants/routes';
import {taskStrings as strings} from '../../constants/strings/tasks';
import {taskCompletionSchema} from '../../domain/schemas/task';
import {useAppForm} from '../../hooks/useAppForm';
import {useStores} from '../../hooks/useStores';
import {DiscardGuard} from '../shared/DiscardGuard';
import {FormFooter} from '../shared/FormFooter';
import {CancelTaskButton} from './CancelTaskButton';
import {TaskCustomerCard} from './TaskCustomerCard';
import {TaskSummary} from './TaskSummary';

export const TaskDetailScreen = observer(function TaskDetailScreen({
  navigation,
  route,
}) {
  const {taskId} = route.params;
  const {session, tasks} = useStores();
  const task = tasks.getById(taskId);
  const form = useAppForm({
    schema: taskCompletionSchema,
    defaultValues: {doneNote: ''},
    onSubmit: async ({doneNote}) => {
      await tasks.complete(taskId, doneNote);
      showToast(strings.completed);
    },
    onSaved: navigation.goBack,
  });

  if (!task) {
    return (
      <Screen title={strings.detailTitle} onBack={navigation.goBack}>
        <EmptyState
          icon={icons.tasks}
          title={strings.missingTitle}
          message={strings.missingMessage}
        />
      </Screen>
    );
  }

  const isOpen = task.status === 'open';
  const canComplete = isOpen && task.assigneeId === session.user.id;
  const canManage = isOpen && session.isAdmin;

  const footer = (
    <>
      {canManage && (
        <Columns>
          <CancelTaskButton task={task} />
          <Button
            variant="secondary"
            size="small"
            icon={icons.edit}
            label={strings.editTask}
            onPress={() => navigation.navigate(routes.TaskForm, {taskId})}
          />
        </Columns>
      )}
      {canComplete && <FormFooter form={form} label={strings.markDone} />}
    </>
  );

  return (
    <Screen
      title={strings.detailTitle}
      onBack={navigation.goBack}
      footer={(canManage || canComplete) && footer}>
      <TaskSummary task={task} />
      <TaskCustomerCard
        customerId={task.customerId}
        isCollectionDue={canComplete && task.type === 'collect'}
      />
      {canComplete && (
        <TextField
          form={form}
          name="doneNote"
          label={strings.doneNote}
          placeholder={strings.doneNotePlaceholder}
          isMultiline
        />
      )}
      <DiscardGuard form={form} />
    </Screen>
  );
});
