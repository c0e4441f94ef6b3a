import type { Tx } from '../../db/transaction';
import { sendSellerNotice } from '../notices';
import { announceChange } from '../stores';

const news = {
  suspended: {
    subject: 'Your Rumfa store is suspended',
    text: 'Rumfa has suspended your store. It takes no new orders and payouts are on hold. You can still finish orders that are paid.',
  },
  reinstated: {
    subject: 'Your Rumfa store is reinstated',
    text: 'Rumfa has reinstated your store. It can take orders again, and payouts that were on hold will now be sent.',
  },
};

export async function setStanding(
  tx: Tx,
  storeId: string,
  standing: keyof typeof news,
): Promise<void> {
  const store = await tx.db
    .updateTable('stores')
    .set({ suspendedAt: standing === 'suspended' ? tx.now : null })
    .where('id', '=', storeId)
    .returningAll()
    .executeTakeFirstOrThrow();
  announceChange(tx, store);
  const { subject, text } = news[standing];
  await sendSellerNotice(tx, storeId, { subject, text, smsText: text });
}
