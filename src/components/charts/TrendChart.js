import {LineChart} from 'react-native-chart-kit/v2';
import {colors} from '../../constants/theme';
import {CHART_HEIGHT, chartTheme} from './chartTheme';

const DASH_PATTERN = [5, 5];

/** A filled line with a dot at selectedIndex, or else at its end. */
export function TrendChart({
  yKey,
  color,
  isDashed,
  selectedIndex,
  onSelect,
  ...chartProps
}) {
  const series = {
    yKey,
    color: colors[color],
    strokeWidth: 2.5,
    strokeDasharray: isDashed ? DASH_PATTERN : undefined,
    area: true,
    areaFill: {fromOpacity: 0.16, toOpacity: 0.06},
  };

  return (
    <LineChart
      height={CHART_HEIGHT}
      theme={chartTheme}
      series={[series]}
      yDomain={{includeZero: true, nice: true}}
      labelStrategy="skip"
      labelMinGap={24}
      edgeLabelPolicy="shift"
      showHorizontalGridLines
      showDots={false}
      selectedIndex={selectedIndex ?? chartProps.data.length - 1}
      activeDot={{radius: 5, fill: series.color, stroke: colors.card}}
      crosshair={selectedIndex !== undefined}
      tooltip={false}
      interaction={{
        mode: 'tap',
        deselectOnOutsidePress: true,
        onSelect: event => onSelect(event.index),
        onDeselect: () => onSelect(undefined),
      }}
      {...chartProps}
    />
  );
}
