import {useNavigation} from '@react-navigation/native';
import {EmptyState, icons} from '../../components';
import {routes} from '../../constants/routes';
import {adminHomeStrings as strings} from '../../constants/strings/adminHome';

export function NoSalesState() {
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={icons.chart}
      title={strings.emptyTitle}
      actions={[
        {
          label: strings.inviteWorkers,
          onPress: () => navigation.navigate(routes.Invite),
        },
        {
          label: strings.recordSale,
          onPress: () => navigation.navigate(routes.NewSale),
        },
      ]}
    />
  );
}
