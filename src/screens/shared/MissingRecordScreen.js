import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {CardSkeleton, ErrorState, ListSkeleton, Screen} from '../../components';
import {recordStrings} from '../../constants/strings/records';
import {useStores} from '../../hooks/useStores';

/** Stands in for a screen whose record is not on the phone, while a sync fetches it. */
export const MissingRecordScreen = observer(function MissingRecordScreen({
  title,
  isLoading,
}) {
  const navigation = useNavigation();
  const {sync} = useStores();

  useEffect(() => {
    if (!isLoading) {
      sync.syncNow();
    }
  }, [sync, isLoading]);

  return (
    <Screen title={title} onBack={navigation.goBack}>
      {isLoading || ['syncing', 'firstSync'].includes(sync.status) ? (
        <>
          <CardSkeleton height={150} />
          <ListSkeleton rowCount={4} />
        </>
      ) : (
        <ErrorState
          message={recordStrings.missing}
          onRetry={() => sync.syncNow()}
        />
      )}
    </Screen>
  );
});
