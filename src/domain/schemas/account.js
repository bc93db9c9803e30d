import {object, string} from 'yup';
import {
  INVITE_CODE_LENGTH,
  MAX_CODE_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_BYTES,
  MIN_PASSWORD_LENGTH,
} from '../../constants/limits';
import {authStrings} from '../../constants/strings/auth';
import {normalizePhone} from '../phone';
import {createTextField} from './fields';

const strings = authStrings.validation;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const emailField = createTextField(MAX_EMAIL_LENGTH)
  .required(strings.emailRequired)
  .matches(EMAIL_PATTERN, strings.emailInvalid);

const loginField = createTextField(MAX_EMAIL_LENGTH)
  .required(strings.loginRequired)
  .test(
    'login',
    strings.loginInvalid,
    login =>
      !login || EMAIL_PATTERN.test(login) || normalizePhone(login) !== null,
  );

const nameField = createTextField(MAX_NAME_LENGTH).required(
  strings.nameRequired,
);

const currentPasswordField = string().required(strings.passwordRequired);

// bcrypt's limit is in bytes, and a letter such as Ɔ takes two.
const newPasswordField = string()
  .default('')
  .min(MIN_PASSWORD_LENGTH, strings.passwordTooShort(MIN_PASSWORD_LENGTH))
  .test(
    'byteLength',
    strings.passwordTooLong,
    password => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
  );

const codeField = createTextField(MAX_CODE_LENGTH)
  .transform(code => code?.replace(/[\s-]/g, '').toUpperCase())
  .required(strings.codeRequired);

export const signInSchema = object({
  login: loginField,
  password: currentPasswordField,
});

export const signUpSchema = object({
  firmName: createTextField(MAX_NAME_LENGTH).required(strings.firmNameRequired),
  name: nameField,
  email: emailField,
  password: newPasswordField,
});

export const acceptInviteSchema = object({
  code: codeField.length(
    INVITE_CODE_LENGTH,
    strings.codeLength(INVITE_CODE_LENGTH),
  ),
  name: nameField,
  password: newPasswordField,
});

export const requestResetSchema = object({email: emailField});

export const confirmResetSchema = object({
  login: loginField,
  code: codeField,
  password: newPasswordField,
});

export const changePasswordSchema = object({
  currentPassword: currentPasswordField,
  newPassword: newPasswordField,
});

export const profileSchema = object({name: nameField});

export const inviteSchema = object({
  login: loginField,
  role: string().required(),
});
