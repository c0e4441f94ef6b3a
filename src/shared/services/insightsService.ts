import {
  insightWindows,
  insightsSchema,
  type InsightWindow,
  type Insights,
} from '@rumfa/contract';
import { useKept, type KeptQuery, type QueryView } from '../redux/keptQueries';
import { api } from './api';

const { useInsightsQuery } = api.injectEndpoints({
  endpoints: build => ({
    insights: build.query<Insights, InsightWindow>({
      query: days => ({ url: '/api/insights', params: { days } }),
      providesTags: ['Insights'],
    }),
  }),
});

const keptInsights: KeptQuery<Insights> = {
  name: 'insights',
  version: 1,
  owner: 'seller',
  schema: insightsSchema,
  most: insightWindows.length,
};

export function useInsights(days: InsightWindow): QueryView<Insights> {
  return useKept(keptInsights, String(days), useInsightsQuery(days));
}
