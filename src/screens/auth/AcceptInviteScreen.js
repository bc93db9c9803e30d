import {icons} from '../../components';
import {authStrings as strings} from '../../constants/strings/auth';
import {acceptInviteSchema} from '../../domain/schemas/account';
import {useAppForm} from '../../hooks/useAppForm';
import {useStores} from '../../hooks/useStores';
import {DiscardGuard} from '../shared/DiscardGuard';
import {CodeField, NameField, NewPasswordField} from './AuthFields';
import {AuthForm} from './AuthForm';

export function AcceptInviteScreen() {
  const {session} = useStores();
  const form = useAppForm({
    schema: acceptInviteSchema,
    defaultValues: {code: '', name: '', password: ''},
    errorFields: {invite_unavailable: 'code'},
    onSubmit: values => session.acceptInvite(values),
  });

  return (
    <AuthForm
      form={form}
      icon={icons.addUser}
      title={strings.inviteTitle}
      message={strings.inviteMessage}
      submitLabel={strings.acceptInvite}>
      <CodeField form={form} label={strings.inviteCode} nextField="name" />
      <NameField form={form} nextField="password" />
      <NewPasswordField form={form} />
      <DiscardGuard form={form} />
    </AuthForm>
  );
}
