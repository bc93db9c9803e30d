import {observer} from 'mobx-react-lite';
import {Button, Columns, icons, Screen} from '../../components';
import {routes} from '../../constants/routes';
import {receiptStrings as strings} from '../../constants/strings/payments';
import {buildReceiptText} from '../../domain/receipt';
import {useActionRunner} from '../../hooks/useActionRunner';
import {useServices} from '../../hooks/useServices';
import {useStores} from '../../hooks/useStores';
import {MissingRecordScreen} from '../shared/MissingRecordScreen';
import {RejectionNotice} from '../shared/RejectionNotice';
import {MistakeAction} from './MistakeAction';
import {ReceiptCard} from './ReceiptCard';
import {ReceiptHeader} from './ReceiptHeader';
import {useReceipt} from './useReceipt';

function SendButtons({receipt}) {
  const {share, links} = useServices();
  const runAction = useActionRunner();
  const message = buildReceiptText(receipt);

  return (
    <Columns>
      <Button
        label={strings.share}
        icon={icons.share}
        variant="secondary"
        onPress={() =>
          runAction(() => share.shareText({title: strings.title, message}))
        }
      />
      <Button
        label={strings.sms}
        icon={icons.sms}
        variant="secondary"
        onPress={() =>
          runAction(() =>
            links.openSmsComposer(receipt.customer.phone, message),
          )
        }
      />
    </Columns>
  );
}

/** The isNew parameter marks the receipt that follows saving, as opposed to one reopened from history. */
export const ReceiptScreen = observer(function ReceiptScreen({
  navigation,
  route: {params},
}) {
  const {payments} = useStores();
  const {receipt, isLoading} = useReceipt(params);

  if (!receipt) {
    return <MissingRecordScreen title={strings.title} isLoading={isLoading} />;
  }
  const {payment, agreement} = receipt;
  const voidRequest = payments.getVoidRequest(payment.id);

  function closeReceipt() {
    if (payment.kind === 'deposit') {
      navigation.replace(routes.Agreement, {agreementId: agreement.id});
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen
      {...(!params.isNew && {title: strings.title, onBack: navigation.goBack})}
      footer={
        <>
          <SendButtons receipt={receipt} />
          {params.isNew && (
            <Button label={strings.done} onPress={closeReceipt} />
          )}
        </>
      }>
      <ReceiptHeader
        payment={payment}
        voidRequest={voidRequest}
        isNew={params.isNew}
      />
      <RejectionNotice
        recordId={payment.kind === 'deposit' ? agreement.id : payment.id}
        showsCorrection
      />
      <ReceiptCard receipt={receipt} />
      <MistakeAction receipt={receipt} voidRequest={voidRequest} />
    </Screen>
  );
});
