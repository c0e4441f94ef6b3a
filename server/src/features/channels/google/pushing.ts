import type { Context } from '../../../context';
import type {
  ChannelSync,
  GoogleAccount,
  GoogleListing,
  GoogleService,
} from '../../../gateways/channels';
import { links } from '../../../links';
import { listedIds, noteListed, noteRemoved } from '../listings';
import { duringTurn, type Turn } from '../turn';

/** Of two services with one name, Google gets the cheaper. */
export function servicesOf(
  ctx: Context,
  storeId: string,
): Promise<GoogleService[]> {
  return ctx.db
    .selectFrom('items')
    .select(['name as id', 'description', 'priceKobo'])
    .distinctOn('name')
    .where('storeId', '=', storeId)
    .where('type', '=', 'service')
    .where(eb => eb.ref('active'))
    .where('deletedAt', 'is', null)
    .orderBy('name')
    .orderBy('priceKobo')
    .execute();
}

export async function pushServices(
  turn: Turn,
  sync: ChannelSync<GoogleService, void>,
  services: GoogleService[],
): Promise<void> {
  const names = new Set(services.map(service => service.id));
  const gone = (await listedIds(turn.ctx, turn)).filter(id => !names.has(id));
  if (names.size + gone.length > 0) {
    await duringTurn(turn, tx => noteListed(tx, turn, [...names]));
    await sync.push(...gone.map(removeId => ({ removeId })), ...services);
    await duringTurn(turn, tx => noteRemoved(tx, turn, gone));
  }
}

/** A website of the seller's own is left as it is. */
export async function pushWebsite(
  ctx: Context,
  account: GoogleAccount,
  { id, website }: GoogleListing,
  storeUrl: string,
): Promise<void> {
  const isOurs = website?.startsWith(links.store(ctx, '')) ?? true;
  if (isOurs && website !== storeUrl) {
    await account.setWebsite(id, storeUrl);
  }
}
