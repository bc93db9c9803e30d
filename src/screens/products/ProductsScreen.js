import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  Button,
  CardList,
  EmptyState,
  icons,
  NoResults,
  Screen,
  SearchField,
} from '../../components';
import {routes} from '../../constants/routes';
import {productStrings as strings} from '../../constants/strings/products';
import {searchByName} from '../../domain/search';
import {useStores} from '../../hooks/useStores';
import {FilterBar} from '../shared/FilterBar';
import {FirstSyncState} from '../shared/FirstSyncState';
import {createOptions} from '../shared/options';
import {SyncBanner} from '../shared/SyncBanner';
import {ProductRow} from './ProductRow';

const filterOptions = createOptions(strings.filters);

export const ProductsScreen = observer(function ProductsScreen({navigation}) {
  const {products, sync} = useStores();
  const [filter, setFilter] = useState('active');
  const [query, setQuery] = useState('');

  function renderEmptyState() {
    if (!sync.hasRecords) {
      return <FirstSyncState />;
    }
    if (query) {
      return <NoResults query={query} onClear={() => setQuery('')} />;
    }
    return (
      <EmptyState
        icon={icons.product}
        tone="indigo"
        {...strings.empty[filter]}
      />
    );
  }

  return (
    <Screen
      title={strings.title}
      onBack={navigation.goBack}
      isScrollable={false}
      banner={
        <>
          <SyncBanner />
          {products.all.length > 0 && (
            <>
              <SearchField
                value={query}
                onChangeText={setQuery}
                placeholder={strings.searchPlaceholder}
              />
              <FilterBar
                options={filterOptions}
                value={filter}
                onChange={setFilter}
                columnHeading={strings.priceColumn}
              />
            </>
          )}
        </>
      }
      footer={
        <Button
          icon={icons.add}
          label={strings.add}
          onPress={() => navigation.navigate(routes.ProductForm)}
        />
      }>
      <CardList
        items={searchByName(products[filter], query)}
        renderItem={product => <ProductRow product={product} />}
        emptyState={renderEmptyState()}
        onRefresh={() => sync.syncNow()}
      />
    </Screen>
  );
});
