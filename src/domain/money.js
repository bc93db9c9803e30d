const CURRENCY_PREFIX = /^(?:gh[sc₵¢]|[₵¢])(?:\. | ?(?=\d))/i;
const GROUPED_DECIMAL = /^([1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d{0,2}))?$/;
const PLAIN_DECIMAL = /^(\d*)(?:[.,](\d{0,2}))?$/;
const ABBREVIATIONS = [
  {suffix: 'k', unitPesewas: 100_000},
  {suffix: 'M', unitPesewas: 100_000_000},
  {suffix: 'B', unitPesewas: 100_000_000_000},
];

/**
 * Divides two non-negative integers and rounds half up.
 * @param {number} dividend
 * @param {number} divisor
 * @returns {number}
 */
export function divideHalfUp(dividend, divisor) {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

// A comma before three digits groups thousands; before one or two it is the decimal mark.
function parseHundredths(text) {
  const match = GROUPED_DECIMAL.exec(text) ?? PLAIN_DECIMAL.exec(text);
  if (!match || !/\d/.test(text)) {
    return null;
  }
  const [, whole, fraction = ''] = match;
  return Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
}

/**
 * @param {string} text An amount in cedis as typed, such as `GH₵ 1,200.5`.
 * @returns {number | null} Pesewas, or null when text is not an amount.
 */
export function parseAmount(text) {
  const spacedText = text.replace(/\s+/g, ' ').trim();
  return parseHundredths(spacedText.replace(CURRENCY_PREFIX, '').trim());
}

/**
 * @param {string} text A percentage as typed, such as `12,5 %`.
 * @returns {number | null} Basis points, or null when text is not a percentage.
 */
export function parsePercent(text) {
  return parseHundredths(text.replace(/%\s*$/, '').trim());
}

/**
 * @param {number} pesewas
 * @returns {string} For example `1,234.50`.
 */
export function formatAmount(pesewas) {
  const digits = String(Math.abs(pesewas)).padStart(3, '0');
  const cedis = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${pesewas < 0 ? '-' : ''}${cedis}.${digits.slice(-2)}`;
}

/**
 * @param {number} pesewas
 * @returns {string} For example `GHS 1,234.50`.
 */
export function formatMoney(pesewas) {
  return `GHS ${formatAmount(pesewas)}`;
}

/**
 * @param {number} basisPoints
 * @returns {string} The percentage without its sign, for example `12.5`.
 */
export function formatPercent(basisPoints) {
  return formatAmount(basisPoints).replace(/\.?0{1,2}$/, '');
}

/**
 * @param {number} pesewas A non-negative amount.
 * @returns {string} Cedis for a chart label, for example `950`, `12.5k` or `1.2M`.
 */
export function abbreviateAmount(pesewas) {
  let label = String(divideHalfUp(pesewas, 100));
  for (const {suffix, unitPesewas} of ABBREVIATIONS) {
    if (parseFloat(label) < 1000) {
      break;
    }
    label = `${divideHalfUp(pesewas * 10, unitPesewas) / 10}${suffix}`;
  }
  return label;
}

/**
 * @template T
 * @param {T[]} records
 * @param {(record: T) => number} [getPesewas] Defaults to `amountPesewas`.
 * @returns {number}
 */
export function sumAmounts(records, getPesewas = item => item.amountPesewas) {
  return records.reduce((total, record) => total + getPesewas(record), 0);
}
