import {View} from 'react-native';
import {Avatar, Badge, DetailLine, Row, Text} from '../../components';
import {officeStrings} from '../../constants/strings/office';
import {workerStrings as strings} from '../../constants/strings/workers';
import {tw} from '../../constants/theme';
import {formatShortDate, getBusinessDate} from '../../domain/dates';
import {describeLastSync} from '../shared/describeLastSync';

function describePresence(worker, now) {
  if (worker.status === 'deactivated' && worker.deactivatedAt) {
    const date = getBusinessDate(worker.deactivatedAt);
    return strings.deactivatedSince(
      formatShortDate(date, getBusinessDate(now)),
    );
  }
  return describeLastSync(worker, now);
}

export function WorkerHeading({worker, now}) {
  const isActive = worker.status === 'active';

  return (
    <Row>
      <Avatar name={worker.name} tone={isActive ? undefined : 'neutral'} />
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="rowTitle" numberOfLines={2}>
          {worker.name}
        </Text>
        <DetailLine
          parts={[
            worker.role === 'admin' && officeStrings.roles.admin,
            describePresence(worker, now),
          ]}
        />
      </View>
      <Badge
        label={officeStrings.userStatuses[worker.status]}
        tone={isActive ? 'success' : 'neutral'}
      />
    </Row>
  );
}
