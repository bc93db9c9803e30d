import {useWatch} from 'react-hook-form';
import {AmountField, Notice, showToast, Text} from '../../components';
import {cashStrings as strings} from '../../constants/strings/cash';
import {formatMoney, parseAmount} from '../../domain/money';
import {cashCountSchema} from '../../domain/schemas/office';
import {useAppForm} from '../../hooks/useAppForm';
import {useStores} from '../../hooks/useStores';
import {FormSheet} from '../shared/FormSheet';

function DifferenceNotice({differencePesewas, agentName}) {
  if (differencePesewas === 0) {
    return <Notice tone="success" message={strings.matches} />;
  }
  const describeDifference =
    differencePesewas < 0 ? strings.short : strings.over;
  const amount = formatMoney(Math.abs(differencePesewas));
  return (
    <Notice tone="warning" message={describeDifference(amount, agentName)} />
  );
}

export function CountSheet({handover, onClose}) {
  const {office, users} = useStores();
  const agentName = users.getName(handover.agentId);
  // The field starts empty, so that the cash is counted and not assumed.
  const form = useAppForm({
    schema: cashCountSchema,
    defaultValues: {countedPesewas: ''},
    onSubmit: async values => {
      await office.confirmHandover(handover.id, values.countedPesewas);
      onClose();
      showToast(strings.done);
    },
  });
  const countedPesewas = parseAmount(
    useWatch({control: form.control, name: 'countedPesewas'}),
  );

  return (
    <FormSheet
      form={form}
      isOpen
      title={strings.confirmTitle}
      message={strings.confirmMessage(
        agentName,
        formatMoney(handover.declaredPesewas),
      )}
      confirmLabel={strings.confirm}
      onClose={onClose}>
      {Boolean(handover.note) && (
        <Text variant="secondary">{strings.note(handover.note)}</Text>
      )}
      <AmountField
        form={form}
        name="countedPesewas"
        label={strings.counted}
        hint={strings.isFinal}
      />
      {countedPesewas !== null && (
        <DifferenceNotice
          differencePesewas={countedPesewas - handover.declaredPesewas}
          agentName={agentName}
        />
      )}
    </FormSheet>
  );
}
