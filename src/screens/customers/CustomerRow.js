import {observer} from 'mobx-react-lite';
import {Amount, Avatar, Badge, icons, ListRow} from '../../components';
import {agreementStrings} from '../../constants/strings/agreements';
import {customerStrings} from '../../constants/strings/customers';
import {paymentStrings} from '../../constants/strings/payments';
import {formatPhone} from '../../domain/phone';
import {useStores} from '../../hooks/useStores';

const STATUS_COLORS = {delinquent: 'danger', completed: 'success'};

export const CustomerRow = observer(function CustomerRow({customer, onSelect}) {
  const {balancePesewas, status} = useStores().customers.getSummary(customer.id);

  return (
    <ListRow
      leading={<Avatar name={customer.fullName} />}
      title={customer.fullName}
      subtitle={formatPhone(customer.phone)}
      footer={
        customer.isPending && (
          <Badge label={paymentStrings.notSynced} tone="warning" icon={icons.clock} />
        )
      }
      value={status && <Amount pesewas={balancePesewas} />}
      caption={agreementStrings.statuses[status] ?? customerStrings.noAgreements}
      captionColor={STATUS_COLORS[status]}
      onPress={() => onSelect(customer)}
    />
  );
});
