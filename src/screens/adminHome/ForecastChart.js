import {useState} from 'react';
import {Text} from '../../components';
import {ChartCard, TrendChart} from '../../components/charts';
import {chartStrings} from '../../constants/strings/adminHome';
import {tw} from '../../constants/theme';
import {formatShortDate} from '../../domain/dates';
import {accumulateAmounts, formatRate} from '../../domain/figures';
import {abbreviateAmount, formatMoney, sumAmounts} from '../../domain/money';
import {ChartAmount} from './ChartAmount';

const strings = chartStrings.forecast;

function describeForecast({forecast, onTimeRate}, selectedIndex) {
  const day = forecast[selectedIndex];
  if (day) {
    const amount = formatMoney(day.amountPesewas);
    return strings.byDate(formatShortDate(day.date), amount);
  }
  return onTimeRate === null
    ? strings.period
    : strings.periodWithRate(formatRate(onTimeRate));
}

export function ForecastChart({analytics}) {
  const [selectedIndex, setSelectedIndex] = useState();
  const {forecast, arrearsPesewas} = analytics;
  const runningTotals = accumulateAmounts(forecast);
  const selectedDay = runningTotals[selectedIndex];
  const totalPesewas = sumAmounts(forecast);

  return (
    <ChartCard
      title={strings.title}
      subtitle={describeForecast(analytics, selectedIndex)}
      figure={
        <ChartAmount totalPesewas={totalPesewas} selectedPoint={selectedDay} />
      }
      emptyMessage={totalPesewas === 0 && strings.empty}
      renderChart={width => (
        <TrendChart
          width={width}
          color="indigo"
          isDashed
          data={runningTotals}
          xKey="date"
          yKey="amountPesewas"
          formatXLabel={date => formatShortDate(date)}
          formatYLabel={abbreviateAmount}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
          accessibilityLabel={strings.summary(
            formatMoney(sumAmounts(forecast.slice(0, 30))),
            formatMoney(totalPesewas),
          )}
        />
      )}>
      {arrearsPesewas > 0 && (
        <Text variant="caption" style={tw`mt-2`}>
          {strings.arrears(formatMoney(arrearsPesewas))}
        </Text>
      )}
    </ChartCard>
  );
}
