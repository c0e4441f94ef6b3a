import { homeSchema, lagosDay, type Home } from '@rumfa/contract';
import type { Context } from '../../context';
import type { Feature } from '../../feature';
import { storeIdOf } from '../../http/caller';
import { countUnreadChats } from '../chat';
import { hasVisitors, salesOfDay } from '../insights';
import { getBalances } from '../ledger';
import { readAttention } from './attention';

async function getHome(ctx: Context, storeId: string): Promise<Home> {
  const now = ctx.clock.now();
  const [sales, balances, attention, unreadChats, visited] = await Promise.all([
    salesOfDay(ctx, storeId, now),
    getBalances(ctx, storeId),
    readAttention(ctx, storeId),
    countUnreadChats(ctx, storeId),
    hasVisitors(ctx, storeId),
  ]);
  return {
    date: lagosDay(now),
    salesTodayKobo: sales.revenueKobo,
    ordersToday: sales.orderCount,
    ...balances,
    ...attention,
    unreadChats,
    hasVisitors: visited,
  };
}

export const homeFeature: Feature = {
  sellerRoutes(app, ctx) {
    app.get(
      '/api/home',
      { schema: { response: { 200: homeSchema } } },
      request => getHome(ctx, storeIdOf(request)),
    );
  },
};
