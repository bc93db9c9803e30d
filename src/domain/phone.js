// The range holds the direction marks that contact apps put around a copied number.
const SEPARATORS = /[\s().\u2010-\u2015\u200e\u200f\u202a-\u202e-]/g;
const GHANA_NUMBER = /^(?:\+233|00233|233)?0?([1-9]\d{8})$/;

/**
 * @param {string} text A phone number as typed, such as `+233 (0) 24-123-4567`.
 * @returns {string | null} 10 digits starting with 0, or null when text is not a phone number.
 */
export function normalizePhone(text) {
  const compactText = text.replace(SEPARATORS, '');
  if (/^0\d{9}$/.test(compactText)) {
    return compactText;
  }
  const match = GHANA_NUMBER.exec(compactText);
  return match && `0${match[1]}`;
}

/** @type {(phone: string) => string} For example `024 123 4567`. */
export function formatPhone(phone) {
  return phone.replace(/^(\d{3})(\d{3})(\d{4})$/, '$1 $2 $3');
}
