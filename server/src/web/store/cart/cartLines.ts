import { deflateRawSync, inflateRawSync } from 'node:zlib';
import {
  CART_FULL,
  MAX_CART_LINES,
  MAX_LINE_QTY,
  cartLineSchema,
  cartSchema,
  findLine,
  setLine,
  type CartLine,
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

export function withLine(cart: CartLine[], line: CartLine): CartLine[] {
  const held = findLine(cart, line);
  const lines = setLine(cart, line);
  if (
    !held &&
    (lines.length > MAX_CART_LINES ||
      packLines(lines).length > MAX_PACKED_LENGTH)
  ) {
    throw invalid(CART_FULL);
  }
  return lines;
}
