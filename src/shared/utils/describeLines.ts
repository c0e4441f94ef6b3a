import type { OrderLine } from '@rumfa/contract';

const MOST_NAMED = 2;

/** What was bought in a few words: `2 × Cap, Kaftan +3 more`. */
export function describeLines(lines: OrderLine[]): string {
  const goods = lines.filter(({ kind }) => kind !== 'delivery');
  const named = goods
    .slice(0, MOST_NAMED)
    .map(({ qty, nameSnapshot }) =>
      qty > 1 ? `${qty} × ${nameSnapshot}` : nameSnapshot,
    )
    .join(', ');
  return goods.length > MOST_NAMED
    ? `${named} +${goods.length - MOST_NAMED} more`
    : named;
}
