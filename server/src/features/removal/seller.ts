import type { Tx } from '../../db/transaction';
import { endSessionsOf } from '../accounts';

/** Asking, undoing and erasing take turns on this lock. */
export async function lockSeller(tx: Tx, sellerId: string): Promise<void> {
  await tx.db
    .selectFrom('sellers')
    .select('id')
    .where('id', '=', sellerId)
    .forNoKeyUpdate()
    .execute();
}

/** Afterwards the same phone or e-mail address starts a new, empty account. */
export async function closeAccount(tx: Tx, sellerId: string): Promise<void> {
  await tx.db
    .updateTable('sellers')
    .set({ authId: `erased:${sellerId}` })
    .where('id', '=', sellerId)
    .execute();
  await endSessionsOf(tx, sellerId);
  await tx.db
    .updateTable('photos')
    .set({ inUse: false, keepUntil: tx.now })
    .where('sellerId', '=', sellerId)
    .execute();
}

/** Goes last, as staff need these to pay what the processor could not. */
export async function forgetPayee(tx: Tx, sellerId: string): Promise<void> {
  await tx.db
    .updateTable('sellers')
    .set({ phone: null, email: null })
    .where('id', '=', sellerId)
    .execute();
  await tx.db
    .updateTable('stores')
    .set({
      bankCode: '',
      bankName: '',
      accountNumber: '',
      accountName: '',
      payoutRecipientCode: null,
    })
    .where('sellerId', '=', sellerId)
    .execute();
  await tx.db
    .updateTable('payouts')
    .from('stores')
    .set({ destination: 'bank account' })
    .whereRef('payouts.storeId', '=', 'stores.id')
    .where('stores.sellerId', '=', sellerId)
    .where('destination', 'is not', null)
    .execute();
  await tx.db
    .deleteFrom('alerts')
    .using('stores')
    .whereRef('alerts.storeId', '=', 'stores.id')
    .where('stores.sellerId', '=', sellerId)
    .execute();
}
