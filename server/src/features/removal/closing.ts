import { HOUR_MS, MINUTE_MS, later } from '@rumfa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { inTransaction, type Tx } from '../../db/transaction';
import { isStillListed } from '../channels';
import { eraseDecisionWords } from '../desk';
import { payOutClosingStore } from '../payouts';
import { eraseStore } from './eraseStore';
import { closeAccount, forgetPayee, lockSeller } from './seller';
import { unfinishedBusiness } from './waiting';

// Lets a checkout that began just before the store closed finish first.
const SETTLING_MS = MINUTE_MS;
// Erasure revokes the tokens that take the store's items off Meta and Google.
const CHANNEL_WAIT_MS = HOUR_MS;

function isClosing(ctx: Context): RawBuilder<boolean> {
  const askedBy = later(ctx.clock.now(), -SETTLING_MS);
  return sql`deletion_requested_at <= ${askedBy} and account_number <> ''`;
}

/** Takes a deletion as far as it can go now, and says if anything was erased. */
async function advanceDeletion(tx: Tx, sellerId: string): Promise<boolean> {
  await lockSeller(tx, sellerId);
  const store = await tx.db
    .selectFrom('stores')
    .select(['id', 'erasedAt'])
    .select(eb =>
      eb('deletionRequestedAt', '>', later(tx.now, -CHANNEL_WAIT_MS)).as(
        'mayWait',
      ),
    )
    .where('sellerId', '=', sellerId)
    .where(isClosing(tx))
    .executeTakeFirst();
  if (!store || (await unfinishedBusiness(tx, store.id)).length > 0) {
    return false;
  }
  const balance = await payOutClosingStore(tx, store.id);
  if (balance === 'under_way') {
    return false;
  }
  if (store.mayWait && (await isStillListed(tx, store.id))) {
    return false;
  }
  if (!store.erasedAt) {
    await eraseStore(tx, store.id);
    await closeAccount(tx, sellerId);
  }
  // On every pass, as staff write more while they pay an erased store.
  await eraseDecisionWords(tx, store.id);
  if (balance === 'paid') {
    await forgetPayee(tx, sellerId);
  }
  return !store.erasedAt || balance === 'paid';
}

export async function advanceDeletions(ctx: Context): Promise<number> {
  const closing = await ctx.db
    .selectFrom('stores')
    .select('sellerId')
    .where(isClosing(ctx))
    .execute();
  let advanced = 0;
  for (const { sellerId } of closing) {
    try {
      advanced += Number(
        await inTransaction(ctx, tx => advanceDeletion(tx, sellerId)),
      );
    } catch (err) {
      ctx.log.error({ err }, 'a deletion will be tried again');
    }
  }
  return advanced;
}
