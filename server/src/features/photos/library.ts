import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { countUse } from '../../http/rateLimits';
import { invalid, unavailable } from '../../http/refusal';
import { evidenceUrl, photoIdIn, photoUrl } from './addresses';
import { endOfGrace } from './clearing';
import { webpKey } from './files';
import { sizesOf } from './images';

/** A seller's photos are public; an order's are private evidence. */
type PhotoOwner = { sellerId: string } | { orderId: string };

/** Checks, rate-limits and stores an upload. Call it outside a transaction. */
export async function savePhoto(
  ctx: Context,
  bytes: Buffer,
  owner: PhotoOwner,
): Promise<{ id: string; url: string }> {
  const isPublic = 'sellerId' in owner;
  await (isPublic
    ? countUse(ctx, 'photosPerSeller', owner.sellerId)
    : countUse(ctx, 'photosPerOrder', owner.orderId));
  const sizes = await sizesOf(bytes);
  const id = randomUUID();
  // The row comes first, so that the files of a failed save are cleared too.
  await ctx.db
    .insertInto('photos')
    .values({ id, ...owner, keepUntil: endOfGrace(ctx) })
    .execute();
  const shelf = isPublic ? 'photos' : 'evidence';
  await Promise.all(
    sizes.map(([size, webp]) =>
      ctx.gateways.files.put(webpKey(shelf, id, size), webp),
    ),
  ).catch(err => {
    ctx.log.error({ err }, 'a photo could not be stored');
    throw unavailable('We could not save that photo. Try again');
  });
  return { id, url: isPublic ? photoUrl(ctx, id) : evidenceUrl(ctx, id) };
}

/** The ids behind photo addresses, in order. Refuses any not the owner's. */
export async function photoIdsOf(
  ctx: Context,
  urls: string[],
  owner: PhotoOwner,
  field: string,
): Promise<string[]> {
  if (urls.length === 0) {
    return [];
  }
  const ids = urls.flatMap(url => photoIdIn(url) ?? []);
  // Renewing them keeps the clean-up away until the caller has saved.
  const owned = await ctx.db
    .updateTable('photos')
    .set({ inUse: true, keepUntil: endOfGrace(ctx) })
    .where('id', '=', sql<string>`any(${ids})`)
    .where(eb => eb.and(owner))
    .returning('id')
    .execute();
  if (ids.length < urls.length || owned.length < new Set(ids).size) {
    throw invalid('That photo was not uploaded here. Add it again', field);
  }
  return ids;
}
