import {Button, Card, icons, Text} from '../../components';
import {routes} from '../../constants/routes';
import {authStrings as strings} from '../../constants/strings/auth';
import {tw} from '../../constants/theme';
import {requestResetSchema} from '../../domain/schemas/account';
import {useAppForm} from '../../hooks/useAppForm';
import {useStores} from '../../hooks/useStores';
import {EmailField} from './AuthFields';
import {AuthForm} from './AuthForm';

export function ForgotPasswordScreen({navigation, route}) {
  const {session} = useStores();
  const login = route.params?.login ?? '';
  const form = useAppForm({
    schema: requestResetSchema,
    defaultValues: {email: login.includes('@') ? login : ''},
    onSubmit: async ({email}) => {
      await session.requestReset(email);
      return email;
    },
    onSaved: email =>
      navigation.navigate(routes.ResetPassword, {
        login: email,
        isCodeSent: true,
      }),
  });

  function openCodeEntry() {
    navigation.navigate(routes.ResetPassword, {
      login: form.getValues('email') || login,
    });
  }

  return (
    <AuthForm
      form={form}
      icon={icons.sms}
      title={strings.forgotTitle}
      message={strings.forgotMessage}
      submitLabel={strings.sendCode}>
      <EmailField form={form} onSubmit={form.submit} />
      <Card style={tw`mt-3`}>
        <Text variant="secondary">{strings.noEmail}</Text>
        <Button
          variant="secondary"
          size="small"
          icon={icons.key}
          label={strings.haveCode}
          onPress={openCodeEntry}
        />
      </Card>
    </AuthForm>
  );
}
