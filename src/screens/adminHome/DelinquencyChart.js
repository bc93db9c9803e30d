import {useState} from 'react';
import {Text} from '../../components';
import {ChartCard, TrendChart} from '../../components/charts';
import {chartStrings} from '../../constants/strings/adminHome';
import {formatShortDate} from '../../domain/dates';
import {formatRate, getRateChange} from '../../domain/figures';

const strings = chartStrings.delinquency;

export function DelinquencyChart({trend, today}) {
  const [selectedIndex, setSelectedIndex] = useState();
  const selectedPoint = trend[selectedIndex];
  const [firstPoint] = trend;
  const lastPoint = trend.at(-1);

  return (
    <ChartCard
      title={strings.title}
      subtitle={
        selectedPoint
          ? strings.onDate(formatShortDate(selectedPoint.date, today))
          : strings.change(getRateChange(trend), trend.length)
      }
      figure={
        <Text variant="figure">
          {formatRate((selectedPoint ?? lastPoint)?.rate ?? null, 1)}
        </Text>
      }
      emptyMessage={trend.every(point => point.rate === 0) && strings.empty}
      renderChart={width => (
        <TrendChart
          width={width}
          color="trend"
          data={trend}
          xKey="date"
          yKey="rate"
          formatXLabel={date => formatShortDate(date)}
          formatYLabel={rate => formatRate(rate, 1)}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
          accessibilityLabel={strings.summary(
            formatRate(firstPoint.rate, 1),
            formatShortDate(firstPoint.date, today),
            formatRate(lastPoint.rate, 1),
            formatShortDate(lastPoint.date, today),
          )}
        />
      )}
    />
  );
}
