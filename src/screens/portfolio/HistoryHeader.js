import {observer} from 'mobx-react-lite';
import {ActionSheet, icons, SectionHeader, showToast} from '../../components';
import {agreementStrings} from '../../constants/strings/agreements';
import {customerStrings} from '../../constants/strings/customers';
import {buildStatementText} from '../../domain/receipt';
import {useActionRunner} from '../../hooks/useActionRunner';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useOnlineAction} from '../../hooks/useOnlineAction';
import {useServices} from '../../hooks/useServices';
import {useStores} from '../../hooks/useStores';

const strings = customerStrings.statement;

/** The heading of the payment history, with the ways to send a statement. */
export const HistoryHeader = observer(function HistoryHeader({
  customer,
  agreements,
  payments,
}) {
  const {session, clock, office} = useStores();
  const {share, links} = useServices();
  const {requireOnline} = useOnlineAction();
  const runAction = useActionRunner();
  const sheet = useDisclosure();
  const buildText = () =>
    buildStatementText({
      firm: session.firm,
      customer,
      agreements,
      payments,
      today: clock.today,
    });

  function sharePdf() {
    showToast(agreementStrings.preparingPdf, 'info');
    return office.documents.shareStatementPdf(customer.id);
  }

  const actions = [
    {
      label: strings.sms,
      icon: icons.sms,
      onPress: () =>
        runAction(() => links.openSmsComposer(customer.phone, buildText())),
    },
    {
      label: strings.share,
      icon: icons.share,
      onPress: () =>
        runAction(() =>
          share.shareText({title: strings.title, message: buildText()}),
        ),
    },
    // The server draws the PDF, so its balances would omit this phone's unsent payments.
    requireOnline(
      {
        label: strings.pdf,
        icon: icons.document,
        onPress: () => runAction(sharePdf),
      },
      {isPending: agreements.some(agreement => agreement.isPending)},
    ),
  ];

  return (
    <>
      <SectionHeader
        title={customerStrings.history}
        actionLabel={strings.open}
        onAction={sheet.open}
      />
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={strings.title}
        message={strings.message}
        actions={actions}
      />
    </>
  );
});
