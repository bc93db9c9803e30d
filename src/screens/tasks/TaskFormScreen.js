import {observer} from 'mobx-react-lite';
import {useController} from 'react-hook-form';
import {
  Columns,
  icons,
  PressableField,
  Screen,
  SelectField,
  showToast,
  TextField,
} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {taskStrings as strings} from '../../constants/strings/tasks';
import {taskSchema} from '../../domain/schemas/task';
import {useAppForm} from '../../hooks/useAppForm';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useRecordEditor} from '../../hooks/useRecordEditor';
import {useStores} from '../../hooks/useStores';
import {CustomerSheet} from '../shared/CustomerSheet';
import {DateField} from '../shared/DateField';
import {DiscardGuard} from '../shared/DiscardGuard';
import {FormFooter} from '../shared/FormFooter';
import {createOptions} from '../shared/options';
import {RejectionNotice} from '../shared/RejectionNotice';

const typeOptions = createOptions(strings.types);

function buildDefaultValues({
  title = '',
  type = 'collect',
  assigneeId = '',
  customerId = '',
  dueDate,
  note = '',
}) {
  return {title, type, assigneeId, customerId, dueDate, note};
}

const CustomerField = observer(function CustomerField({form}) {
  const {customers} = useStores();
  const {field} = useController({control: form.control, name: 'customerId'});
  const sheet = useDisclosure();

  return (
    <>
      <PressableField
        label={strings.customer}
        value={customers.getById(field.value)?.fullName}
        placeholder={commonStrings.chooseCustomer}
        icon={icons.search}
        onPress={sheet.open}
        onClear={() => field.onChange('')}
      />
      <CustomerSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onSelect={customer => field.onChange(customer.id)}
      />
    </>
  );
});

export const TaskFormScreen = observer(function TaskFormScreen({
  navigation,
  route,
}) {
  const {taskId, assigneeId, customerId} = route.params ?? {};
  const {clock, tasks, users} = useStores();
  const {initialRecord: task, saveRecord} = useRecordEditor(tasks, taskId);

  const form = useAppForm({
    schema: taskSchema,
    defaultValues: buildDefaultValues(
      task ?? {assigneeId, customerId, dueDate: clock.today},
    ),
    onSubmit: async values => {
      await saveRecord(values);
      showToast(
        task
          ? strings.saved
          : strings.assigned(users.getName(values.assigneeId)),
      );
    },
    onSaved: navigation.goBack,
  });

  const assigneeOptions = users.all
    .filter(user => user.status === 'active' || user.id === task?.assigneeId)
    .map(user => ({value: user.id, label: user.name}));

  return (
    <Screen
      title={task ? strings.editTask : strings.newTask}
      onBack={navigation.goBack}
      footer={
        <FormFooter form={form} label={task ? strings.save : strings.assign} />
      }>
      <RejectionNotice recordId={task?.id} />
      <TextField
        form={form}
        name="title"
        label={strings.titleField}
        placeholder={strings.titlePlaceholder}
      />
      <Columns>
        <SelectField
          form={form}
          name="type"
          label={strings.type}
          options={typeOptions}
        />
        <DateField form={form} name="dueDate" label={strings.dueDate} />
      </Columns>
      <SelectField
        form={form}
        name="assigneeId"
        label={strings.assignee}
        placeholder={strings.assigneePlaceholder}
        options={assigneeOptions}
      />
      <CustomerField form={form} />
      <TextField
        form={form}
        name="note"
        label={strings.note}
        placeholder={strings.notePlaceholder}
        isMultiline
      />
      <DiscardGuard form={form} />
    </Screen>
  );
});
