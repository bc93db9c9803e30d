import {useState} from 'react';
import {View} from 'react-native';
import {tw} from '../../constants/theme';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';
import {Text} from '../Text';
import {CHART_HEIGHT} from './chartTheme';

/**
 * renderChart receives the available width. emptyMessage replaces the chart,
 * because all-zero data would draw an axis from -1 to 1.
 */
export function ChartCard({
  title,
  subtitle,
  figure,
  emptyMessage,
  renderChart,
  children,
}) {
  const [width, setWidth] = useState(0);

  return (
    <Card style={tw`gap-1`}>
      <View aria-live="polite">
        <Row isSpread gap={2}>
          <Text variant="section" role="heading" style={tw`shrink`}>
            {title}
          </Text>
          <View>{figure}</View>
        </Row>
        <Text variant="secondary">{subtitle}</Text>
      </View>
      {emptyMessage ? (
        <View style={tw`mt-2 px-4 py-8 rounded-button bg-page`}>
          <Text variant="secondary" align="center">
            {emptyMessage}
          </Text>
        </View>
      ) : (
        <View
          testID="chart-frame"
          style={[tw`-ml-1.5 -mr-2.5 -mb-2`, {height: CHART_HEIGHT}]}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          {width > 0 && renderChart(width)}
        </View>
      )}
      {children}
    </Card>
  );
}
