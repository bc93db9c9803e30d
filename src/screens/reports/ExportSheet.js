import {useState} from 'react';
import {ChoiceField, ConfirmSheet} from '../../components';
import {exportStrings as strings} from '../../constants/strings/reports';
import {getMonthRange} from '../../domain/periods';
import {dateRangeSchema} from '../../domain/schemas/dateRange';
import {useAppForm} from '../../hooks/useAppForm';
import {useStores} from '../../hooks/useStores';
import {DateRangeFields} from '../shared/DateRangeFields';
import {createOptions} from '../shared/options';
import {MonthSelector} from './MonthSelector';

const FORMAT_OPTIONS = createOptions(strings.formats);

export function ExportSheet({name, initialMonthStart, onClose}) {
  const {office, clock} = useStores();
  const [monthStart, setMonthStart] = useState(initialMonthStart);
  const form = useAppForm({
    schema: dateRangeSchema,
    defaultValues: {format: 'xlsx', ...getMonthRange(monthStart, clock.today)},
    onSubmit: async ({format, from, to}) => {
      const periods = {
        payments: {from, to},
        'month-summary': {month: monthStart.slice(0, 7)},
      };
      await office.documents.shareExport(name, format, periods[name]);
      onClose();
    },
  });

  return (
    <ConfirmSheet
      isOpen
      title={strings.title(strings.files[name].label)}
      confirmLabel={strings.confirm}
      isLoading={form.isSaving}
      errorMessage={form.errorMessage}
      onConfirm={form.submit}
      onClose={onClose}>
      {name === 'payments' && <DateRangeFields form={form} />}
      {name === 'month-summary' && (
        <MonthSelector
          monthStart={monthStart}
          today={clock.today}
          onChange={setMonthStart}
        />
      )}
      <ChoiceField
        form={form}
        name="format"
        label={strings.format}
        options={FORMAT_OPTIONS}
      />
    </ConfirmSheet>
  );
}
