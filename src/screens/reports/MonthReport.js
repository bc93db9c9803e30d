import {observer} from 'mobx-react-lite';
import {CardSkeleton, EmptyState, icons, SectionHeader} from '../../components';
import {reportStrings as strings} from '../../constants/strings/reports';
import {getMonthStart} from '../../domain/dates';
import {useQuery} from '../../hooks/useQuery';
import {useStores} from '../../hooks/useStores';
import {QueryPlaceholder, StaleNotice} from '../shared/QueryState';
import {MonthFiguresCard} from './MonthFiguresCard';
import {MonthSelector} from './MonthSelector';

function Summary({summary}) {
  const agents = summary.items.filter(item =>
    Object.values(item.figures).some(Boolean),
  );

  if (agents.length === 0) {
    return <EmptyState icon={icons.calendar} title={strings.emptyMonthTitle} />;
  }
  return (
    <>
      <MonthFiguresCard figures={summary.total} />
      <SectionHeader title={strings.byAgent} />
      {agents.map(({userId, name, figures}) => (
        <MonthFiguresCard key={userId} agentName={name} figures={figures} />
      ))}
    </>
  );
}

/** Only the server's current month is kept for offline use, and a phone's clock can be in another. */
function selectQuery(office, monthStart, today) {
  const month = monthStart.slice(0, 7);
  const current = office.getMonthSummaryQuery();
  const isServerInOtherMonth =
    current.data !== null && !current.isStale && current.data.month !== month;
  return monthStart === getMonthStart(today) && !isServerInOtherMonth
    ? current
    : office.getMonthSummaryQuery(month);
}

export const MonthReport = observer(function MonthReport({
  monthStart,
  onChangeMonth,
}) {
  const {office, clock} = useStores();
  const month = monthStart.slice(0, 7);
  const query = useQuery(selectQuery(office, monthStart, clock.today));

  // The copy kept for offline use may be last month's.
  return (
    <>
      <MonthSelector
        monthStart={monthStart}
        today={clock.today}
        onChange={onChangeMonth}
      />
      {query.data?.month === month ? (
        <>
          <StaleNotice query={query} />
          <Summary summary={query.data} />
        </>
      ) : (
        <QueryPlaceholder
          query={query}
          skeleton={<CardSkeleton height={300} />}
        />
      )}
    </>
  );
});
