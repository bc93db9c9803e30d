import {BarChart} from 'react-native-chart-kit/v2';
import {Rect} from 'react-native-svg';
import {colors} from '../../constants/theme';
import {CHART_HEIGHT, chartTheme} from './chartTheme';

/** The bar at selectedIndex, or else the last, is drawn in the brand colour. */
export function RoundedBarChart({selectedIndex, onSelect, ...chartProps}) {
  const highlightedIndex = selectedIndex ?? chartProps.data.length - 1;

  function renderBar({bar, radius}) {
    return (
      <Rect
        x={bar.x}
        y={bar.y}
        width={bar.width}
        height={bar.height}
        rx={radius}
        fill={bar.dataIndex === highlightedIndex ? colors.brand : colors.bar}
      />
    );
  }

  return (
    <BarChart
      height={CHART_HEIGHT}
      theme={chartTheme}
      yTickCount={3}
      barRadius={5}
      renderBar={renderBar}
      tooltip={false}
      selectionAnimation={false}
      interaction={{
        mode: 'tap',
        deselectOnOutsidePress: true,
        onSelect: event => onSelect(event.dataIndex),
        onDeselect: () => onSelect(undefined),
      }}
      {...chartProps}
    />
  );
}
