import {observer} from 'mobx-react-lite';
import {Avatar, Card, DetailRow, Screen, showToast} from '../../components';
import {officeStrings} from '../../constants/strings/office';
import {settingsStrings as strings} from '../../constants/strings/settings';
import {tw} from '../../constants/theme';
import {formatPhone} from '../../domain/phone';
import {profileSchema} from '../../domain/schemas/account';
import {useAppForm} from '../../hooks/useAppForm';
import {useStores} from '../../hooks/useStores';
import {NameField} from '../auth/AuthFields';
import {DiscardGuard} from '../shared/DiscardGuard';
import {FormFooter} from '../shared/FormFooter';

export const ProfileScreen = observer(function ProfileScreen({navigation}) {
  const {session} = useStores();
  const {user, firm} = session;
  const form = useAppForm({
    schema: profileSchema,
    defaultValues: {name: user.name},
    onSubmit: async values => {
      await session.updateProfile(values);
      showToast(strings.profileSaved);
    },
    onSaved: navigation.goBack,
  });

  return (
    <Screen
      title={strings.profile}
      onBack={navigation.goBack}
      footer={
        <FormFooter form={form} label={strings.saveProfile} isOnlineOnly />
      }>
      <Avatar
        name={user.name}
        size={80}
        tone="info"
        style={tw`self-center my-2`}
      />
      <NameField form={form} onSubmit={form.submit} />
      <Card>
        {Boolean(user.email) && (
          <DetailRow label={strings.email} value={user.email} />
        )}
        {Boolean(user.phone) && (
          <DetailRow label={strings.phone} value={formatPhone(user.phone)} />
        )}
        <DetailRow
          label={strings.role}
          value={officeStrings.roles[user.role]}
        />
        <DetailRow label={strings.firm} value={firm.name} />
      </Card>
      <DiscardGuard form={form} />
    </Screen>
  );
});
