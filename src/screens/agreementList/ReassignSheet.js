import {observer} from 'mobx-react-lite';
import {ConfirmSheet, SelectField, showToast} from '../../components';
import {agreementListStrings as strings} from '../../constants/strings/agreementList';
import {collectorSchema} from '../../domain/schemas/office';
import {useAppForm} from '../../hooks/useAppForm';
import {useStores} from '../../hooks/useStores';

export const ReassignSheet = observer(function ReassignSheet({
  agreementIds,
  onDone,
  onClose,
}) {
  const {office, users} = useStores();
  const form = useAppForm({
    schema: collectorSchema,
    defaultValues: {collectorId: ''},
    onSubmit: async ({collectorId}) => {
      await office.corrections.reassignAgreements(agreementIds, collectorId);
      onDone();
      showToast(
        strings.reassigned(agreementIds.length, users.getName(collectorId)),
      );
    },
  });

  return (
    <ConfirmSheet
      isOpen
      title={strings.chooseCollector(agreementIds.length)}
      confirmLabel={strings.reassign}
      isLoading={form.isSaving}
      errorMessage={form.errorMessage}
      onConfirm={form.submit}
      onClose={onClose}>
      <SelectField
        form={form}
        name="collectorId"
        label={strings.newCollector}
        hint={strings.pastPayments}
        options={users.active.map(user => ({value: user.id, label: user.name}))}
      />
    </ConfirmSheet>
  );
});
