import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {
  Button,
  Logo,
  Notice,
  PasswordField,
  Row,
  Screen,
  Text,
} from '../../components';
import {routes} from '../../constants/routes';
import {authStrings as strings} from '../../constants/strings/auth';
import {tw} from '../../constants/theme';
import {signInSchema} from '../../domain/schemas/account';
import {useAppForm} from '../../hooks/useAppForm';
import {useStores} from '../../hooks/useStores';
import {LoginField} from './AuthFields';

export const SignInScreen = observer(function SignInScreen({navigation}) {
  const {session} = useStores();
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: {login: '', password: ''},
    onSubmit: values => session.signIn(values),
  });

  return (
    <Screen>
      <View style={tw`grow items-center justify-end max-h-64 gap-1 pt-8 pb-5`}>
        <Logo />
        <Text variant="title" role="heading" align="center" style={tw`mt-2`}>
          {strings.welcome}
        </Text>
        <Text variant="secondary">{strings.tagline}</Text>
      </View>
      <Notice
        tone="warning"
        message={strings.signOutReasons[session.signOutReason]}
      />
      <LoginField form={form} nextField="password" />
      <PasswordField
        form={form}
        name="password"
        label={strings.password}
        onSubmit={form.submit}
      />
      <Notice tone="danger" message={form.errorMessage} />
      <Button
        label={strings.signIn}
        isLoading={form.isSaving}
        onPress={form.submit}
        style={tw`mt-1`}
      />
      <Button
        variant="link"
        size="small"
        label={strings.forgotPassword}
        onPress={() =>
          navigation.navigate(routes.ForgotPassword, {
            login: form.getValues('login'),
          })
        }
        style={tw`self-center -mt-1`}
      />
      <View style={tw`grow justify-end gap-1`}>
        <Button
          variant="secondary"
          label={strings.haveInvite}
          onPress={() => navigation.navigate(routes.AcceptInvite)}
        />
        <Row gap={0} style={tw`flex-wrap justify-center`}>
          <Text style={tw`text-[14px]`}>{strings.newFirm}</Text>
          <Button
            variant="link"
            size="small"
            label={strings.signUpLink}
            onPress={() => navigation.navigate(routes.SignUp)}
            style={tw`px-1`}
          />
        </Row>
      </View>
    </Screen>
  );
});
