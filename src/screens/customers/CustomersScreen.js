import {useCallback, useState} from 'react';
import {
  EmptyState,
  IconButton,
  icons,
  Screen,
  SearchField,
} from '../../components';
import {routes} from '../../constants/routes';
import {customerStrings as strings} from '../../constants/strings/customers';
import {tw} from '../../constants/theme';
import {FilterBar} from '../shared/FilterBar';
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
          style={tw`-mr-1`}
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
          <FilterBar
            options={FILTERS}
            value={filter}
            onChange={setFilter}
            columnHeading={strings.balanceHeading}
          />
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
