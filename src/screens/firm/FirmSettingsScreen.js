import {useWatch} from 'react-hook-form';
import {Notice, Screen, showToast, TextField} from '../../components';
import {firmStrings as strings} from '../../constants/strings/firm';
import {formatPhone} from '../../domain/phone';
import {firmSchema} from '../../domain/schemas/office';
import {useAppForm} from '../../hooks/useAppForm';
import {useStores} from '../../hooks/useStores';
import {DiscardGuard} from '../shared/DiscardGuard';
import {FormFooter} from '../shared/FormFooter';

export function FirmSettingsScreen({navigation}) {
  const {office, session} = useStores();
  const {
    name,
    phone = '',
    address = '',
    noticeText = '',
    graceDays,
  } = session.firm;
  const form = useAppForm({
    schema: firmSchema,
    defaultValues: {
      name,
      phone: formatPhone(phone),
      address,
      noticeText,
      graceDays: String(graceDays),
    },
    onSubmit: async values => {
      // An absent field keeps its value on the server; an empty one clears it.
      const fields = Object.entries(values).map(([key, value]) => [
        key,
        value ?? '',
      ]);
      await office.updateFirm(Object.fromEntries(fields));
      showToast(strings.saved);
    },
    onSaved: navigation.goBack,
  });
  const typedGraceDays = useWatch({control: form.control, name: 'graceDays'});

  return (
    <Screen
      title={strings.title}
      onBack={navigation.goBack}
      footer={<FormFooter form={form} label={strings.save} isOnlineOnly />}>
      <TextField
        form={form}
        name="name"
        label={strings.name}
        autoCapitalize="words"
        nextField="phone"
      />
      <TextField
        form={form}
        name="phone"
        label={strings.phone}
        inputMode="tel"
        nextField="address"
      />
      <TextField
        form={form}
        name="address"
        label={strings.address}
        hint={strings.addressHint}
        nextField="graceDays"
      />
      <TextField
        form={form}
        name="graceDays"
        label={strings.graceDays}
        hint={strings.graceDaysHint}
        suffix={strings.graceDaysSuffix}
        inputMode="numeric"
        nextField="noticeText"
      />
      {Number(typedGraceDays) !== graceDays && (
        <Notice tone="warning" message={strings.graceDaysChanged} />
      )}
      <TextField
        form={form}
        name="noticeText"
        numberOfLines={7}
        label={strings.noticeText}
        hint={strings.noticeTextHint}
        isMultiline
      />
      <DiscardGuard form={form} />
    </Screen>
  );
}
