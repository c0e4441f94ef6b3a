import type { OrderLine } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { ItemRecord } from '../catalogue';

export const CLAIM_MINUTES = 30;

type Unit = Pick<OrderLine, 'itemId' | 'optionId'>;

export interface Need extends Unit {
  itemId: string;
  qty: number;
}

export interface Shortage extends Unit {
  message: string;
}

export function sameUnit(one: Unit, other: Unit): boolean {
  return one.itemId === other.itemId && one.optionId === other.optionId;
}

/** The units that lines take from stock. Lines for one thing are added up. */
export function needsOf(
  lines: (Unit & Pick<OrderLine, 'kind' | 'qty'>)[],
): Need[] {
  const needs: Need[] = [];
  for (const { kind, itemId, optionId, qty } of lines) {
    const known = needs.find(need => sameUnit(need, { itemId, optionId }));
    if (known) {
      known.qty += qty;
    } else if (kind === 'product' && itemId) {
      needs.push({ itemId, optionId, qty });
    }
  }
  return needs;
}

/** What the seller has since removed or reshaped has none. */
function stockOf(items: ItemRecord[], { itemId, optionId }: Unit): number {
  const item = items.find(({ id }) => id === itemId);
  if (!item || item.deletedAt) {
    return 0;
  }
  const counted =
    optionId || item.options.length > 0
      ? item.options.find(({ id }) => id === optionId)
      : item;
  return counted?.stock ?? 0;
}

function onlyLeft(left: number, claimed: boolean): string {
  if (claimed) {
    const what = left > 0 ? 'the rest' : 'the last of it';
    return `Only ${left} left. Someone else is paying for ${what}, so try again in ${CLAIM_MINUTES} minutes`;
  }
  return left > 0 ? `Only ${left} left` : 'Only 0 left. It has sold out';
}

export function shortagesGiven(
  items: ItemRecord[],
  needs: Need[],
  claims: Need[],
): Shortage[] {
  return needs.flatMap(need => {
    const stock = stockOf(items, need);
    const claimed = claims.find(claim => sameUnit(claim, need))?.qty ?? 0;
    const left = Math.max(0, stock - claimed);
    return need.qty > left
      ? { ...need, message: onlyLeft(left, left < stock) }
      : [];
  });
}

/** The needs that stock cannot meet, once others' live claims are set aside. */
export async function findShortages(
  ctx: Context,
  items: ItemRecord[],
  needs: Need[],
  holderId: string | null,
): Promise<Shortage[]> {
  if (needs.length === 0) {
    return [];
  }
  const { rows } = await sql<Need>`
    select item_id, option_id, sum(qty) as qty from (
      select distinct holder_id, item_id, option_id, qty from stock_claims
      where item_id = any(${needs.map(need => need.itemId)})
        and not taken and expires_at > ${ctx.clock.now()}
        and holder_id is distinct from ${holderId}
    ) live group by item_id, option_id`.execute(ctx.db);
  return shortagesGiven(items, needs, rows);
}
