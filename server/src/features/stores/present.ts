import type { Store, Storefront } from '@rumfa/contract';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import type { StoresTable } from '../../db/tables/stores';
import { links } from '../../links';
import { photoUrl } from '../photos';
import { closedNoticeOf } from './closedNotice';

export type StoreRow = Selectable<StoresTable>;

/** All that a public read may select: no bank field is among them. */
export const storefrontColumns = [
  'id',
  'name',
  'handle',
  'category',
  'city',
  'logoPhotoId',
  'assistantEnabled',
  'paused',
  'openingHours',
  'deliveryAreas',
  'pickupAddress',
  'completedOrders',
  'suspendedAt',
  'deletionRequestedAt',
  'createdAt',
] as const;

export function presentStorefront(
  ctx: Context,
  row: Pick<StoreRow, (typeof storefrontColumns)[number]>,
): Storefront {
  return {
    id: row.id,
    name: row.name,
    handle: row.handle,
    url: links.store(ctx, row.handle),
    category: row.category,
    city: row.city,
    logoUrl: row.logoPhotoId && photoUrl(ctx, row.logoPhotoId),
    assistantEnabled: row.assistantEnabled,
    openingHours: row.openingHours,
    deliveryAreas: row.deliveryAreas,
    pickupAddress: row.pickupAddress,
    completedOrders: row.completedOrders,
    createdAt: row.createdAt.toISOString(),
    closedNotice: closedNoticeOf(row, ctx.clock.now()),
    suspended: row.suspendedAt !== null,
  };
}

export function presentStore(ctx: Context, row: StoreRow): Store {
  const pause = row.payoutsPausedUntil;
  return {
    ...presentStorefront(ctx, row),
    sellerId: row.sellerId,
    bankCode: row.bankCode,
    bankName: row.bankName,
    accountNumber: row.accountNumber,
    accountName: row.accountName,
    payoutRecipientCode: row.payoutRecipientCode,
    payoutsPausedUntil:
      pause && pause > ctx.clock.now() ? pause.toISOString() : null,
    feeBasisPoints: ctx.settings.feeBasisPoints,
    metaLinked: row.metaLinked,
    googleProfileStatus: row.googleProfileStatus,
    paused: row.paused,
    deletionRequestedAt: row.deletionRequestedAt?.toISOString() ?? null,
  };
}
