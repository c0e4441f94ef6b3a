import type { Deletion } from '@rumfa/contract';
import type { Context } from '../../context';
import { inTransaction, type Tx } from '../../db/transaction';
import type { SignedInSeller } from '../../http/caller';
import { sendSellerNotice } from '../notices';
import { announceChange, getStore } from '../stores';
import { closeAccount, forgetPayee, lockSeller } from './seller';
import { unfinishedBusiness, unpaidBalance } from './waiting';

const CONFIRMATION =
  'Your Rumfa store is closed. Your account will be deleted once its orders and payouts end. Until then you can undo this in Settings.';

export async function getDeletion(
  ctx: Context,
  storeId: string | null,
): Promise<Deletion> {
  if (!storeId) {
    return { requestedAt: null, waitingFor: [] };
  }
  return {
    requestedAt: (await getStore(ctx, storeId)).deletionRequestedAt,
    waitingFor: [
      ...(await unfinishedBusiness(ctx, storeId)),
      ...(await unpaidBalance(ctx, storeId)),
    ],
  };
}

/** False when the store was already in that state. */
async function setClosing(
  tx: Tx,
  sellerId: string,
  closing: boolean,
): Promise<boolean> {
  await lockSeller(tx, sellerId);
  const store = await tx.db
    .updateTable('stores')
    .set({ deletionRequestedAt: closing ? tx.now : null })
    .where('sellerId', '=', sellerId)
    .where('deletionRequestedAt', closing ? 'is' : 'is not', null)
    .where('erasedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (store) {
    announceChange(tx, store);
  }
  return store !== undefined;
}

/** An account with no store has nothing to wait for, and goes at once. */
export function requestDeletion(
  ctx: Context,
  { id, storeId }: SignedInSeller,
): Promise<Deletion> {
  return inTransaction(ctx, async tx => {
    if (!storeId) {
      await closeAccount(tx, id);
      await forgetPayee(tx, id);
      return { requestedAt: tx.now.toISOString(), waitingFor: [] };
    }
    if (await setClosing(tx, id, true)) {
      await sendSellerNotice(tx, storeId, {
        subject: 'Your Rumfa account will be deleted',
        text: CONFIRMATION,
        smsText: CONFIRMATION,
      });
    }
    return getDeletion(tx, storeId);
  });
}

export async function cancelDeletion(
  ctx: Context,
  { id, storeId }: SignedInSeller,
): Promise<Deletion> {
  await inTransaction(ctx, tx => setClosing(tx, id, false));
  return getDeletion(ctx, storeId);
}
