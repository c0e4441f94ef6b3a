import { DAY_MS, later } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { handleJob, type Job } from '../../db/jobs';
import { inTransaction, type Tx } from '../../db/transaction';
import { removeFiles, type Shelf } from './files';

// Long enough for an edit that names the photo to leave an offline phone.
const GRACE_MS = 90 * DAY_MS;
const PHOTOS_AT_ONCE = 200;

export interface DuePhoto {
  id: string;
  sellerId: string | null;
  orderId: string | null;
}

const fileRemoval: Job<{ shelf: Shelf; id: string }> = {
  name: 'remove_photo_files',
};

export const fileRemovalJob = handleJob(fileRemoval, (ctx, { shelf, id }) =>
  removeFiles(ctx.gateways.files, shelf, id),
);

export function endOfGrace(ctx: Context): Date {
  return later(ctx.clock.now(), GRACE_MS);
}

async function removeOrRenew(
  tx: Tx,
  due: DuePhoto[],
  shownIds: string[],
): Promise<void> {
  const isDue = sql<boolean>`id = any(${due.map(({ id }) => id)})`;
  const isShown = sql<boolean>`id = any(${shownIds})`;
  const removed = await tx.db
    .deleteFrom('photos')
    .where(sql<boolean>`${isDue} and not (in_use or ${isShown})`)
    .returning(['id', 'orderId'])
    .execute();
  for (const { id, orderId } of removed) {
    tx.enqueue(fileRemoval, { shelf: orderId ? 'evidence' : 'photos', id });
  }
  await tx.db
    .updateTable('photos')
    .set({ inUse: isShown, keepUntil: endOfGrace(tx) })
    .where(isDue)
    .execute();
}

/** Removes a batch of photos that nothing has shown for a whole grace period. */
export function clearUnusedPhotos(
  ctx: Context,
  findShown: (tx: Tx, photos: DuePhoto[]) => Promise<string[]>,
): Promise<number> {
  return inTransaction(ctx, async tx => {
    const due = await tx.db
      .selectFrom('photos')
      .select(['id', 'sellerId', 'orderId'])
      .where('keepUntil', '<=', tx.now)
      .orderBy('keepUntil')
      .limit(PHOTOS_AT_ONCE)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    if (due.length > 0) {
      await removeOrRenew(tx, due, await findShown(tx, due));
    }
    return due.length;
  });
}
