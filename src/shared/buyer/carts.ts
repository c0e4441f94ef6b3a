import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  findLine,
  orderLineSchema,
  setLine,
  type CartLine,
  type OrderLine,
  type Quote,
} from '@rumfa/contract';
import { z } from 'zod';
import type { RootState } from '../redux/types';
import { shopApi, type CartName } from '../services/shopService';

const keptCartSchema = z.object({
  lines: z.array(orderLineSchema),
  /** What the store changed since the buyer chose, until they have read it. */
  changes: z.array(z.string()),
});
export type KeptCart = z.infer<typeof keptCartSchema>;

export const cartsSchema = z.record(z.string(), keptCartSchema);
type Carts = z.infer<typeof cartsSchema>;

const EMPTY: KeptCart = { lines: [], changes: [] };

function keyOf({ handle, buyNow }: CartName): string {
  return `${handle}/${buyNow ? 'now' : 'cart'}`;
}

/** The buyer may have gone on tapping, so only lines that are still as they were asked about follow the quote. */
function follow(cart: KeptCart, asked: CartLine[], quote: Quote): void {
  let changed = false;
  for (const line of [...cart.lines]) {
    if (findLine(asked, line)?.unitKoboSeen === line.unitKobo) {
      const quoted = findLine(quote.lines, line);
      changed ||= quoted?.unitKobo !== line.unitKobo;
      if (quoted) {
        const { kind, nameSnapshot, photoUrl, unitKobo } = quoted;
        Object.assign(line, { kind, nameSnapshot, photoUrl, unitKobo });
      } else {
        cart.lines.splice(cart.lines.indexOf(line), 1);
      }
    }
  }
  if (changed) {
    const earlier = cart.changes.filter(told => !quote.changes.includes(told));
    cart.changes = [...earlier, ...new Set(quote.changes)];
  }
}

export const cartsSlice = createSlice({
  name: 'carts',
  initialState: {} as Carts,
  reducers: {
    cartsRestored: (_carts, { payload }: PayloadAction<Carts>) => payload,
    lineSet(carts, { payload }: PayloadAction<CartName & { line: OrderLine }>) {
      const cart = carts[keyOf(payload)] ?? EMPTY;
      const lines = setLine(cart.lines, payload.line);
      if (lines.length > 0) {
        carts[keyOf(payload)] = { ...cart, lines };
      } else {
        delete carts[keyOf(payload)];
      }
    },
    buyNowChosen(
      carts,
      {
        payload: { handle, lines },
      }: PayloadAction<{ handle: string; lines: OrderLine[] }>,
    ) {
      carts[keyOf({ handle, buyNow: true })] = {
        lines: lines.filter(line => line.itemId),
        changes: [],
      };
    },
    changesRead(carts, { payload }: PayloadAction<CartName>) {
      carts[keyOf(payload)]?.changes.splice(0);
    },
    linesOrdered(
      carts,
      { payload }: PayloadAction<CartName & { lines: CartLine[] }>,
    ) {
      const lines = carts[keyOf(payload)]?.lines.filter(
        line => !findLine(payload.lines, line),
      );
      if (lines?.length) {
        carts[keyOf(payload)] = { lines, changes: [] };
      } else {
        delete carts[keyOf(payload)];
      }
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      shopApi.endpoints.quote.matchFulfilled,
      (carts, { meta, payload }) => {
        const asked = meta.arg.originalArgs;
        const cart = carts[keyOf(asked)];
        if (cart) {
          follow(cart, asked.lines, payload);
        }
      },
    ),
});

export const {
  buyNowChosen,
  cartsRestored,
  changesRead,
  lineSet,
  linesOrdered,
} = cartsSlice.actions;

export function selectCart(state: RootState, name: CartName): KeptCart {
  return state.buyer.carts[keyOf(name)] ?? EMPTY;
}
