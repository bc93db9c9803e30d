import {getInitials} from './names';
import {normalizeSearchText} from './search';

const FALLBACK_INITIALS = 'X';
const RECEIPT_NUMBER = /^\D*(\d{4})(\d{2})(\d{2})(\d{4,})$/;

/**
 * The initials are ASCII, so that the number survives an SMS and can be typed on any keyboard.
 * @param {string} agentName
 * @param {string} date
 * @param {number} sequence Starts at 1 each day.
 * @returns {string} For example `KM202702150010`.
 */
export function formatReceiptNumber(agentName, date, sequence) {
  const initials = getInitials(normalizeSearchText(agentName));
  return (
    (initials.replace(/[^A-Z]/g, '') || FALLBACK_INITIALS) +
    date.replaceAll('-', '') +
    String(sequence).padStart(4, '0')
  );
}

/** @type {(receiptNumber: string) => {date: string, sequence: number} | null} */
export function parseReceiptNumber(receiptNumber) {
  const match = RECEIPT_NUMBER.exec(receiptNumber);
  if (!match) {
    return null;
  }
  const [, year, month, day, sequence] = match;
  return {date: `${year}-${month}-${day}`, sequence: Number(sequence)};
}
