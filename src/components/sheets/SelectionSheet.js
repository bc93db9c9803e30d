import {observer} from 'mobx-react-lite';
import {useDeferredValue, useState} from 'react';
import {View} from 'react-native';
import {tw} from '../../constants/theme';
import {SearchField} from '../controls/SearchField';
import {NoResults} from '../feedback/NoResults';
import {CardList} from '../lists/CardList';
import {ListRow} from '../lists/ListRow';
import {SheetFrame} from './SheetFrame';

const SearchableList = observer(function SearchableList({
  searchPlaceholder,
  findItems,
  describeItem,
  emptyState,
  onSelect,
}) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query).trim();

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={searchPlaceholder}
        style={tw`mx-4 mt-1 mb-3`}
      />
      <View style={tw`flex-1`}>
        <CardList
          items={findItems(deferredQuery)}
          renderItem={item => (
            <ListRow {...describeItem(item)} onPress={() => onSelect(item)} />
          )}
          emptyState={
            deferredQuery ? <NoResults query={deferredQuery} /> : emptyState
          }
        />
      </View>
    </>
  );
});

export function SelectionSheet({
  isOpen,
  onClose,
  title,
  footer,
  onSelect,
  ...listProps
}) {
  function selectItem(item) {
    onClose();
    onSelect(item);
  }

  return (
    <SheetFrame isOpen={isOpen} onClose={onClose} title={title} isFullHeight>
      <SearchableList {...listProps} onSelect={selectItem} />
      {footer && (
        <View style={tw`px-4 py-3 gap-2 border-t border-outline`}>
          {footer}
        </View>
      )}
    </SheetFrame>
  );
}
