import {observer} from 'mobx-react-lite';
import {
  CardList,
  icons,
  MenuGroup,
  Screen,
  SectionHeader,
} from '../../components';
import {routes} from '../../constants/routes';
import {settingsStrings as strings} from '../../constants/strings/settings';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useOnlineAction} from '../../hooks/useOnlineAction';
import {useStores} from '../../hooks/useStores';
import {SyncBanner} from '../shared/SyncBanner';
import {FailedItemCard} from './FailedItemCard';
import {ProfileCard} from './ProfileCard';
import {SignOutSheet} from './SignOutSheet';
import {SyncCard} from './SyncCard';

export const SettingsScreen = observer(function SettingsScreen({navigation}) {
  const {outbox, sync} = useStores();
  const {requireOnline} = useOnlineAction();
  const signOutSheet = useDisclosure();

  const accountItems = [
    requireOnline({
      label: strings.changePassword,
      icon: icons.lock,
      onPress: () => navigation.navigate(routes.ChangePassword),
    }),
    {
      label: strings.signOut,
      icon: icons.signOut,
      isDanger: true,
      onPress: signOutSheet.open,
    },
  ];

  const header = (
    <>
      <ProfileCard onPress={() => navigation.navigate(routes.Profile)} />
      <SectionHeader title={strings.sync} />
      <SyncCard />
      <SyncBanner showsFailedItems={false} />
      {outbox.failedItems.length > 0 && (
        <SectionHeader title={strings.failedTitle} />
      )}
    </>
  );

  // The key stops a recycled card from keeping another item's open sheet.
  return (
    <Screen
      title={strings.title}
      onBack={navigation.goBack}
      isScrollable={false}>
      <CardList
        isSeparated
        header={header}
        items={outbox.failedItems}
        renderItem={item => <FailedItemCard key={item.id} item={item} />}
        footer={<MenuGroup items={accountItems} />}
        onRefresh={() => sync.syncNow()}
      />
      <SignOutSheet isOpen={signOutSheet.isOpen} onClose={signOutSheet.close} />
    </Screen>
  );
});
