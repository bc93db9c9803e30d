import {observer} from 'mobx-react-lite';
import {Amount, Avatar, ListRow} from '../../components';
import {agreementStrings} from '../../constants/strings/agreements';
import {customerStrings} from '../../constants/strings/customers';
import {formatPhone} from '../../domain/phone';
import {useStores} from '../../hooks/useStores';
import {PendingBadge} from '../shared/PendingBadge';

const STATUS_COLORS = {delinquent: 'danger', completed: 'success'};

export const CustomerRow = observer(function CustomerRow({customer, onSelect}) {
  const {balancePesewas, status} = useStores().customers.getSummary(
    customer.id,
  );

  return (
    <ListRow
      leading={<Avatar name={customer.fullName} />}
      title={customer.fullName}
      subtitle={formatPhone(customer.phone)}
      footer={customer.isPending && <PendingBadge />}
      value={status && <Amount pesewas={balancePesewas} />}
      caption={
        agreementStrings.statuses[status] ?? customerStrings.noAgreements
      }
      captionColor={STATUS_COLORS[status]}
      onPress={() => onSelect(customer)}
    />
  );
});
