import {useWatch} from 'react-hook-form';
import {Notice, SelectField, showToast, TextField} from '../../components';
import {cancelStrings as strings} from '../../constants/strings/agreements';
import {hasProtectedGoods, isExistingAgreement} from '../../domain/agreements';
import {getBalance} from '../../domain/ledger';
import {formatMoney} from '../../domain/money';
import {cancellationSchema} from '../../domain/schemas/correction';
import {useAppForm} from '../../hooks/useAppForm';
import {useStores} from '../../hooks/useStores';
import {FormSheet} from '../shared/FormSheet';
import {createOptions} from '../shared/options';

const OUTCOME_OPTIONS = createOptions(strings.outcomes);

export function CancelSheet({agreement, customer, isOpen, onClose}) {
  const {office} = useStores();
  const isProtected = hasProtectedGoods(agreement);
  const form = useAppForm({
    schema: cancellationSchema,
    context: {hasProtectedGoods: isProtected},
    defaultValues: {outcome: '', reason: '', courtOrderReference: ''},
    onSubmit: async values => {
      await office.corrections.cancelAgreement(agreement.id, values);
      onClose();
      showToast(strings.done);
    },
  });
  const outcome = useWatch({control: form.control, name: 'outcome'});
  const hasCashDeposit =
    agreement.depositPesewas > 0 &&
    agreement.depositMethod === 'cash' &&
    !isExistingAgreement(agreement);

  return (
    <FormSheet
      form={form}
      isOpen={isOpen}
      onClose={onClose}
      title={strings.title}
      message={strings.message(
        customer.fullName,
        agreement.productName,
        formatMoney(getBalance(agreement)),
      )}
      confirmLabel={strings.confirm}
      cancelLabel={strings.keep}
      isDestructive>
      <SelectField
        form={form}
        name="outcome"
        label={strings.outcome}
        placeholder={strings.outcomePlaceholder}
        options={OUTCOME_OPTIONS}
      />
      {outcome === 'mistake' && hasCashDeposit && (
        <Notice
          message={strings.depositRemoved(
            formatMoney(agreement.depositPesewas),
          )}
        />
      )}
      {outcome === 'repossessed' && isProtected && (
        <>
          <Notice tone="warning" message={strings.protectedGoods} />
          <TextField
            form={form}
            name="courtOrderReference"
            label={strings.courtOrder}
            nextField="reason"
          />
        </>
      )}
      <TextField form={form} name="reason" label={strings.reason} />
    </FormSheet>
  );
}
