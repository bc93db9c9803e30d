import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useController} from 'react-hook-form';
import {
  Avatar,
  Button,
  Card,
  icons,
  IconTile,
  ListRow,
  Text,
} from '../../components';
import {routes} from '../../constants/routes';
import {saleStrings as strings} from '../../constants/strings/agreements';
import {customerStrings} from '../../constants/strings/customers';
import {formatAmount, formatMoney, formatPercent} from '../../domain/money';
import {formatPhone} from '../../domain/phone';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {CustomerSheet} from '../shared/CustomerSheet';
import {ProductSheet} from './ProductSheet';

function ChoiceRow({choice, prompt, icon, error, onPress}) {
  if (choice) {
    return (
      <ListRow
        {...choice}
        value={
          <Text variant="label" color="primary">
            {strings.change}
          </Text>
        }
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={error ? 'danger' : 'info'} />}
      title={prompt}
      subtitle={
        error && (
          <Text variant="label" color="danger" role="alert">
            {error.message}
          </Text>
        )
      }
      hasChevron
      onPress={onPress}
    />
  );
}

const CustomerChoice = observer(function CustomerChoice({form}) {
  const navigation = useNavigation();
  const {field, fieldState} = useController({
    control: form.control,
    name: 'customerId',
  });
  const customer = useStores().customers.getById(field.value);
  const sheet = useDisclosure();

  function openCustomerForm() {
    sheet.close();
    navigation.navigate(routes.CustomerForm, {isForSale: true});
  }

  return (
    <>
      <ChoiceRow
        choice={
          customer && {
            leading: <Avatar name={customer.fullName} />,
            title: customer.fullName,
            subtitle: formatPhone(customer.phone),
          }
        }
        prompt={strings.chooseCustomer}
        icon={icons.user}
        error={fieldState.error}
        onPress={sheet.open}
      />
      <CustomerSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onSelect={({id}) => field.onChange(id)}
        footer={
          <Button
            label={customerStrings.newCustomer}
            icon={icons.addUser}
            variant="secondary"
            onPress={openCustomerForm}
          />
        }
      />
    </>
  );
});

const ProductChoice = observer(function ProductChoice({form}) {
  const {field, fieldState} = useController({
    control: form.control,
    name: 'productId',
  });
  const product = useStores().products.getById(field.value);
  const sheet = useDisclosure();

  function selectProduct({id, cashPricePesewas, defaultMarkupBasisPoints}) {
    field.onChange(id);
    form.setValue('cashPricePesewas', formatAmount(cashPricePesewas), {
      shouldValidate: true,
    });
    form.setValue(
      'markupBasisPoints',
      formatPercent(defaultMarkupBasisPoints),
      {shouldValidate: true},
    );
  }

  return (
    <>
      <ChoiceRow
        choice={
          product && {
            leading: <IconTile icon={icons.product} tone="info" />,
            title: product.name,
            subtitle: formatMoney(product.cashPricePesewas),
          }
        }
        prompt={strings.chooseProduct}
        icon={icons.product}
        error={fieldState.error}
        onPress={sheet.open}
      />
      <ProductSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onSelect={selectProduct}
      />
    </>
  );
});

export function SaleParties({form}) {
  return (
    <Card isList>
      <CustomerChoice form={form} />
      <ProductChoice form={form} />
    </Card>
  );
}
