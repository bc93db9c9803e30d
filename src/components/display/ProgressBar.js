import {View} from 'react-native';
import {tw} from '../../constants/theme';

function getPercent(value, max) {
  return max > 0 ? Math.min(100, Math.max(0, (value / max) * 100)) : 0;
}

/** marker is the value due so far; the gap between value and marker is drawn as arrears. */
export function ProgressBar({
  value,
  max,
  marker = 0,
  accessibilityLabel,
  style,
}) {
  const valuePercent = getPercent(value, max);
  const markerPercent = getPercent(marker, max);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(valuePercent)}
      style={[tw`h-2 rounded-full bg-track`, style]}>
      {marker > value && (
        <View
          style={[
            tw`absolute h-2 rounded-l-full bg-arrears`,
            {width: `${markerPercent}%`},
          ]}
        />
      )}
      <View
        style={[tw`h-2 rounded-full bg-brand`, {width: `${valuePercent}%`}]}
      />
      {marker > 0 && (
        <View
          style={[
            tw`absolute -top-1 -ml-px w-0.5 h-4 rounded-full bg-heading`,
            {left: `${markerPercent}%`},
          ]}
        />
      )}
    </View>
  );
}
