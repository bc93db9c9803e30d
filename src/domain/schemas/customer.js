import {object} from 'yup';
import {
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NATIONAL_ID_LENGTH,
} from '../../constants/limits';
import {customerFormStrings as strings} from '../../constants/strings/customers';
import {validationStrings} from '../../constants/strings/validation';
import {normalizeNationalId} from '../nationalId';
import {createPhoneField, createTextField} from './fields';

export const customerSchema = object({
  fullName: createTextField(MAX_NAME_LENGTH)
    .transform(name => name?.replace(/\s+/g, ' '))
    .required(strings.fullNameRequired),
  phone: createPhoneField().required(validationStrings.phoneRequired),
  nationalId: createTextField(MAX_NATIONAL_ID_LENGTH).transform(
    text => text && normalizeNationalId(text),
  ),
  addressText: createTextField(MAX_ADDRESS_LENGTH),
});
