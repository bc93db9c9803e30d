import {useCallback, useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';

/**
 * Returns a CellRendererComponent that drops the layout event of a removed row.
 * FlashList 2.3 throws on such an event, outside any error boundary:
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function useGuardedCell(rowCount) {
  const rowCountRef = useRef(rowCount);

  useLayoutEffect(() => {
    rowCountRef.current = rowCount;
  }, [rowCount]);

  return useCallback(
    ({index, onLayout, ...viewProps}) => (
      <View
        {...viewProps}
        onLayout={event => index < rowCountRef.current && onLayout(event)}
      />
    ),
    [],
  );
}
