import type { Tx } from '../../db/transaction';
import { links } from '../../links';
import { sendSellerNotice } from '../notices';
import { announceChange } from '../stores';

type Standing = 'suspended' | 'reinstated';

const newsOf = (
  tx: Tx,
): Record<Standing, { subject: string; text: string }> => ({
  suspended: {
    subject: 'Your Rumfa store is suspended',
    text: `Rumfa has suspended your store and paused payouts. You can still finish paid orders. To appeal: ${links.help(
      tx,
    )}`,
  },
  reinstated: {
    subject: 'Your Rumfa store is reinstated',
    text: 'Rumfa has reinstated your store. It can take orders again, and payouts that were on hold will now be sent.',
  },
});

export async function setStanding(
  tx: Tx,
  storeId: string,
  standing: Standing,
): Promise<void> {
  const store = await tx.db
    .updateTable('stores')
    .set({ suspendedAt: standing === 'suspended' ? tx.now : null })
    .where('id', '=', storeId)
    .returningAll()
    .executeTakeFirstOrThrow();
  announceChange(tx, store);
  const { subject, text } = newsOf(tx)[standing];
  await sendSellerNotice(tx, storeId, { subject, text, smsText: text });
}
