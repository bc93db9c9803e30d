import {auditStrings as strings} from '../constants/strings/audit';
import {formatDate} from './dates';
import {formatMoney, formatPercent} from './money';

/** @typedef {import('../services/api/schema').components['schemas']} Schemas */

const DATE_FIELDS = ['from', 'to'];

// For example, `cashPricePesewas` becomes `Cash price`.
function getFieldLabel(field) {
  const words = field
    .replace(/Pesewas$/, '')
    .replace(/[A-Z]/g, ' $&')
    .toLowerCase();
  return strings.fields[field] ?? words[0].toUpperCase() + words.slice(1);
}

function formatValue(field, value) {
  if (field.endsWith('Pesewas')) {
    return formatMoney(Number(value));
  }
  if (field.endsWith('BasisPoints')) {
    return `${formatPercent(Number(value))}%`;
  }
  if (DATE_FIELDS.includes(field)) {
    return formatDate(value);
  }
  return strings.values[field]?.[value] ?? value;
}

/** @type {(change: Schemas['AuditChange']) => {label: string, text: string}} The change in the Admin's words. */
export function describeAuditChange({field, oldValue, newValue}) {
  const label = getFieldLabel(field);
  const [oldText, newText] = [oldValue, newValue].map(
    value => value && formatValue(field, value),
  );
  if (!oldText) {
    return {label, text: newText};
  }
  return {
    label,
    text: newText ? strings.change(oldText, newText) : strings.removal(oldText),
  };
}
