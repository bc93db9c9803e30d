import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {Amount, Avatar, ListRow} from '../../components';
import {routes} from '../../constants/routes';
import {officeStrings} from '../../constants/strings/office';
import {describeLastSync} from '../shared/describeLastSync';

export const CashBalanceRow = memo(function CashBalanceRow({balance, now}) {
  const navigation = useNavigation();
  const isActive = balance.status === 'active';

  return (
    <ListRow
      leading={
        <Avatar name={balance.name} tone={isActive ? undefined : 'neutral'} />
      }
      title={balance.name}
      subtitle={
        isActive
          ? describeLastSync(balance, now)
          : officeStrings.userStatuses.deactivated
      }
      value={<Amount pesewas={balance.cashHeldPesewas} />}
      onPress={() => navigation.push(routes.Cash, {userId: balance.userId})}
    />
  );
});
