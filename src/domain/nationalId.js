const GHANA_CARD = /^GHA(\d{9})(\d)$/i;

/**
 * @param {string} text
 * @returns {string} A Ghana Card number as `GHA-123456789-0`; any other ID trimmed.
 */
export function normalizeNationalId(text) {
  const match = GHANA_CARD.exec(text.replace(/[\s\u2010-\u2015-]/g, ''));
  return match ? `GHA-${match[1]}-${match[2]}` : text.trim();
}
