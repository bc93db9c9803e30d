import {object, string} from 'yup';
import {inviteStrings as strings} from '../../constants/strings/workers';
import {normalizePhone} from '../phone';

const PHONE_OR_EMAIL = /^(?:0\d{9}|[^\s@]+@[^\s@]+\.[^\s@]+)$/;

export const inviteSchema = object({
  login: string()
    .transform(text =>
      text.includes('@') ? text.trim().toLowerCase() : (normalizePhone(text) ?? text),
    )
    .max(254, strings.loginInvalid)
    .matches(PHONE_OR_EMAIL, strings.loginInvalid),
  role: string().required(),
});
