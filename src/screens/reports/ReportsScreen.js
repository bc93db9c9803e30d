import {useState} from 'react';
import {icons, Screen, SegmentedControl} from '../../components';
import {reportStrings as strings} from '../../constants/strings/reports';
import {getMonthStart} from '../../domain/dates';
import {useStores} from '../../hooks/useStores';
import {OnlineButton} from '../shared/OnlineButton';
import {createOptions} from '../shared/options';
import {ArrearsReport} from './ArrearsReport';
import {ExportMenu} from './ExportMenu';
import {ExportSheet} from './ExportSheet';
import {MonthReport} from './MonthReport';

const TAB_OPTIONS = createOptions(strings.tabs);

export function ReportsScreen({navigation}) {
  const {office, clock} = useStores();
  const [tab, setTab] = useState('arrears');
  const [monthStart, setMonthStart] = useState(() =>
    getMonthStart(clock.today),
  );
  const [exportName, setExportName] = useState(null);

  return (
    <Screen
      title={strings.title}
      onBack={navigation.goBack}
      banner={
        <SegmentedControl options={TAB_OPTIONS} value={tab} onChange={setTab} />
      }
      footer={
        tab === 'month' && (
          <OnlineButton
            icon={icons.download}
            label={strings.exportMonth}
            onPress={() => setExportName('month-summary')}
          />
        )
      }
      onRefresh={office.queries.refreshAll}>
      {tab === 'arrears' && <ArrearsReport />}
      {tab === 'month' && (
        <MonthReport monthStart={monthStart} onChangeMonth={setMonthStart} />
      )}
      {tab === 'exports' && <ExportMenu onSelect={setExportName} />}
      {exportName && (
        <ExportSheet
          name={exportName}
          initialMonthStart={monthStart}
          onClose={() => setExportName(null)}
        />
      )}
    </Screen>
  );
}
