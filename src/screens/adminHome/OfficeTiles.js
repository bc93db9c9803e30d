import {useNavigation} from '@react-navigation/native';
import {icons, ShortcutTiles} from '../../components';
import {routes} from '../../constants/routes';
import {adminHomeStrings} from '../../constants/strings/adminHome';

const strings = adminHomeStrings.tiles;

export function OfficeTiles({analytics}) {
  const navigation = useNavigation();
  const tiles = [
    {
      route: routes.Tasks,
      label: strings.tasks,
      icon: icons.tasks,
      tone: 'info',
    },
    {
      route: routes.Products,
      label: strings.products,
      icon: icons.product,
      tone: 'indigo',
    },
    {
      route: routes.Cash,
      label: strings.cash,
      icon: icons.cash,
      tone: 'success',
      badgeCount: analytics?.unconfirmedHandoverCount,
    },
    {
      route: routes.Review,
      label: strings.review,
      icon: icons.review,
      tone: 'warning',
      badgeCount: analytics?.openReviewCount,
    },
  ];

  return (
    <ShortcutTiles
      items={tiles.map(({route, ...tile}) => ({
        ...tile,
        onPress: () => navigation.navigate(route),
      }))}
    />
  );
}
