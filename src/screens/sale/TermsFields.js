import {useWatch} from 'react-hook-form';
import {
  AmountField,
  ChoiceField,
  Columns,
  Notice,
  SelectField,
  TextField,
} from '../../components';
import {
  agreementStrings,
  saleStrings as strings,
} from '../../constants/strings/agreements';
import {parseAmount} from '../../domain/money';
import {METHOD_OPTIONS} from '../payment/methods';
import {DateField} from '../shared/DateField';
import {createOptions} from '../shared/options';

const FREQUENCY_OPTIONS = createOptions(agreementStrings.frequencies);

export function TermsFields({form, today}) {
  const [depositText, firstDueDate, isExisting] = useWatch({
    control: form.control,
    name: ['depositPesewas', 'firstDueDate', 'isExisting'],
  });

  return (
    <>
      <Columns>
        <AmountField
          form={form}
          name="cashPricePesewas"
          label={strings.cashPrice}
          nextField="depositPesewas"
        />
        <AmountField
          form={form}
          name="depositPesewas"
          label={strings.deposit}
          nextField="markupBasisPoints"
        />
      </Columns>
      {parseAmount(depositText) > 0 && !isExisting && (
        <ChoiceField
          form={form}
          name="depositMethod"
          label={strings.depositMethod}
          options={METHOD_OPTIONS}
        />
      )}
      <Columns>
        <TextField
          form={form}
          name="markupBasisPoints"
          label={strings.markup}
          suffix="%"
          inputMode="decimal"
          selectTextOnFocus
          nextField="instalmentCount"
        />
        <TextField
          form={form}
          name="instalmentCount"
          label={strings.instalments}
          inputMode="numeric"
          selectTextOnFocus
        />
      </Columns>
      <Columns>
        <SelectField
          form={form}
          name="frequency"
          label={strings.frequency}
          options={FREQUENCY_OPTIONS}
        />
        <DateField
          form={form}
          name="firstDueDate"
          label={strings.firstDueDate}
        />
      </Columns>
      {firstDueDate < today && !isExisting && (
        <Notice tone="warning" message={strings.pastFirstDueDate} />
      )}
    </>
  );
}
