import {object, string} from 'yup';
import {
  MAX_ADDRESS_LENGTH,
  MAX_GRACE_DAYS,
  MAX_NAME_LENGTH,
  MAX_NOTICE_LENGTH,
  MAX_REASON_LENGTH,
} from '../../constants/limits';
import {agreementListStrings} from '../../constants/strings/agreementList';
import {firmStrings} from '../../constants/strings/firm';
import {reviewStrings} from '../../constants/strings/review';
import {validationStrings} from '../../constants/strings/validation';
import {
  createAmountField,
  createIntegerField,
  createPhoneField,
  createTextField,
} from './fields';

export const collectorSchema = object({
  collectorId: string().required(agreementListStrings.collectorRequired),
});

export const resolutionSchema = object({
  resolution: string().required(reviewStrings.decisionRequired),
  note: createTextField(MAX_REASON_LENGTH).required(reviewStrings.noteRequired),
});

export const cashCountSchema = object({
  countedPesewas: createAmountField().required(
    validationStrings.amountRequired,
  ),
});

export const firmSchema = object({
  name: createTextField(MAX_NAME_LENGTH).required(firmStrings.nameRequired),
  phone: createPhoneField(),
  address: createTextField(MAX_ADDRESS_LENGTH),
  graceDays: createIntegerField(0, MAX_GRACE_DAYS),
  noticeText: createTextField(MAX_NOTICE_LENGTH),
});
