import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {showToast} from '../../components';
import {routes} from '../../constants/routes';
import {customerFormStrings as strings} from '../../constants/strings/customers';
import {customerSchema} from '../../domain/schemas/customer';
import {useAppForm} from '../../hooks/useAppForm';
import {useOutboxCorrection} from '../../hooks/useOutboxCorrection';
import {useRecordId} from '../../hooks/useRecordId';
import {useStores} from '../../hooks/useStores';

const TEXT_FIELDS = ['fullName', 'phone', 'nationalId', 'addressText'];

function getDefaultValues(customer) {
  const textValues = TEXT_FIELDS.map(name => [name, customer?.[name] ?? '']);
  return {...Object.fromEntries(textValues), position: null, photoUri: null};
}

// Compares with the values that the form opened with, so that an edit synced meanwhile is not undone.
function getChangedFields(values, initialValues) {
  const changedValues = TEXT_FIELDS.map(name => [
    name,
    values[name] ?? '',
  ]).filter(([name, text]) => text !== initialValues[name]);
  return {...Object.fromEntries(changedValues), ...values.position};
}

/** Creates a customer, edits the one with customerId, or corrects a rejected outbox item. */
export function useCustomerForm({customerId, isForSale}) {
  const navigation = useNavigation();
  const {customers, photos} = useStores();
  const correction = useOutboxCorrection();
  const newId = useRecordId();
  const id = customerId ?? correction.item?.recordId ?? newId;
  // The store applies a rejected create to its record, but not a rejected update.
  const rejectedEdit =
    correction.item?.op === 'update' && correction.item.payload;
  const [initialValues] = useState(() =>
    getDefaultValues({...customers.getById(id), ...rejectedEdit}),
  );
  const isNew = id === newId;

  function continueWithCustomer(customer) {
    if (isForSale) {
      navigation.popTo(
        routes.NewSale,
        {customerId: customer.id},
        {merge: true},
      );
    } else {
      navigation.replace(routes.Customer, {customerId: customer.id});
    }
  }

  async function attachPhoto(photoUri) {
    if (photoUri) {
      await photos
        .attach(id, photoUri)
        .catch(() => showToast(strings.photo.notSaved, 'danger'));
    }
  }

  async function saveCustomer(values) {
    const fields = getChangedFields(values, initialValues);
    if (correction.item) {
      await attachPhoto(values.photoUri);
      await correction.resend(fields);
    } else if (isNew) {
      const customer = await customers.create({id, ...fields});
      await attachPhoto(values.photoUri);
      continueWithCustomer(customer);
    } else {
      await customers.update(id, fields);
      await attachPhoto(values.photoUri);
      navigation.goBack();
    }
  }

  const form = useAppForm({
    schema: customerSchema,
    defaultValues: initialValues,
    onSubmit: saveCustomer,
  });

  function selectDuplicate(customer) {
    if (isNew) {
      form.allowLeave();
      continueWithCustomer(customer);
    } else {
      navigation.push(routes.Customer, {customerId: customer.id});
    }
  }

  return {form, id, isNew, selectDuplicate};
}
