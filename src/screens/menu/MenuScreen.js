import {observer} from 'mobx-react-lite';
import {MenuGroup, Screen} from '../../components';
import {routes} from '../../constants/routes';
import {menuStrings} from '../../constants/strings/menu';
import {useStores} from '../../hooks/useStores';
import {ProfileCard} from '../settings/ProfileCard';
import {menuGroups} from './menuGroups';

export const MenuScreen = observer(function MenuScreen({navigation}) {
  const {session, outbox} = useStores();
  const badgeCounts = {[routes.Settings]: outbox.failedItems.length};

  function buildMenuItem({route, ...item}) {
    return {
      ...item,
      badgeCount: badgeCounts[route],
      onPress: () => navigation.navigate(route),
    };
  }

  return (
    <Screen title={menuStrings.title}>
      <ProfileCard onPress={() => navigation.navigate(routes.Settings)} />
      {menuGroups[session.user.role].map(({title, items}) => (
        <MenuGroup key={title} title={title} items={items.map(buildMenuItem)} />
      ))}
    </Screen>
  );
});
