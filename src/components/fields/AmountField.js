import {formatAmount, parseAmount} from '../../domain/money';
import {TextField} from './TextField';

/** Rewrites a typed amount as 1,234.50, so that the user sees how it was read. */
export function normalizeAmountField(form, name) {
  const pesewas = parseAmount(form.getValues(name) ?? '');
  if (pesewas !== null) {
    form.setValue(name, formatAmount(pesewas));
  }
}

export function AmountField({form, name, ...fieldProps}) {
  return (
    <TextField
      form={form}
      name={name}
      inputMode="decimal"
      placeholder={formatAmount(0)}
      selectTextOnFocus
      onBlur={() => normalizeAmountField(form, name)}
      {...fieldProps}
    />
  );
}
