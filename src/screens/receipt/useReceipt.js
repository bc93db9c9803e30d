import {createDepositEntry} from '../../domain/history';
import {summarizeAfterPayment} from '../../domain/receipt';
import {useCustomerHistory} from '../../hooks/useCustomerHistory';
import {useStores} from '../../hooks/useStores';

/** Without paymentId it is the receipt for the deposit of agreementId. receipt is null until its records are loaded. */
export function useReceipt({customerId, paymentId, agreementId}) {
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
  const summary = summarizeAfterPayment(agreement, payment, history.payments);
  return {receipt: {firm: session.firm, customer, agreement, payment, summary}};
}
