import {object, string} from 'yup';
import {MAX_REFERENCE_LENGTH} from '../../constants/limits';
import {paymentStrings as strings} from '../../constants/strings/payments';
import {formatMoney} from '../money';
import {PAYMENT_METHODS} from '../payments';
import {createPositiveAmountField, createTextField} from './fields';

/** Reads `balancePesewas` from the validation context. */
export const paymentSchema = object({
  amountPesewas: createPositiveAmountField().when(
    '$balancePesewas',
    ([balancePesewas], field) =>
      field.max(
        balancePesewas,
        strings.overBalance(formatMoney(balancePesewas)),
      ),
  ),
  method: string().required().oneOf(PAYMENT_METHODS),
  reference: createTextField(MAX_REFERENCE_LENGTH),
});
