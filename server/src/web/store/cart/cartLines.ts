import { deflateRawSync, inflateRawSync } from 'node:zlib';
import {
  MAX_CART_LINES,
  MAX_LINE_QTY,
  cartLineSchema,
  cartSchema,
  type CartLine,
  type OrderLine,
} from '@rumfa/contract';
import { z } from 'zod';
import { invalid } from '../../../http/refusal';

// A browser silently drops a cookie of over 4,096 bytes.
const MAX_PACKED_LENGTH = 3900;
const MAX_UNPACKED_BYTES = 64 * 1024;

/** What a tap on add, plus, minus or remove sends. */
export const cartStepSchema = cartLineSchema.extend({
  qty: z.coerce.number().int().min(0).max(MAX_LINE_QTY),
  unitKoboSeen: z.coerce.number().int(),
});

type LineKey = Pick<CartLine, 'itemId' | 'optionId' | 'note'>;

/** Lines as short text that fits a cookie, an address or a hidden field. */
export function packLines(lines: CartLine[]): string {
  const packed = deflateRawSync(JSON.stringify(lines)).toString('base64url');
  return lines.length > 0 ? packed : '';
}

/** Text that is not a packed cart is an empty one. */
export function unpackLines(packed: string | undefined): CartLine[] {
  if (!packed) {
    return [];
  }
  try {
    const json = inflateRawSync(Buffer.from(packed, 'base64url'), {
      maxOutputLength: MAX_UNPACKED_BYTES,
    });
    return cartSchema.shape.lines.parse(JSON.parse(json.toString()));
  } catch {
    return [];
  }
}

export function findLine(cart: CartLine[], key: LineKey): CartLine | undefined {
  return cart.find(
    ({ itemId, optionId, note }) =>
      itemId === key.itemId &&
      (optionId ?? '') === (key.optionId ?? '') &&
      (note ?? '') === (key.note ?? ''),
  );
}

/** Sets a line's quantity, so that a repeated tap changes nothing. 0 removes it. */
export function withLine(cart: CartLine[], line: CartLine): CartLine[] {
  const held = findLine(cart, line);
  const lines = (
    held ? cart.with(cart.indexOf(held), line) : [...cart, line]
  ).filter(({ qty }) => qty > 0);
  if (
    !held &&
    (lines.length > MAX_CART_LINES ||
      packLines(lines).length > MAX_PACKED_LENGTH)
  ) {
    throw invalid('Your cart is full. Check out, then order the rest');
  }
  return lines;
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
