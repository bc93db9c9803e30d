import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {
  Button,
  ChoiceField,
  icons,
  Screen,
  SuccessMark,
  Text,
  TextField,
} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {officeStrings} from '../../constants/strings/office';
import {inviteStrings as strings} from '../../constants/strings/workers';
import {tw} from '../../constants/theme';
import {inviteSchema} from '../../domain/schemas/account';
import {useAppForm} from '../../hooks/useAppForm';
import {useStores} from '../../hooks/useStores';
import {DiscardGuard} from '../shared/DiscardGuard';
import {FormFooter} from '../shared/FormFooter';
import {createOptions} from '../shared/options';
import {InviteCode} from './InviteCode';

const ROLE_OPTIONS = createOptions(officeStrings.roles, {
  worker: icons.user,
  admin: icons.key,
});

function InviteForm({onBack, onCreate}) {
  const {workforce} = useStores().office;
  const form = useAppForm({
    schema: inviteSchema,
    defaultValues: {login: '', role: 'worker'},
    errorFields: {account_exists: 'login', validation_failed: 'login'},
    onSubmit: async values => onCreate(await workforce.createInvite(values)),
  });
  const role = useWatch({control: form.control, name: 'role'});

  return (
    <Screen
      title={strings.title}
      onBack={onBack}
      footer={<FormFooter form={form} label={strings.create} isOnlineOnly />}>
      <Text color="secondary">{strings.introduction}</Text>
      <TextField
        form={form}
        name="login"
        label={strings.login}
        hint={strings.loginHint}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmit={form.submit}
      />
      <ChoiceField
        form={form}
        name="role"
        label={strings.role}
        hint={strings.roleHints[role]}
        options={ROLE_OPTIONS}
      />
      <DiscardGuard form={form} />
    </Screen>
  );
}

export function InviteScreen({navigation}) {
  const [invite, setInvite] = useState(null);

  if (!invite) {
    return <InviteForm onBack={navigation.goBack} onCreate={setInvite} />;
  }
  return (
    <Screen
      title={strings.title}
      onBack={navigation.goBack}
      footer={
        <Button
          variant="secondary"
          label={commonStrings.done}
          onPress={navigation.goBack}
        />
      }>
      <View style={tw`items-center gap-3 py-4`}>
        <SuccessMark />
        <Text variant="figure" role="heading">
          {strings.readyTitle}
        </Text>
      </View>
      <InviteCode invite={invite} />
    </Screen>
  );
}
