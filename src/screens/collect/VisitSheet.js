import {useNavigation} from '@react-navigation/native';
import {ActionSheet, Button, icons, showToast} from '../../components';
import {routes} from '../../constants/routes';
import {agreementStrings} from '../../constants/strings/agreements';
import {collectStrings as strings} from '../../constants/strings/collect';
import {interactionStrings} from '../../constants/strings/interactions';
import {formatMoney} from '../../domain/money';
import {useActionRunner} from '../../hooks/useActionRunner';
import {useServices} from '../../hooks/useServices';
import {useStores} from '../../hooks/useStores';

const OUTCOME_ICONS = {not_at_home: icons.home, refused: icons.voided};

export function VisitSheet({
  entry: {agreement, customer, amountPesewas},
  ...sheetProps
}) {
  const navigation = useNavigation();
  const {interactions} = useStores();
  const {createUuid} = useServices();
  const runAction = useActionRunner();
  const subject = {customerId: customer.id, agreementId: agreement.id};

  async function recordOutcome(outcome, label) {
    await interactions.create({
      id: createUuid(),
      kind: 'visit',
      text: '',
      outcome,
      ...subject,
    });
    showToast(strings.outcomeSaved(customer.fullName, label));
  }

  function openPaymentForm() {
    sheetProps.onClose();
    navigation.navigate(routes.LogPayment, {
      agreementId: agreement.id,
      amountPesewas,
    });
  }

  const actions = [
    {
      label: strings.promised,
      icon: icons.promise,
      onPress: () =>
        navigation.navigate(routes.InteractionForm, {
          ...subject,
          kind: 'promise',
        }),
    },
    ...Object.entries(interactionStrings.outcomes).map(([outcome, label]) => ({
      label,
      icon: OUTCOME_ICONS[outcome],
      onPress: () => runAction(() => recordOutcome(outcome, label)),
    })),
    {
      label: agreementStrings.viewCustomer,
      icon: icons.user,
      onPress: () =>
        navigation.navigate(routes.Customer, {customerId: customer.id}),
    },
  ];

  return (
    <ActionSheet
      {...sheetProps}
      title={customer.fullName}
      message={agreement.productName}
      actions={actions}
      footer={
        <Button
          label={strings.logPayment(formatMoney(amountPesewas))}
          onPress={openPaymentForm}
        />
      }
    />
  );
}
