import {observer} from 'mobx-react-lite';
import {Screen, TextField} from '../../components';
import {customerFormStrings as strings} from '../../constants/strings/customers';
import {useStores} from '../../hooks/useStores';
import {DiscardGuard} from '../shared/DiscardGuard';
import {FormFooter} from '../shared/FormFooter';
import {RejectionNotice} from '../shared/RejectionNotice';
import {DuplicateNotice} from './DuplicateNotice';
import {LocationField} from './LocationField';
import {PhotoField} from './PhotoField';
import {useCustomerForm} from './useCustomerForm';

export const CustomerFormScreen = observer(function CustomerFormScreen({
  navigation,
  route: {params = {}},
}) {
  const {customers, photos} = useStores();
  const {form, id, isNew, selectDuplicate} = useCustomerForm(params);
  const customer = customers.getById(id);
  const duplicateProps = {
    form,
    excludeId: id,
    actionLabel: params.isForSale ? strings.useExisting : strings.openExisting,
    onSelect: selectDuplicate,
  };

  return (
    <Screen
      title={isNew ? strings.createTitle : strings.editTitle}
      onBack={navigation.goBack}
      footer={<FormFooter form={form} label={strings.save} />}>
      <RejectionNotice recordId={id} />
      <PhotoField form={form} savedUri={customer && photos.getUri(customer)} />
      <TextField
        form={form}
        name="fullName"
        label={strings.fullName}
        nextField="phone"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="phone"
        label={strings.phone}
        placeholder={strings.phonePlaceholder}
        nextField="nationalId"
        inputMode="tel"
      />
      <DuplicateNotice name="phone" {...duplicateProps} />
      <TextField
        form={form}
        name="nationalId"
        label={strings.nationalId}
        placeholder={strings.nationalIdPlaceholder}
        nextField="addressText"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DuplicateNotice name="nationalId" {...duplicateProps} />
      <TextField
        form={form}
        name="addressText"
        label={strings.address}
        placeholder={strings.addressPlaceholder}
      />
      <LocationField form={form} savedPosition={customer ?? {}} />
      <DiscardGuard form={form} />
    </Screen>
  );
});
