import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {EmptyState, icons, Screen, SegmentedControl} from '../../components';
import {reviewStrings as strings} from '../../constants/strings/review';
import {useQuery} from '../../hooks/useQuery';
import {useStores} from '../../hooks/useStores';
import {createOptions} from '../shared/options';
import {QueryList} from '../shared/QueryList';
import {ResolveSheet} from './ResolveSheet';
import {ReviewCard} from './ReviewCard';

const STATUS_OPTIONS = createOptions(strings.statuses);

export const ReviewScreen = observer(function ReviewScreen({navigation}) {
  const {office, clock} = useStores();
  const [status, setStatus] = useState('open');
  const [selectedReview, setSelectedReview] = useState(null);
  const query = useQuery(office.getReviewsQuery(status));
  const {today} = clock;

  return (
    <Screen
      title={strings.title}
      onBack={navigation.goBack}
      isScrollable={false}
      banner={
        <SegmentedControl
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      }>
      <QueryList
        key={status}
        query={query}
        isSeparated
        items={query.items}
        renderItem={review => (
          <ReviewCard
            review={review}
            today={today}
            onResolve={setSelectedReview}
          />
        )}
        emptyState={
          <EmptyState
            icon={icons.success}
            tone="success"
            title={strings.emptyTitles[status]}
            message={strings.emptyMessages[status]}
          />
        }
      />
      {selectedReview && (
        <ResolveSheet
          review={selectedReview}
          onClose={() => setSelectedReview(null)}
        />
      )}
    </Screen>
  );
});
