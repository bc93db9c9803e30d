import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {colors} from '../../constants/theme';

/** Returns a RefreshControl that spins until onRefresh settles, or undefined without onRefresh. */
export function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        colors={[colors.brand]}
        tintColor={colors.brand}
      />
    )
  );
}
