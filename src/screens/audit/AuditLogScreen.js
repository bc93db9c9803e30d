import {observer} from 'mobx-react-lite';
import {EmptyState, icons, Screen} from '../../components';
import {auditStrings as strings} from '../../constants/strings/audit';
import {groupByDay} from '../../domain/relativeTimes';
import {useQuery} from '../../hooks/useQuery';
import {useStores} from '../../hooks/useStores';
import {QueryList} from '../shared/QueryList';
import {AuditRow} from './AuditRow';

export const AuditLogScreen = observer(function AuditLogScreen({navigation}) {
  const {office, clock} = useStores();
  const query = useQuery(office.getAuditQuery());

  return (
    <Screen
      title={strings.title}
      onBack={navigation.goBack}
      isScrollable={false}>
      <QueryList
        query={query}
        sections={groupByDay(
          query.items,
          entry => entry.createdAt,
          clock.today,
        )}
        renderItem={entry => <AuditRow entry={entry} />}
        emptyState={
          <EmptyState
            icon={icons.audit}
            title={strings.emptyTitle}
            message={strings.emptyMessage}
          />
        }
      />
    </Screen>
  );
});
