import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {Avatar, Button, Card, icons, ListRow} from '../../components';
import {routes} from '../../constants/routes';
import {taskStrings as strings} from '../../constants/strings/tasks';
import {tw} from '../../constants/theme';
import {formatPhone} from '../../domain/phone';
import {useStores} from '../../hooks/useStores';
import {CallButton} from '../shared/CallButton';

export const TaskCustomerCard = observer(function TaskCustomerCard({
  customerId,
  isCollectionDue,
}) {
  const navigation = useNavigation();
  const {customers} = useStores();

  const customer = customers.getById(customerId);

  if (!customer) {
    return null;
  }
  return (
    <Card isList>
      <ListRow
        leading={<Avatar name={customer.fullName} />}
        title={customer.fullName}
        subtitle={customer.addressText || formatPhone(customer.phone)}
        trailing={<CallButton customer={customer} />}
        onPress={() => navigation.navigate(routes.Customer, {customerId})}
      />
      {isCollectionDue &&
        customers.getSummary(customerId).balancePesewas > 0 && (
          <Button
            variant="secondary"
            size="small"
            icon={icons.payment}
            label={strings.logPayment}
            onPress={() => navigation.navigate(routes.LogPayment, {customerId})}
            style={tw`mx-4 my-3`}
          />
        )}
    </Card>
  );
});
