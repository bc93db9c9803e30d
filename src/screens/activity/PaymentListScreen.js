import {observer} from 'mobx-react-lite';
import {
  Amount,
  Card,
  EmptyState,
  icons,
  Screen,
  Skeleton,
  Text,
} from '../../components';
import {activityStrings as strings} from '../../constants/strings/activity';
import {officeStrings} from '../../constants/strings/office';
import {tw} from '../../constants/theme';
import {formatDateRange} from '../../domain/relativeTimes';
import {useQuery} from '../../hooks/useQuery';
import {useStores} from '../../hooks/useStores';
import {FeedList} from './FeedList';

export const PaymentListScreen = observer(function PaymentListScreen({
  navigation,
  route,
}) {
  const {title, from, to, agentId} = route.params;
  const {office, users, clock} = useStores();
  const filter = {from, to, agent: agentId};
  const payments = useQuery(office.getFeedQuery({...filter, type: 'payment'}));
  const analytics = useQuery(office.getAnalyticsQuery(filter));
  const agentName = users.getName(agentId) || officeStrings.allAgents;

  return (
    <Screen title={title} onBack={navigation.goBack} isScrollable={false}>
      <FeedList
        query={payments}
        hasDayTotals={from !== to}
        header={
          !analytics.error && (
            <Card style={tw`gap-1`}>
              <Text variant="secondary">
                {`${formatDateRange(filter, clock.today)} · ${agentName}`}
              </Text>
              {analytics.data ? (
                <Amount
                  size="title"
                  pesewas={analytics.data.collectedInPeriodPesewas}
                />
              ) : (
                <Skeleton width="50%" height={31} />
              )}
            </Card>
          )
        }
        emptyState={
          <EmptyState icon={icons.payment} title={strings.noPaymentsTitle} />
        }
      />
    </Screen>
  );
});
