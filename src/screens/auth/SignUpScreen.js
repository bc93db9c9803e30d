import {icons, TextField} from '../../components';
import {authStrings as strings} from '../../constants/strings/auth';
import {signUpSchema} from '../../domain/schemas/account';
import {useAppForm} from '../../hooks/useAppForm';
import {useStores} from '../../hooks/useStores';
import {DiscardGuard} from '../shared/DiscardGuard';
import {EmailField, NameField, NewPasswordField} from './AuthFields';
import {AuthForm} from './AuthForm';

export function SignUpScreen() {
  const {session} = useStores();
  const form = useAppForm({
    schema: signUpSchema,
    defaultValues: {firmName: '', name: '', email: '', password: ''},
    errorFields: {account_exists: 'email'},
    onSubmit: values => session.signUp(values),
  });

  return (
    <AuthForm
      form={form}
      icon={icons.firm}
      title={strings.signUpTitle}
      message={strings.signUpMessage}
      submitLabel={strings.signUp}>
      <TextField
        form={form}
        name="firmName"
        label={strings.firmName}
        autoCapitalize="words"
        autoCorrect={false}
        nextField="name"
      />
      <NameField form={form} nextField="email" />
      <EmailField form={form} nextField="password" />
      <NewPasswordField form={form} />
      <DiscardGuard form={form} />
    </AuthForm>
  );
}
