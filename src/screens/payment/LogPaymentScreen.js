import {observer} from 'mobx-react-lite';
import {useCallback, useState} from 'react';
import {paymentStrings} from '../../constants/strings/payments';
import {sortAgreements} from '../../domain/agreements';
import {isAgreementOpen} from '../../domain/ledger';
import {useOutboxCorrection} from '../../hooks/useOutboxCorrection';
import {useStores} from '../../hooks/useStores';
import {MissingRecordScreen} from '../shared/MissingRecordScreen';
import {AgreementPicker, CustomerPicker} from './PayerPicker';
import {PaymentForm} from './PaymentForm';

// A customer's only open agreement is chosen once, so that a sync cannot move a typed amount to another.
function selectCustomer(agreements, customerId) {
  const openAgreements = agreements
    .listByCustomer(customerId)
    .filter(isAgreementOpen);
  return openAgreements.length === 1
    ? {agreementId: openAgreements[0].id}
    : {customerId};
}

// A rejected payment is already counted on this phone, and its correction replaces it.
function excludePayment(agreement, {amountPesewas}) {
  return {
    ...agreement,
    totalPaidPesewas: agreement.totalPaidPesewas - amountPesewas,
  };
}

export const LogPaymentScreen = observer(function LogPaymentScreen({
  route: {params = {}},
}) {
  const {agreements, customers, clock} = useStores();
  const correction = useOutboxCorrection();
  const [{agreementId, customerId}, setSelection] = useState(() => {
    const initialId =
      correction.item?.payload.agreementId ?? params.agreementId;
    if (initialId) {
      return {agreementId: initialId};
    }
    return params.customerId
      ? selectCustomer(agreements, params.customerId)
      : {};
  });
  const handleCustomerSelect = useCallback(
    customer => setSelection(selectCustomer(agreements, customer.id)),
    [agreements],
  );

  if (customerId) {
    const openAgreements = agreements
      .listByCustomer(customerId)
      .filter(isAgreementOpen);
    return (
      <AgreementPicker
        customerId={customerId}
        agreements={sortAgreements(openAgreements, clock.today)}
        onSelect={({id}) => setSelection({agreementId: id})}
      />
    );
  }
  if (!agreementId) {
    return <CustomerPicker onSelect={handleCustomerSelect} />;
  }
  const agreement = agreements.getById(agreementId);
  const customer = customers.getById(agreement?.customerId);
  if (!customer) {
    return <MissingRecordScreen title={paymentStrings.title} />;
  }
  return (
    <PaymentForm
      agreement={
        correction.item
          ? excludePayment(agreement, correction.item.payload)
          : agreement
      }
      customer={customer}
      initialPesewas={params.amountPesewas}
      correction={correction}
    />
  );
});
