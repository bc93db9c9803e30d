import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {Amount, Card, ProgressBar, Row, Text} from '../../components';
import {routes} from '../../constants/routes';
import {workerStrings as strings} from '../../constants/strings/workers';
import {tw} from '../../constants/theme';
import {formatRate} from '../../domain/figures';
import {WorkerHeading} from './WorkerHeading';

function Figure({value, label}) {
  return (
    <Text variant="secondary">
      <Text variant="inherit" weight="semibold" color="heading">
        {value}
      </Text>
      {` ${label}`}
    </Text>
  );
}

export const WorkerCard = memo(function WorkerCard({worker, bestPesewas, now}) {
  const navigation = useNavigation();
  const {collectedThisMonthPesewas, salesThisMonthCount, openTaskCount} =
    worker;

  return (
    <Card
      onPress={() =>
        navigation.navigate(routes.WorkerDetail, {userId: worker.id})
      }>
      <WorkerHeading worker={worker} now={now} />
      <Row isSpread>
        <Amount size="stat" pesewas={collectedThisMonthPesewas} />
        <Text variant="secondary">{strings.collected}</Text>
      </Row>
      <ProgressBar
        value={collectedThisMonthPesewas}
        max={bestPesewas}
        accessibilityLabel={strings.collectedShare}
        style={tw`-mt-1`}
      />
      <Row isSpread gap={1} style={tw`flex-wrap`}>
        <Figure
          value={salesThisMonthCount}
          label={strings.sales(salesThisMonthCount)}
        />
        {worker.onTimeRate !== null && (
          <Figure
            value={formatRate(worker.onTimeRate)}
            label={strings.onTime}
          />
        )}
        <Figure
          value={openTaskCount}
          label={strings.openTasks(openTaskCount)}
        />
      </Row>
    </Card>
  );
});
