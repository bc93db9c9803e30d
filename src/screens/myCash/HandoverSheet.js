import {useWatch} from 'react-hook-form';
import {AmountField, Notice, showToast, TextField} from '../../components';
import {myCashStrings as strings} from '../../constants/strings/myCash';
import {formatAmount, formatMoney, parseAmount} from '../../domain/money';
import {handoverSchema} from '../../domain/schemas/handover';
import {useAppForm} from '../../hooks/useAppForm';
import {useRecordId} from '../../hooks/useRecordId';
import {useStores} from '../../hooks/useStores';
import {FormSheet} from '../shared/FormSheet';

/** Mounted while open, so that each handover gets its own id and starting amount. */
export function HandoverSheet({undeclaredPesewas, onClose}) {
  const {cash} = useStores();
  const id = useRecordId();
  const form = useAppForm({
    schema: handoverSchema,
    defaultValues: {
      declaredPesewas:
        undeclaredPesewas > 0 ? formatAmount(undeclaredPesewas) : '',
      note: '',
    },
    onSubmit: async values => {
      await cash.declareHandover({id, ...values});
      onClose();
      showToast(strings.declared);
    },
  });
  const amountText = useWatch({control: form.control, name: 'declaredPesewas'});

  return (
    <FormSheet
      form={form}
      isOpen
      onClose={onClose}
      title={strings.handOver}
      message={strings.handOverMessage}
      confirmLabel={strings.declare}>
      <AmountField
        form={form}
        name="declaredPesewas"
        label={strings.amount}
        nextField="note"
      />
      {parseAmount(amountText) > undeclaredPesewas && !form.isSaving && (
        <Notice
          tone="warning"
          message={strings.aboveCashInHand(formatMoney(undeclaredPesewas))}
        />
      )}
      <TextField form={form} name="note" label={strings.note} />
    </FormSheet>
  );
}
