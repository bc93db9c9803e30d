import {useNavigation} from '@react-navigation/native';
import {showToast} from '../../components';
import {routes} from '../../constants/routes';
import {customerFormStrings as strings} from '../../constants/strings/customers';
import {customerSchema} from '../../domain/schemas/customer';
import {useAppForm} from '../../hooks/useAppForm';
import {useRecordEditor} from '../../hooks/useRecordEditor';
import {useStores} from '../../hooks/useStores';

const TEXT_FIELDS = ['fullName', 'phone', 'nationalId', 'addressText'];

function getDefaultValues(customer) {
  const textValues = TEXT_FIELDS.map(name => [name, customer?.[name] ?? '']);
  return {...Object.fromEntries(textValues), position: null, photoUri: null};
}

/** Creates a customer, edits the one with customerId, or corrects a rejected outbox item. */
export function useCustomerForm({customerId, isForSale}) {
  const navigation = useNavigation();
  const {customers, photos} = useStores();
  const {id, initialRecord, saveRecord} = useRecordEditor(
    customers,
    customerId,
  );
  const isNew = !initialRecord;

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

  async function saveCustomer({position, photoUri, ...fields}) {
    const customer = await saveRecord({...fields, ...position});
    if (photoUri) {
      await photos
        .attach(id, photoUri)
        .catch(() => showToast(strings.photo.notSaved, 'danger'));
    }
    return customer;
  }

  const form = useAppForm({
    schema: customerSchema,
    defaultValues: getDefaultValues(initialRecord),
    onSubmit: saveCustomer,
    onSaved: isNew ? continueWithCustomer : navigation.goBack,
  });

  function selectDuplicate(customer) {
    if (isNew) {
      form.leave(() => continueWithCustomer(customer));
    } else {
      navigation.push(routes.Customer, {customerId: customer.id});
    }
  }

  return {form, id, isNew, selectDuplicate};
}
