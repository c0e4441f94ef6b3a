import { colors } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

/** Spins only for a pull, not for refetches in the background. */
export function usePullToRefresh(
  refresh?: () => unknown,
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    await Promise.allSettled([refresh?.()]);
    setRefreshing(false);
  }

  return (
    refresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={onRefresh}
        colors={[colors.pink]}
        tintColor={colors.pink}
      />
    )
  );
}
