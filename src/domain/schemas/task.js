import {object, string} from 'yup';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../../constants/limits';
import {taskStrings as strings} from '../../constants/strings/tasks';
import {createDateField, createTextField} from './fields';

export const taskSchema = object({
  title: createTextField(MAX_NAME_LENGTH).required(strings.titleRequired),
  type: string().required(),
  assigneeId: string().required(strings.assigneeRequired),
  customerId: string().transform(customerId => customerId || undefined),
  dueDate: createDateField(),
  note: createTextField(MAX_NOTE_LENGTH),
});

export const taskCompletionSchema = object({
  doneNote: createTextField(MAX_NOTE_LENGTH),
});
