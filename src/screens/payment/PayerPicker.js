import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {EmptyState, icons, Screen, SearchField, Text} from '../../components';
import {routes} from '../../constants/routes';
import {customerStrings} from '../../constants/strings/customers';
import {paymentStrings as strings} from '../../constants/strings/payments';
import {AgreementCard} from '../agreement/AgreementCard';
import {CustomerList} from '../customers/CustomerList';

function NothingOwed({customerId}) {
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={icons.payment}
      title={strings.nothingOwedTitle}
      message={strings.nothingOwedMessage}
      actions={[
        {
          label: customerStrings.newSale,
          onPress: () => navigation.replace(routes.NewSale, {customerId}),
        },
      ]}
    />
  );
}

export function CustomerPicker() {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const selectCustomer = useCallback(
    customer => navigation.push(routes.LogPayment, {customerId: customer.id}),
    [navigation],
  );

  return (
    <Screen
      title={strings.whoIsPaying}
      onBack={navigation.goBack}
      isScrollable={false}
      banner={
        <SearchField
          value={query}
          onChangeText={setQuery}
          label={customerStrings.searchLabel}
          placeholder={customerStrings.searchPlaceholder}
        />
      }>
      <CustomerList
        query={query}
        filter="owing"
        emptyState={<NothingOwed />}
        onSelect={selectCustomer}
        onClearQuery={() => setQuery('')}
      />
    </Screen>
  );
}

export function AgreementPicker({customerId, agreements}) {
  const navigation = useNavigation();

  return (
    <Screen title={strings.title} onBack={navigation.goBack}>
      {agreements.length === 0 ? (
        <NothingOwed customerId={customerId} />
      ) : (
        <Text variant="section">{strings.whichAgreement}</Text>
      )}
      {agreements.map(agreement => (
        <AgreementCard
          key={agreement.id}
          agreement={agreement}
          onPress={() =>
            navigation.push(routes.LogPayment, {agreementId: agreement.id})
          }
        />
      ))}
    </Screen>
  );
}
