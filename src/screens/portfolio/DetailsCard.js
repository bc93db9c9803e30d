import {observer} from 'mobx-react-lite';
import {Card} from '../../components';
import {customerStrings} from '../../constants/strings/customers';
import {formatDate, getBusinessDate} from '../../domain/dates';
import {formatCoordinates} from '../../domain/location';
import {formatPhone} from '../../domain/phone';
import {useStores} from '../../hooks/useStores';
import {DetailList} from '../shared/DetailList';

const strings = customerStrings.details;

export const DetailsCard = observer(function DetailsCard({customer}) {
  const {users} = useStores();

  return (
    <Card>
      <DetailList
        entries={[
          [strings.phone, formatPhone(customer.phone)],
          [strings.nationalId, customer.nationalId || strings.missing],
          [strings.address, customer.addressText || strings.missing],
          [strings.location, formatCoordinates(customer) ?? strings.missing],
          [strings.addedBy, users.getName(customer.createdBy)],
          [strings.addedOn, formatDate(getBusinessDate(customer.createdAt))],
        ]}
      />
    </Card>
  );
});
