import {observer} from 'mobx-react-lite';
import {ConfirmSheet, Notice, SelectField, showToast} from '../../components';
import {accessStrings} from '../../constants/strings/workers';
import {isAgreementOpen} from '../../domain/ledger';
import {formatMoney} from '../../domain/money';
import {collectorSchema} from '../../domain/schemas/office';
import {useAppForm} from '../../hooks/useAppForm';
import {useStores} from '../../hooks/useStores';

const strings = accessStrings.deactivate;
const NO_COLLECTOR = 'none';

export const DeactivateSheet = observer(function DeactivateSheet({
  worker,
  cashHeldPesewas,
  onClose,
}) {
  const {office, agreements, users} = useStores();
  const form = useAppForm({
    schema: collectorSchema,
    defaultValues: {collectorId: NO_COLLECTOR},
    onSubmit: deactivateWorker,
  });
  const collectorOptions = users.active
    .filter(user => user.id !== worker.id)
    .map(user => ({value: user.id, label: user.name}));

  // Deactivating first also syncs, so the worker's latest sales are reassigned too.
  async function deactivateWorker({collectorId}) {
    await office.workforce.setStatus(worker.id, 'deactivated');
    if (collectorId !== NO_COLLECTOR) {
      const agreementIds = agreements
        .listByCollector(worker.id)
        .filter(isAgreementOpen)
        .map(agreement => agreement.id);
      await office.corrections.reassignAgreements(agreementIds, collectorId);
    }
    onClose();
    showToast(strings.done);
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={strings.title}
      message={strings.message(worker.name)}
      confirmLabel={strings.confirm}
      isLoading={form.isSaving}
      errorMessage={form.errorMessage}
      onConfirm={form.submit}
      onClose={onClose}>
      {cashHeldPesewas > 0 && (
        <Notice
          tone="warning"
          message={strings.cashHeld(worker.name, formatMoney(cashHeldPesewas))}
        />
      )}
      {worker.openAgreementCount > 0 && (
        <SelectField
          form={form}
          name="collectorId"
          label={strings.collector(worker.openAgreementCount)}
          options={[
            {value: NO_COLLECTOR, label: strings.decideLater},
            ...collectorOptions,
          ]}
        />
      )}
    </ConfirmSheet>
  );
});
