import { sql } from 'kysely';
import type { Tx } from '../../db/transaction';

const ERASED = 'Erased';

async function eraseOrderParts(tx: Tx, storeId: string): Promise<void> {
  const { db } = tx;
  const ofStore = sql<boolean>`order_id in (select id from orders where store_id = ${storeId})`;
  const updates = [
    db
      .updateTable('orderLines')
      .set({
        nameSnapshot: ERASED,
        descriptionSnapshot: '',
        photoIds: [],
        note: null,
      })
      .where(ofStore),
    db.updateTable('orderEvents').set({ note: null }).where(ofStore),
    db
      .updateTable('disputes')
      .set({
        reason: ERASED,
        sellerResponse: null,
        buyerEvidence: [],
        sellerEvidence: [],
      })
      .where(ofStore),
    db
      .updateTable('payments')
      .set({ raw: sql`null`, checkoutUrl: null })
      .where(ofStore),
    db.updateTable('refunds').set({ claimUrl: null }).where(ofStore),
    db
      .updateTable('photos')
      .set({ inUse: false, keepUntil: tx.now })
      .where(ofStore),
  ];
  for (const update of updates) {
    await update.execute();
  }
}

/** Keeps the amounts, dates and states that the ledger is checked against. */
export async function eraseOrders(tx: Tx, storeId: string): Promise<void> {
  await tx.db
    .updateTable('orders')
    .set({
      buyerToken: sql`gen_random_uuid()`,
      buyerName: ERASED,
      buyerPhone: '',
      buyerEmail: null,
      searchText: '',
      viewerKey: null,
      address: null,
      trackingNote: null,
      payLinkId: null,
      idempotencyHash: null,
      requestHash: null,
    })
    .where('storeId', '=', storeId)
    .execute();
  await eraseOrderParts(tx, storeId);
}
