import {boolean, object, string} from 'yup';
import {
  MAX_INSTALMENT_COUNT,
  MAX_NAME_LENGTH,
  MAX_SERIAL_NUMBER_LENGTH,
} from '../../constants/limits';
import {saleStrings as strings} from '../../constants/strings/agreements';
import {formatMoney} from '../money';
import {PAYMENT_METHODS} from '../payments';
import {
  calculateFinancedAmount,
  FREQUENCIES,
  hasValidInstalments,
} from '../schedule';
import {
  createAmountField,
  createDateField,
  createIntegerField,
  createMarkupField,
  createPhoneField,
  createPositiveAmountField,
  createTextField,
} from './fields';

// A rule across fields is skipped until the fields that it reads are valid, so only the cause shows an error.
function canCalculateInstalments(terms) {
  return (
    terms.depositPesewas <= terms.cashPricePesewas &&
    terms.markupBasisPoints >= 0 &&
    terms.instalmentCount >= 1
  );
}

const termsSchema = object({
  cashPricePesewas: createPositiveAmountField(),
  depositPesewas: createAmountField()
    .default(0)
    .test(
      'withinCashPrice',
      strings.depositTooLarge,
      (depositPesewas, {parent}) => !(depositPesewas > parent.cashPricePesewas),
    ),
  markupBasisPoints: createMarkupField(),
  instalmentCount: createIntegerField(1, MAX_INSTALMENT_COUNT).test(
    'atLeastOnePesewa',
    strings.instalmentTooSmall,
    (_, {parent}) =>
      !canCalculateInstalments(parent) || hasValidInstalments(parent),
  ),
  frequency: string().required().oneOf(FREQUENCIES),
  firstDueDate: createDateField(),
});

function checkOpeningAmount(openingPaidPesewas, {parent, createError}) {
  const financedPesewas = calculateFinancedAmount(parent);
  if (canCalculateInstalments(parent) && openingPaidPesewas > financedPesewas) {
    const message = strings.openingPaidTooLarge(formatMoney(financedPesewas));
    return createError({message});
  }
  return true;
}

function createExistingOnlyField(field) {
  return string().when('isExisting', ([isExisting], base) =>
    isExisting ? field : base.strip(),
  );
}

export const saleSchema = termsSchema.shape({
  customerId: string().required(strings.customerRequired),
  productId: string().required(strings.productRequired),
  depositMethod: string().required().oneOf(PAYMENT_METHODS),
  serialNumber: createTextField(MAX_SERIAL_NUMBER_LENGTH),
  guarantorName: createTextField(MAX_NAME_LENGTH),
  guarantorPhone: createPhoneField(),
  isExisting: boolean(),
  saleDate: createExistingOnlyField(createDateField()),
  openingPaidPesewas: createExistingOnlyField(
    createAmountField().default(0).test(checkOpeningAmount),
  ),
});

/**
 * @param {object} formValues The sale form's values as typed.
 * @returns {import('../schedule').Terms | null} null while a term is missing or invalid.
 */
export function parseTerms(formValues) {
  return termsSchema.isValidSync(formValues)
    ? termsSchema.cast(formValues, {stripUnknown: true})
    : null;
}
