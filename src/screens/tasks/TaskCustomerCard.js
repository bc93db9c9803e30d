import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  Avatar,
  Button,
  Card,
  IconButton,
  icons,
  ListRow,
} from '../../components';
import {routes} from '../../constants/routes';
import {taskStrings as strings} from '../../constants/strings/tasks';
import {tw} from '../../constants/theme';
import {formatPhone} from '../../domain/phone';
import {useServices} from '../../hooks/useServices';
import {useStores} from '../../hooks/useStores';
import {useSubmit} from '../../hooks/useSubmit';

export const TaskCustomerCard = observer(function TaskCustomerCard({
  customerId,
  isCollectionDue,
}) {
  const navigation = useNavigation();
  const {customers} = useStores();
  const {links} = useServices();
  const customer = customers.getById(customerId);
  const call = useSubmit(() => links.openDialer(customer.phone), {
    showsToast: true,
  });

  if (!customer) {
    return null;
  }
  return (
    <Card isList>
      <ListRow
        leading={<Avatar name={customer.fullName} />}
        title={customer.fullName}
        subtitle={customer.addressText || formatPhone(customer.phone)}
        trailing={
          <IconButton
            isRound
            icon={icons.call}
            label={strings.callCustomer(customer.fullName)}
            onPress={call.submit}
          />
        }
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
