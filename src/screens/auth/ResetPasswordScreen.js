import {icons} from '../../components';
import {authStrings as strings} from '../../constants/strings/auth';
import {confirmResetSchema} from '../../domain/schemas/account';
import {useAppForm} from '../../hooks/useAppForm';
import {useStores} from '../../hooks/useStores';
import {DiscardGuard} from '../shared/DiscardGuard';
import {CodeField, LoginField, NewPasswordField} from './AuthFields';
import {AuthForm} from './AuthForm';

export function ResetPasswordScreen({route}) {
  const {session} = useStores();
  const {login = '', isCodeSent} = route.params ?? {};
  const form = useAppForm({
    schema: confirmResetSchema,
    defaultValues: {login, code: '', password: ''},
    errorFields: {invalid_reset_code: 'code'},
    onSubmit: values => session.confirmReset(values),
  });

  return (
    <AuthForm
      form={form}
      icon={icons.key}
      title={strings.resetTitle}
      message={isCodeSent ? strings.codeSent(login) : strings.resetMessage}
      submitLabel={strings.reset}>
      <LoginField form={form} nextField="code" />
      <CodeField form={form} label={strings.resetCode} nextField="password" />
      <NewPasswordField form={form} label={strings.newPassword} />
      <DiscardGuard form={form} />
    </AuthForm>
  );
}
