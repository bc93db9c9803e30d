import {useCallback, useState} from 'react';
import {
  ChipGroup,
  EmptyState,
  IconButton,
  icons,
  Row,
  Screen,
  SearchField,
  Text,
} from '../../components';
import {routes} from '../../constants/routes';
import {customerStrings as strings} from '../../constants/strings/customers';
import {tw} from '../../constants/theme';
import {createOptions} from '../shared/options';
import {SyncBanner} from '../shared/SyncBanner';
import {CustomerList} from './CustomerList';

const FILTERS = createOptions(strings.filters);

export function CustomersScreen({navigation}) {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const openCustomer = useCallback(
    customer => navigation.navigate(routes.Customer, {customerId: customer.id}),
    [navigation],
  );
  const newCustomerAction = {
    label: strings.newCustomer,
    onPress: () => navigation.navigate(routes.CustomerForm),
  };

  function showAll() {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen
      title={strings.listTitle}
      isScrollable={false}
      headerRight={
        <IconButton
          icon={icons.addUser}
          variant="tinted"
          {...newCustomerAction}
        />
      }
      banner={
        <>
          <SyncBanner />
          <SearchField
            value={query}
            onChangeText={setQuery}
            label={strings.searchLabel}
            placeholder={strings.searchPlaceholder}
          />
          <Row gap={0}>
            <ChipGroup
              options={FILTERS}
              value={filter}
              onChange={setFilter}
              style={tw`mr-0 shrink-0`}
            />
            <Text variant="caption" align="right" style={tw`flex-1`}>
              {strings.balanceHeading}
            </Text>
          </Row>
        </>
      }>
      <CustomerList
        query={query}
        filter={filter}
        onSelect={openCustomer}
        onClearQuery={showAll}
        emptyState={
          <EmptyState
            icon={icons.customers}
            actions={filter === 'all' ? [newCustomerAction] : []}
            {...strings.empty[filter]}
          />
        }
      />
    </Screen>
  );
}
