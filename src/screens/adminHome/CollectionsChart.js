import {useState} from 'react';
import {ChartCard, RoundedBarChart} from '../../components/charts';
import {chartStrings} from '../../constants/strings/adminHome';
import {formatShortDate} from '../../domain/dates';
import {abbreviateAmount, formatMoney, sumAmounts} from '../../domain/money';
import {formatDateRange} from '../../domain/relativeTimes';
import {ChartAmount} from './ChartAmount';

const strings = chartStrings.collections;

export function CollectionsChart({weeks, range, today}) {
  const [selectedIndex, setSelectedIndex] = useState();
  const selectedWeek = weeks[selectedIndex];
  const totalPesewas = sumAmounts(weeks);
  const rangeText = formatDateRange(range, today);
  const [bestWeek] = [...weeks].sort(
    (first, second) => second.amountPesewas - first.amountPesewas,
  );

  return (
    <ChartCard
      title={strings.title}
      subtitle={
        selectedWeek
          ? strings.week(formatShortDate(selectedWeek.weekStart, today))
          : rangeText
      }
      figure={
        <ChartAmount totalPesewas={totalPesewas} selectedPoint={selectedWeek} />
      }
      emptyMessage={totalPesewas === 0 && strings.empty}
      renderChart={width => (
        <RoundedBarChart
          width={width}
          data={weeks}
          xKey="weekStart"
          yKey="amountPesewas"
          formatXLabel={date => formatShortDate(date)}
          formatYLabel={abbreviateAmount}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
          accessibilityLabel={strings.summary(
            rangeText,
            formatMoney(totalPesewas),
            formatMoney(bestWeek.amountPesewas),
            formatShortDate(bestWeek.weekStart, today),
          )}
        />
      )}
    />
  );
}
