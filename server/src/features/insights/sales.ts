import { startOfLagosDay, type Sales } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';

interface DaySales {
  date: string;
  revenueKobo: number;
  orderCount: number;
}

/**
 * The sales of each Lagos day that starts at one of these instants. An order
 * counts on the day it was paid, unless it has been refunded.
 */
export async function salesByDay(
  ctx: Context,
  storeId: string,
  starts: Date[],
): Promise<DaySales[]> {
  const { rows } = await sql<DaySales>`
    select lagos_day(start) as date, sold.*
    from unnest(${starts}::timestamptz[]) start, lateral (
      select coalesce(sum(total_kobo), 0) as revenue_kobo, count(*) as order_count
      from orders
      where store_id = ${storeId} and status <> 'refunded'
        and paid_at >= start and paid_at < start + interval '24 hours'
    ) sold
    order by start
  `.execute(ctx.db);
  return rows;
}

export function sumSales(days: DaySales[]): Sales {
  const revenueKobo = days.reduce((sum, day) => sum + day.revenueKobo, 0);
  const orderCount = days.reduce((sum, day) => sum + day.orderCount, 0);
  const averageOrderKobo = orderCount && Math.round(revenueKobo / orderCount);
  return { revenueKobo, orderCount, averageOrderKobo };
}

/** A store's sales on the Lagos day of this instant. */
export async function salesOfDay(
  ctx: Context,
  storeId: string,
  instant: Date,
): Promise<Sales> {
  return sumSales(await salesByDay(ctx, storeId, [startOfLagosDay(instant)]));
}
