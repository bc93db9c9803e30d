import {createDepositEntry} from '../../domain/history';
import {hasAllPayments} from '../../domain/payments';
import {summarizeAfterPayment} from '../../domain/receipt';
import {useCustomerHistory} from '../../hooks/useCustomerHistory';
import {useStores} from '../../hooks/useStores';

/**
 * Without paymentId it is the receipt for the deposit of agreementId. receipt is
 * null until its records are loaded, and its summary is null while the balance
 * after the payment cannot be established.
 */
export function useReceipt({customerId, paymentId, agreementId, isNew}) {
  const {session, customers, agreements, payments} = useStores();
  const history = useCustomerHistory(customerId);
  const customer = customers.getById(customerId);
  const storedPayment = paymentId && payments.getById(paymentId, customerId);
  const agreement = agreements.getById(
    paymentId ? storedPayment?.agreementId : agreementId,
  );
  const isLoading = history.status === 'loading';

  if (isLoading || !customer || !agreement) {
    return {receipt: null, isLoading};
  }
  const payment = storedPayment || createDepositEntry(agreement);
  // Only an older, synced payment can be followed by one that this phone lacks.
  const isBalanceKnown =
    !paymentId ||
    isNew ||
    payment.isPending ||
    hasAllPayments(agreement, history.payments);
  const summary = isBalanceKnown
    ? summarizeAfterPayment(agreement, payment, history.payments)
    : null;
  return {receipt: {firm: session.firm, customer, agreement, payment, summary}};
}
