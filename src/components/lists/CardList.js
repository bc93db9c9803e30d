import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {tw} from '../../constants/theme';
import {Divider} from '../layout/Divider';
import {SectionHeader} from '../layout/SectionHeader';
import {useRefreshControl} from '../layout/useRefreshControl';
import {useGuardedCell} from './useGuardedCell';

const getItemId = item => item.id;
const getEntryType = entry => (entry.section ? 'section' : 'item');

// FlashList's default anchors the first visible row, which hides rows inserted above it.
const NO_SCROLL_ANCHOR = {disabled: true};

// FlashList computes a layout for each of its entries, on screen or not, so a
// long list is handed over in steps as the user scrolls.
const ENTRY_COUNT_STEP = 500;

function buildItemEntries(items) {
  return items.map((item, index) => ({
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

function buildSectionEntries(sections) {
  return sections
    .filter(section => section.items.length > 0)
    .flatMap(section => [{section}, ...buildItemEntries(section.items)]);
}

/** One row's share of the card: recycled rows cannot have a common parent. */
function CardSegment({isFirst, isLast, children}) {
  return (
    <View style={isLast && tw`pb-3`}>
      <View
        style={tw.style(
          'bg-card border-l border-r border-outline overflow-hidden',
          isFirst && 'border-t rounded-t-card',
          isLast && 'border-b rounded-b-card',
        )}>
        {!isFirst && <Divider style={tw`mx-4`} />}
        {children}
      </View>
    </View>
  );
}

export function CardList({
  items,
  sections,
  renderItem,
  keyExtractor = getItemId,
  header,
  footer,
  emptyState,
  isSeparated,
  onRefresh,
  onEndReached,
  extraData,
}) {
  const refreshControl = useRefreshControl(onRefresh);
  const entries = useMemo(
    () => (sections ? buildSectionEntries(sections) : buildItemEntries(items)),
    [items, sections],
  );
  const [entryLimit, setEntryLimit] = useState(ENTRY_COUNT_STEP);
  const data = useMemo(
    () => entries.slice(0, entryLimit),
    [entries, entryLimit],
  );
  const GuardedCell = useGuardedCell(data.length);

  function handleEndReached() {
    if (entries.length > entryLimit) {
      setEntryLimit(entryLimit + ENTRY_COUNT_STEP);
    } else {
      onEndReached?.();
    }
  }

  function renderEntry({item: {section, item, isFirst, isLast}}) {
    if (section) {
      return (
        <SectionHeader
          title={section.title}
          detail={section.detail}
          style={tw`mt-0 pt-1 pb-2.5`}
        />
      );
    }
    if (isSeparated) {
      return <View style={tw`pb-3`}>{renderItem(item)}</View>;
    }
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {renderItem(item)}
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={data}
      renderItem={renderEntry}
      keyExtractor={({section, item}) =>
        section ? `section:${section.key}` : String(keyExtractor(item))
      }
      CellRendererComponent={GuardedCell}
      getItemType={getEntryType}
      extraData={extraData}
      ListHeaderComponent={
        header ? <View style={tw`gap-3 pb-3`}>{header}</View> : null
      }
      ListFooterComponent={
        footer ? <View style={tw`gap-3 pb-3`}>{footer}</View> : null
      }
      ListEmptyComponent={
        emptyState ? <View style={tw`pb-3`}>{emptyState}</View> : null
      }
      contentContainerStyle={tw`px-4 pb-1`}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
    />
  );
}
