import {observer} from 'mobx-react-lite';
import {activityStrings as strings} from '../../constants/strings/activity';
import {formatMoney} from '../../domain/money';
import {groupByDay} from '../../domain/relativeTimes';
import {useStores} from '../../hooks/useStores';
import {QueryList} from '../shared/QueryList';
import {FeedRow} from './FeedRow';

export const FeedList = observer(function FeedList({
  query,
  hasDayTotals,
  ...listProps
}) {
  const {clock} = useStores();
  const dayTotals = query.data?.flatMap(page => page.dailyCollections);

  function addDayTotal(section) {
    const total = dayTotals.find(day => day.date === section.key);
    const isShown = hasDayTotals && total?.amountPesewas > 0;
    return {
      ...section,
      detail: isShown && strings.collected(formatMoney(total.amountPesewas)),
    };
  }

  return (
    <QueryList
      query={query}
      sections={groupByDay(
        query.items,
        item => item.receivedAt,
        clock.today,
      ).map(addDayTotal)}
      keyExtractor={item => `${item.type}:${item.id}`}
      renderItem={item => <FeedRow item={item} />}
      {...listProps}
    />
  );
});
