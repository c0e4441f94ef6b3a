import {
  DAY_MS,
  lagosDay,
  later,
  startOfLagosDay,
  type InsightWindow,
  type Insights,
} from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { countInterest } from './interest';
import { salesByDay, sumSales } from './sales';
import { flushViews } from './views';

const TOP_PRODUCTS = 10;

type TopProduct = Insights['topProducts'][number];

/** The items that most buyers viewed or ordered on two or more days. */
async function topProductsSince(
  ctx: Context,
  storeId: string,
  firstDay: string,
): Promise<TopProduct[]> {
  await flushViews(ctx);
  await countInterest(ctx, [storeId]);
  const { rows } = await sql<TopProduct>`
    with top as (
      select item_id, name, repeat_buyers
      from (
        select item_id, count(*) as repeat_buyers from item_interest
        where store_id = ${storeId} and earlier_day >= ${firstDay}
        group by item_id
      ) repeated join items on items.id = item_id
      where items.store_id = ${storeId} and deleted_at is null
      order by repeat_buyers desc, name, item_id
      limit ${sql.lit(TOP_PRODUCTS)}
    )
    select top.*, (
      select coalesce(sum(units), 0) from item_sales
      where item_id = top.item_id and day >= ${firstDay}
    ) as units_sold
    from top
    order by repeat_buyers desc, name, item_id
  `.execute(ctx.db);
  return rows;
}

export async function getInsights(
  ctx: Context,
  storeId: string,
  length: InsightWindow,
): Promise<Insights> {
  const from = later(startOfLagosDay(ctx.clock.now()), (1 - length) * DAY_MS);
  const bothPeriods = Array.from({ length: 2 * length }, (_day, index) =>
    later(from, (index - length) * DAY_MS),
  );
  const [sales, topProducts] = await Promise.all([
    salesByDay(ctx, storeId, bothPeriods),
    topProductsSince(ctx, storeId, lagosDay(from)),
  ]);
  const current = sales.slice(length);
  return {
    ...sumSales(current),
    previous: sumSales(sales.slice(0, length)),
    days: current.map(({ date, revenueKobo }) => ({ date, revenueKobo })),
    topProducts,
  };
}
