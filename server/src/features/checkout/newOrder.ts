import { randomInt, randomUUID } from 'node:crypto';
import {
  DAY_MS,
  later,
  orderSearchText,
  shareOf,
  type BuyerDetails,
} from '@rumfa/contract';
import { sql } from 'kysely';
import type { LineSnapshot } from '../../db/tables/orders';
import type { Tx } from '../../db/transaction';
import type { Write } from '../../db/writes';
import { hideOrderLinks } from '../../links';
import { newToken } from '../../secrets';
import type { OrderRow } from '../timeline';
import type { Basket, PricedBasket } from './pricing';
import type { Fingerprint } from './repeats';

// No vowels, which could spell a word, and nothing mistaken for 0 or 1.
const REF_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXYZ';

const UNPAID = {
  status: 'awaiting_payment',
  escrow: 'none',
  flagged: false,
  unconfirmed: false,
  frozen: false,
  unfunded: false,
  reminded: false,
  trackingNote: null,
  paidAt: null,
  shipBy: null,
  shippedAt: null,
  autoReleaseAt: null,
  confirmedAt: null,
} as const;

export type OrderRequest = BuyerDetails & Partial<Fingerprint>;

function newRef(): string {
  return 'R###-#####'.replace(/#/g, () =>
    REF_ALPHABET.charAt(randomInt(REF_ALPHABET.length)),
  );
}

export function newOrder(
  tx: Tx,
  { store, offer }: Basket,
  priced: PricedBasket,
  request: OrderRequest,
): { order: OrderRow; records: [Write, Write] } {
  const ref = newRef();
  const expiresAt = later(tx.now, DAY_MS);
  const row = {
    id: randomUUID(),
    storeId: store.id,
    ref,
    buyerToken: newToken(),
    buyerName: request.buyerName,
    buyerPhone: request.buyerPhone,
    buyerEmail: request.buyerEmail ?? null,
    searchText: orderSearchText({ ...request, ref }),
    viewerKey: request.viewerKey ?? null,
    address: request.address ? hideOrderLinks(request.address) : null,
    totalKobo: priced.totalKobo,
    feeKobo: shareOf(priced.totalKobo, tx.settings.feeBasisPoints),
    protected: priced.protected,
    method: request.method,
    fulfilment: priced.fulfilment,
    daysToShip: priced.daysToShip,
    payLinkId: offer.payLinkId,
    idempotencyHash: request.idempotencyHash ?? null,
    requestHash: request.requestHash ?? null,
    bookedFor: request.bookedFor ? new Date(request.bookedFor) : null,
    checkAt: expiresAt,
    expiresAt,
    createdAt: tx.now,
    updatedAt: tx.now,
  };
  return {
    order: { ...UNPAID, ...row, storeName: store.name },
    records: [
      tx.db.insertInto('orders').values(row),
      linesOf(row.id, priced.lines),
    ],
  };
}

function linesOf(orderId: string, lines: LineSnapshot[]): Write {
  return sql`
    insert into order_lines (
      order_id, kind, item_id, option_id, name_snapshot, description_snapshot,
      photo_ids, unit_kobo, qty, note, position
    )
    select ${orderId}, lines.* from rows from (
      json_to_recordset(${JSON.stringify(lines)}) as (
        kind text, "itemId" uuid, "optionId" uuid, "nameSnapshot" text,
        "descriptionSnapshot" text, "photoIds" uuid[], "unitKobo" bigint,
        qty integer, note text
      )
    ) with ordinality lines`;
}
