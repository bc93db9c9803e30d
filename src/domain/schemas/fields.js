import {number, string} from 'yup';
import {
  MAX_AMOUNT_PESEWAS,
  MAX_MARKUP_BASIS_POINTS,
} from '../../constants/limits';
import {validationStrings as strings} from '../../constants/strings/validation';
import {formatMoney, formatPercent, parseAmount, parsePercent} from '../money';
import {normalizePhone} from '../phone';

// Forms hold text as typed. These fields cast it to the API's values, and blank text to undefined.

function createNumberField(parseText, invalidMessage) {
  return number()
    .transform((value, typedValue) => {
      if (typeof typedValue !== 'string') {
        return value;
      }
      return typedValue.trim() ? (parseText(typedValue) ?? NaN) : undefined;
    })
    .typeError(invalidMessage);
}

/** @returns {import('yup').NumberSchema} Optional pesewas, zero included. */
export function createAmountField() {
  return createNumberField(parseAmount, strings.amountInvalid).max(
    MAX_AMOUNT_PESEWAS,
    strings.amountTooLarge(formatMoney(MAX_AMOUNT_PESEWAS)),
  );
}

/** @returns {import('yup').NumberSchema} Required pesewas above zero. */
export function createPositiveAmountField() {
  return createAmountField()
    .required(strings.amountRequired)
    .min(1, strings.amountZero);
}

/** @returns {import('yup').NumberSchema} Basis points from a percentage; blank is 0. */
export function createMarkupField() {
  const message = strings.markupInvalid(formatPercent(MAX_MARKUP_BASIS_POINTS));
  return createNumberField(parsePercent, message)
    .max(MAX_MARKUP_BASIS_POINTS, message)
    .default(0);
}

/** @type {(minimum: number, maximum: number) => import('yup').NumberSchema} Required. */
export function createIntegerField(minimum, maximum) {
  const message = strings.integerInvalid(minimum, maximum);
  const parseInteger = text => (/^\s*\d+\s*$/.test(text) ? Number(text) : null);
  return createNumberField(parseInteger, message)
    .required(message)
    .min(minimum, message)
    .max(maximum, message);
}

/** @type {(maxLength: number) => import('yup').StringSchema} Optional trimmed text. */
export function createTextField(maxLength) {
  return string()
    .transform(value => value?.trim() || undefined)
    .max(maxLength, strings.textTooLong(maxLength));
}

/** @returns {import('yup').StringSchema} An optional normalised phone number. */
export function createPhoneField() {
  return string()
    .transform(value =>
      value?.trim() ? (normalizePhone(value) ?? value) : undefined,
    )
    .matches(/^0\d{9}$/, strings.phoneInvalid);
}

/** @returns {import('yup').StringSchema} A required business date. */
export function createDateField() {
  return string().required(strings.dateRequired);
}
