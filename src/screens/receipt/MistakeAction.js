import {observer} from 'mobx-react-lite';
import {Button, showToast, TextField} from '../../components';
import {receiptStrings} from '../../constants/strings/payments';
import {formatMoney} from '../../domain/money';
import {reasonSchema} from '../../domain/schemas/correction';
import {useAppForm} from '../../hooks/useAppForm';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useRecordId} from '../../hooks/useRecordId';
import {useStores} from '../../hooks/useStores';
import {FormSheet} from '../shared/FormSheet';
import {OnlineButton} from '../shared/OnlineButton';

function ReasonSheet({
  strings,
  receipt: {payment, customer},
  sheet,
  isDestructive,
  onSubmit,
}) {
  const form = useAppForm({
    schema: reasonSchema,
    defaultValues: {reason: ''},
    onSubmit: async ({reason}) => {
      await onSubmit(reason);
      sheet.close();
      showToast(strings.done);
    },
  });

  return (
    <FormSheet
      form={form}
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={strings.title}
      message={strings.message(
        formatMoney(payment.amountPesewas),
        customer.fullName,
      )}
      confirmLabel={strings.confirm}
      cancelLabel={strings.cancel}
      isDestructive={isDestructive}>
      <TextField
        form={form}
        name="reason"
        label={receiptStrings.reason}
        onSubmit={form.submit}
      />
    </FormSheet>
  );
}

function VoidAction({receipt}) {
  const {office} = useStores();
  const sheet = useDisclosure();

  return (
    <>
      <OnlineButton
        label={receiptStrings.void.action}
        variant="dangerSecondary"
        isDisabled={receipt.payment.isPending}
        onPress={sheet.open}
      />
      <ReasonSheet
        strings={receiptStrings.void}
        receipt={receipt}
        sheet={sheet}
        isDestructive
        onSubmit={reason =>
          office.corrections.voidPayment(receipt.payment.id, reason)
        }
      />
    </>
  );
}

function ReportAction({receipt}) {
  const {payments} = useStores();
  const id = useRecordId();
  const sheet = useDisclosure();

  return (
    <>
      <Button
        label={receiptStrings.report.action}
        variant="link"
        size="small"
        onPress={sheet.open}
      />
      <ReasonSheet
        strings={receiptStrings.report}
        receipt={receipt}
        sheet={sheet}
        onSubmit={reason =>
          payments.requestVoid({id, paymentId: receipt.payment.id, reason})
        }
      />
    </>
  );
}

/** An Admin voids a payment; the worker who received it asks for that. A deposit ends with its agreement. */
export const MistakeAction = observer(function MistakeAction({
  receipt,
  voidRequest,
}) {
  const {session} = useStores();
  const {payment} = receipt;

  if (payment.kind === 'deposit' || payment.voidedAt || payment.isRejected) {
    return null;
  }
  if (session.isAdmin) {
    return <VoidAction receipt={receipt} />;
  }
  const isAwaitingDecision = voidRequest && !voidRequest.resolution;
  const canReport = payment.agentId === session.user?.id && !isAwaitingDecision;
  return canReport ? <ReportAction receipt={receipt} /> : null;
});
