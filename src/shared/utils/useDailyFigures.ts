import { useFocusEffect } from '@react-navigation/native';
import { MINUTE_MS, lagosDay } from '@rumfa/contract';
import { useCallback } from 'react';
import { useClock } from './useClock';

/**
 * Fetches a tab's figures again when it comes into view, and each minute once
 * the Lagos `day` that they are for is over.
 */
export function useDailyFigures(
  day: string | undefined,
  refetch: () => unknown,
): { outdated: boolean } {
  const today = useClock(lagosDay);
  const outdated = day !== undefined && day < today;
  useFocusEffect(
    useCallback(() => {
      refetch();
      const timer = outdated ? setInterval(refetch, MINUTE_MS) : undefined;
      return () => clearInterval(timer);
    }, [outdated, refetch]),
  );
  return { outdated };
}
