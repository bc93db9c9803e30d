import {CommonActions, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {routes} from '../../constants/routes';
import {formatAmount} from '../../domain/money';
import {findPaymentWarning} from '../../domain/payments';
import {paymentSchema} from '../../domain/schemas/payment';
import {useAppForm} from '../../hooks/useAppForm';
import {useRecordId} from '../../hooks/useRecordId';
import {useStores} from '../../hooks/useStores';

// The receipt replaces the pickers too, so that closing it returns to where Log payment began.
function createReceiptAction(state, params) {
  const stack = [
    ...state.routes.filter(route => route.name !== routes.LogPayment),
    {name: routes.Receipt, params},
  ];
  return CommonActions.reset({
    ...state,
    routes: stack,
    index: stack.length - 1,
  });
}

/**
 * While warning is set, the next submit() records the payment without asking again.
 * correction comes from useOutboxCorrection.
 */
export function usePaymentForm({
  agreement,
  summary,
  initialPesewas,
  correction,
}) {
  const navigation = useNavigation();
  const {payments, history, clock} = useStores();
  const id = useRecordId();
  const [warning, setWarning] = useState(null);
  const {customerId} = agreement;
  const {
    amountPesewas = initialPesewas,
    method = 'cash',
    reference = '',
  } = correction.item?.payload ?? {};

  useEffect(() => {
    payments.preparePosition({shouldPrompt: true});
  }, [payments]);

  async function findWarning(values) {
    await history.load(customerId);
    return findPaymentWarning({
      amountPesewas: values.amountPesewas,
      summary,
      customerPayments: payments
        .listByCustomer(customerId)
        .filter(payment => payment.id !== id),
      today: clock.today,
    });
  }

  async function recordPayment(values) {
    const newWarning = warning ? null : await findWarning(values);
    setWarning(newWarning);
    return newWarning
      ? null
      : payments.record({id, agreementId: agreement.id, ...values});
  }

  function openReceipt(payment) {
    if (payment) {
      const params = {customerId, paymentId: id, isNew: true};
      navigation.dispatch(createReceiptAction(navigation.getState(), params));
    }
  }

  const form = useAppForm({
    schema: paymentSchema,
    mode: 'onChange',
    context: {balancePesewas: summary.balancePesewas},
    defaultValues: {
      amountPesewas: amountPesewas ? formatAmount(amountPesewas) : '',
      method,
      reference,
    },
    onSubmit: correction.item ? correction.resend : recordPayment,
    onSaved: correction.item ? navigation.goBack : openReceipt,
  });

  return {form, warning, dismissWarning: () => setWarning(null)};
}
