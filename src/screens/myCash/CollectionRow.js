import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {Amount, DetailLine, IconTile, ListRow} from '../../components';
import {routes} from '../../constants/routes';
import {paymentStrings} from '../../constants/strings/payments';
import {formatTime} from '../../domain/dates';
import {useStores} from '../../hooks/useStores';
import {METHOD_TILES} from '../payment/methods';
import {PendingBadge} from '../shared/PendingBadge';

export const CollectionRow = observer(function CollectionRow({payment}) {
  const navigation = useNavigation();
  const {id, customerId, method} = payment;
  const customerName = useStores().customers.getName(customerId);

  return (
    <ListRow
      leading={<IconTile {...METHOD_TILES[method]} />}
      title={customerName}
      subtitle={
        <DetailLine
          parts={[
            paymentStrings.methods[method],
            formatTime(payment.recordedAt),
          ]}
        />
      }
      value={<Amount pesewas={payment.amountPesewas} />}
      caption={payment.isPending && <PendingBadge />}
      onPress={() =>
        navigation.navigate(routes.Receipt, {customerId, paymentId: id})
      }
    />
  );
});
