import {
  Button,
  Chip,
  icons,
  OptionSheet,
  runAfterDismissal,
  Sheet,
} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {periodStrings as strings} from '../../constants/strings/office';
import {getPeriodRange} from '../../domain/periods';
import {formatDateRange} from '../../domain/relativeTimes';
import {trendRangeSchema} from '../../domain/schemas/dateRange';
import {useAppForm} from '../../hooks/useAppForm';
import {useDisclosure} from '../../hooks/useDisclosure';
import {DateRangeFields} from '../shared/DateRangeFields';
import {createOptions} from '../shared/options';

const CUSTOM = 'custom';
const OPTIONS = createOptions({...strings.names, [CUSTOM]: strings.custom});

function DateRangeForm({range, onSubmit}) {
  const form = useAppForm({
    schema: trendRangeSchema,
    defaultValues: range,
    onSubmit,
  });

  return (
    <>
      <DateRangeFields form={form} />
      <Button label={strings.apply} onPress={form.submit} />
    </>
  );
}

/** period is the name of a period, or the `{from, to}` that the user chose. */
export function PeriodFilter({period, today, onChange}) {
  const optionSheet = useDisclosure();
  const dateSheet = useDisclosure();
  const range = getPeriodRange(period, today);
  const isCustom = range === period;
  const label = isCustom
    ? formatDateRange(range, today)
    : strings.names[period];

  function applyRange(chosenRange) {
    dateSheet.close();
    onChange(chosenRange);
  }

  return (
    <>
      <Chip
        label={label}
        aria-label={commonStrings.withValue(strings.title, label)}
        trailingIcon={icons.down}
        onPress={optionSheet.open}
      />
      <OptionSheet
        title={strings.title}
        options={OPTIONS}
        value={isCustom ? CUSTOM : period}
        onChange={value =>
          value === CUSTOM ? runAfterDismissal(dateSheet.open) : onChange(value)
        }
        isOpen={optionSheet.isOpen}
        onClose={optionSheet.close}
      />
      <Sheet
        title={strings.custom}
        isOpen={dateSheet.isOpen}
        onClose={dateSheet.close}>
        <DateRangeForm range={range} onSubmit={applyRange} />
      </Sheet>
    </>
  );
}
