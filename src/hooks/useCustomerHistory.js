import {useEffect} from 'react';
import {useStores} from './useStores';

/** Loads a customer's payments and interactions. The calling component must be an observer. */
export function useCustomerHistory(customerId) {
  const {history, payments, interactions} = useStores();

  useEffect(() => {
    history.load(customerId);
  }, [history, customerId]);

  return {
    status: history.getStatus(customerId),
    payments: payments.listByCustomer(customerId),
    interactions: interactions.listByCustomer(customerId),
    reload: () => history.load(customerId),
  };
}
