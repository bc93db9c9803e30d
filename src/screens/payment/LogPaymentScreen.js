import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {paymentStrings} from '../../constants/strings/payments';
import {sortAgreements} from '../../domain/agreements';
import {isAgreementOpen} from '../../domain/ledger';
import {useOutboxCorrection} from '../../hooks/useOutboxCorrection';
import {useStores} from '../../hooks/useStores';
import {MissingRecordScreen} from '../shared/MissingRecordScreen';
import {AgreementPicker, CustomerPicker} from './PayerPicker';
import {PaymentForm} from './PaymentForm';

// A rejected payment is already counted on this phone, and its correction replaces it.
function excludePayment(agreement, {amountPesewas}) {
  return {
    ...agreement,
    totalPaidPesewas: agreement.totalPaidPesewas - amountPesewas,
  };
}

/** Without an agreement it shows a picker, which opens this route again so that Back returns to it. */
export const LogPaymentScreen = observer(function LogPaymentScreen({
  route: {params = {}},
}) {
  const {agreements, customers, clock} = useStores();
  const correction = useOutboxCorrection();
  const {customerId} = params;
  const openAgreements = customerId
    ? agreements.listByCustomer(customerId).filter(isAgreementOpen)
    : [];
  // A customer's only open agreement is chosen once, so that a sync cannot move a typed amount to another.
  const [agreementId] = useState(
    correction.item?.payload.agreementId ??
      params.agreementId ??
      (openAgreements.length === 1 ? openAgreements[0].id : null),
  );

  if (!agreementId) {
    return customerId ? (
      <AgreementPicker
        customerId={customerId}
        agreements={sortAgreements(openAgreements, clock.today)}
      />
    ) : (
      <CustomerPicker />
    );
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
