import {object} from 'yup';
import {MAX_NOTE_LENGTH} from '../../constants/limits';
import {createPositiveAmountField, createTextField} from './fields';

export const handoverSchema = object({
  declaredPesewas: createPositiveAmountField(),
  note: createTextField(MAX_NOTE_LENGTH),
});
