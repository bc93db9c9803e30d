import {object, string} from 'yup';
import {
  MAX_COURT_ORDER_LENGTH,
  MAX_REASON_LENGTH,
} from '../../constants/limits';
import {cancelStrings} from '../../constants/strings/agreements';
import {receiptStrings} from '../../constants/strings/payments';
import {createTextField} from './fields';

export const reasonSchema = object({
  reason: createTextField(MAX_REASON_LENGTH).required(
    receiptStrings.reasonRequired,
  ),
});

/** Reads `hasProtectedGoods` from the validation context. */
export const cancellationSchema = reasonSchema.shape({
  outcome: string().required(cancelStrings.outcomeRequired),
  courtOrderReference: createTextField(MAX_COURT_ORDER_LENGTH).when(
    ['outcome', '$hasProtectedGoods'],
    ([outcome, hasProtectedGoods], field) =>
      outcome === 'repossessed' && hasProtectedGoods
        ? field.required(cancelStrings.courtOrderRequired)
        : field.strip(),
  ),
});
