import type { Item, ShopItem } from '@rumfa/contract';
import type { Context } from '../../context';
import { photoUrl } from '../photos';
import type { ItemRecord } from './records';

export type ShopRow = Omit<ShopItem, 'photos'> & { photoIds: string[] };

export function presentShopItem(ctx: Context, row: ShopRow): ShopItem {
  return {
    id: row.id,
    name: row.name,
    type: row.type,
    priceKobo: row.priceKobo,
    stock: row.stock,
    description: row.description,
    photos: row.photoIds.map(id => photoUrl(ctx, id)),
    protectDefault: row.protectDefault,
    optionLabel: row.optionLabel,
    options: row.options,
    daysToMake: row.daysToMake,
  };
}

export function presentItem(ctx: Context, item: ItemRecord): Item {
  return {
    ...presentShopItem(ctx, item),
    storeId: item.storeId,
    active: item.active,
    metaSyncedAt: item.metaSyncedAt?.toISOString() ?? null,
    syncState: item.syncState,
    syncNote: item.syncNote,
    createdAt: item.createdAt.toISOString(),
    updatedAt: item.updatedAt.toISOString(),
  };
}
