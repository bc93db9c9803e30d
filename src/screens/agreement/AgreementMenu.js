import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {ActionSheet, IconButton, icons, showToast} from '../../components';
import {routes} from '../../constants/routes';
import {
  agreementStrings as strings,
  cancelStrings,
} from '../../constants/strings/agreements';
import {isAgreementOpen} from '../../domain/ledger';
import {useActionRunner} from '../../hooks/useActionRunner';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useOnlineAction} from '../../hooks/useOnlineAction';
import {useStores} from '../../hooks/useStores';
import {CancelSheet} from './CancelSheet';
import {CollectorSheet} from './CollectorSheet';

export const AgreementMenu = observer(function AgreementMenu({
  agreement,
  customer,
}) {
  const navigation = useNavigation();
  const {session, office} = useStores();
  const {requireOnline} = useOnlineAction();
  const runAction = useActionRunner();
  const menu = useDisclosure();
  const collectorSheet = useDisclosure();
  const cancelSheet = useDisclosure();

  const requireSynced = action =>
    requireOnline(action, {isPending: agreement.isPending});

  function sharePdf() {
    showToast(strings.preparingPdf, 'info');
    return office.documents.shareAgreementPdf(agreement.id);
  }

  const actions = [
    {
      label: strings.viewCustomer,
      icon: icons.user,
      onPress: () =>
        navigation.navigate(routes.Customer, {customerId: customer.id}),
    },
    requireSynced({
      label: strings.sharePdf,
      icon: icons.document,
      onPress: () => runAction(sharePdf),
    }),
    session.isAdmin &&
      isAgreementOpen(agreement) &&
      requireSynced({
        label: strings.changeCollector,
        icon: icons.workers,
        onPress: collectorSheet.open,
      }),
    session.isAdmin &&
      !agreement.cancelledAt &&
      requireSynced({
        label: cancelStrings.action,
        icon: icons.voided,
        isDanger: true,
        onPress: cancelSheet.open,
      }),
  ];

  return (
    <>
      <IconButton
        icon={icons.more}
        label={strings.moreActions}
        onPress={menu.open}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={agreement.productName}
        actions={actions}
      />
      <CollectorSheet
        isOpen={collectorSheet.isOpen}
        onClose={collectorSheet.close}
        agreement={agreement}
      />
      <CancelSheet
        isOpen={cancelSheet.isOpen}
        onClose={cancelSheet.close}
        agreement={agreement}
        customer={customer}
      />
    </>
  );
});
