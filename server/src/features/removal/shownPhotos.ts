import { sql } from 'kysely';
import type { Tx } from '../../db/transaction';
import type { DuePhoto } from '../photos';

/** Which of these a store, item, order, pay link or dispute still shows. */
export async function findShownPhotos(
  tx: Tx,
  photos: DuePhoto[],
): Promise<string[]> {
  const ids = photos.map(photo => photo.id);
  const sellerIds = photos.flatMap(photo => photo.sellerId ?? []);
  const orderIds = photos.flatMap(photo => photo.orderId ?? []);
  const { rows } = await sql<{ id: string }>`
    with owners as (
      select id as store_id, logo_photo_id from stores
      where seller_id = any(${sellerIds})
    )
    select logo_photo_id as id from owners where logo_photo_id is not null
    union
    select unnest(photo_ids) from owners join items using (store_id)
    where deleted_at is null and photo_ids && ${ids}
    union
    select unnest(photo_ids) from owners join orders using (store_id)
    join order_lines on order_lines.order_id = orders.id
    where photo_ids && ${ids}
    union
    select (jsonb_path_query(lines, '$[*].photoIds[*]') #>> '{}')::uuid
    from owners join pay_links using (store_id)
    union
    select unnest(buyer_evidence || seller_evidence) from disputes
    where order_id = any(${orderIds})`.execute(tx.db);
  return rows.map(row => row.id);
}
