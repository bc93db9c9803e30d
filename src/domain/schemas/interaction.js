import {lazy, object, string} from 'yup';
import {MAX_NOTE_LENGTH} from '../../constants/limits';
import {interactionStrings as strings} from '../../constants/strings/interactions';
import {validationStrings} from '../../constants/strings/validation';
import {createAmountField, createDateField, createTextField} from './fields';

const INTERACTION_KINDS = ['visit', 'call', 'note', 'promise'];

const noteSchema = object({
  kind: string().required().oneOf(INTERACTION_KINDS),
  agreementId: string().transform(id => id || undefined),
  text: createTextField(MAX_NOTE_LENGTH).required(strings.textRequired),
  promiseDate: string().strip(),
  promisePesewas: string().strip(),
});

const promiseSchema = noteSchema.shape({
  text: createTextField(MAX_NOTE_LENGTH).default(''),
  promiseDate: createDateField().test(
    'notPast',
    strings.promiseDatePast,
    (date, {options}) => !date || date >= options.context.today,
  ),
  promisePesewas: createAmountField().min(1, validationStrings.amountZero),
});

/** Reads `today` from the validation context. */
export const interactionSchema = lazy(values =>
  values.kind === 'promise' ? promiseSchema : noteSchema,
);
