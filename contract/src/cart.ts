import type { CartLine } from './checkout';
import type { OrderLine } from './orders';

export const CART_FULL = 'Your cart is full. Check out, then order the rest';

type LineKey = Pick<OrderLine, 'itemId'> & Pick<CartLine, 'optionId' | 'note'>;

export function findLine<Line extends LineKey>(
  cart: Line[],
  key: LineKey,
): Line | undefined {
  return cart.find(
    ({ itemId, optionId, note }) =>
      itemId === key.itemId &&
      (optionId ?? '') === (key.optionId ?? '') &&
      (note ?? '') === (key.note ?? ''),
  );
}

/** Sets a line's quantity, so that a repeated tap changes nothing. 0 removes it. */
export function setLine<Line extends LineKey & { qty: number }>(
  cart: Line[],
  line: Line,
): Line[] {
  const held = findLine(cart, line);
  const lines = held
    ? cart.map(other => (other === held ? line : other))
    : [...cart, line];
  return lines.filter(({ qty }) => qty > 0);
}

/** The cart that would buy these lines at these prices. */
export function cartFrom(lines: OrderLine[]): CartLine[] {
  return lines.flatMap(({ itemId, optionId, qty, note, unitKobo }) =>
    itemId ? { itemId, optionId, qty, note, unitKoboSeen: unitKobo } : [],
  );
}

export function unitsIn(lines: { qty: number }[]): number {
  return lines.reduce((units, { qty }) => units + qty, 0);
}
