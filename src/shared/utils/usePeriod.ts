import type { InsightWindow, Insights } from '@rumfa/contract';
import type { QueryView } from '../redux/keptQueries';
import { useInsights } from '../services/insightsService';
import { formatDay } from './formatDay';
import { useDailyFigures } from './useDailyFigures';

/** A period's figures, named for the days that they really cover. */
export function usePeriod(days: InsightWindow): {
  name: string;
  query: QueryView<Insights>;
} {
  const query = useInsights(days);
  const lastDay = query.data?.days.at(-1)?.date;
  const { outdated } = useDailyFigures(lastDay, query.refetch);
  return {
    query,
    name:
      lastDay && outdated
        ? `${days} days to ${formatDay(lastDay)}`
        : `Last ${days} days`,
  };
}
