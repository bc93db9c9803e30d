import {Notice, PasswordField, Screen, showToast} from '../../components';
import {authStrings} from '../../constants/strings/auth';
import {settingsStrings as strings} from '../../constants/strings/settings';
import {changePasswordSchema} from '../../domain/schemas/account';
import {useAppForm} from '../../hooks/useAppForm';
import {useStores} from '../../hooks/useStores';
import {NewPasswordField} from '../auth/AuthFields';
import {DiscardGuard} from '../shared/DiscardGuard';
import {FormFooter} from '../shared/FormFooter';

export function ChangePasswordScreen({navigation}) {
  const {session} = useStores();
  const form = useAppForm({
    schema: changePasswordSchema,
    defaultValues: {currentPassword: '', newPassword: ''},
    errorFields: {wrong_password: 'currentPassword'},
    onSubmit: async values => {
      await session.changePassword(values);
      showToast(strings.passwordChanged);
    },
    onSaved: navigation.goBack,
  });

  return (
    <Screen
      title={strings.changePassword}
      onBack={navigation.goBack}
      footer={
        <FormFooter form={form} label={strings.savePassword} isOnlineOnly />
      }>
      <PasswordField
        form={form}
        name="currentPassword"
        label={authStrings.currentPassword}
        nextField="newPassword"
      />
      <NewPasswordField
        form={form}
        name="newPassword"
        label={authStrings.newPassword}
      />
      <Notice message={strings.changePasswordMessage} />
      <DiscardGuard form={form} />
    </Screen>
  );
}
