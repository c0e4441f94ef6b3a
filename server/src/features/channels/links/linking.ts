import { channelNames, later, type Channel } from '@rumfa/contract';
import type { Updateable } from 'kysely';
import type { ChannelLinksTable } from '../../../db/tables/channels';
import type { Tx } from '../../../db/transaction';
import type { Grant } from '../../../gateways/channels';
import { alertSeller } from '../../notices';
import { channelWork } from '../channelWork';
import { seal } from './sealing';
import { changeLinked } from './waking';

type Schedule = Required<
  Omit<
    Updateable<ChannelLinksTable>,
    'storeId' | 'channel' | 'state' | 'sealedToken' | 'expiresAt' | 'woken'
  >
>;

/** Taking the lease away stops a turn that is running from saving anything. */
function startOver({ now }: Tx): Schedule {
  return {
    dueAt: now,
    pausedUntil: now,
    leaseId: null,
    leasedUntil: now,
    attempts: 0,
    failure: null,
  };
}

export async function recordGrant(
  tx: Tx,
  storeId: string,
  channel: Channel,
  { token, lifeSeconds }: Grant,
): Promise<void> {
  const link = {
    ...startOver(tx),
    state: 'linked' as const,
    sealedToken: seal(tx, storeId, token),
    expiresAt: lifeSeconds ? later(tx.now, lifeSeconds * 1000) : null,
  };
  await tx.db
    .insertInto('channelLinks')
    .values({ storeId, channel, ...link })
    .onConflict(known =>
      known.columns(['storeId', 'channel']).doUpdateSet(link),
    )
    .execute();
  await channelWork[channel].start(tx, storeId);
}

/** Saying no on the consent page leaves a link that still works alone. */
export async function recordRefusal(
  tx: Tx,
  storeId: string,
  channel: Channel,
): Promise<void> {
  await tx.db
    .insertInto('channelLinks')
    .values({
      storeId,
      channel,
      ...startOver(tx),
      state: 'refused',
      dueAt: null,
    })
    .onConflict(known =>
      known
        .columns(['storeId', 'channel'])
        .doUpdateSet({ state: 'refused' })
        .where('channelLinks.sealedToken', 'is', null),
    )
    .execute();
}

export async function recordLapse(
  tx: Tx,
  storeId: string,
  channel: Channel,
  state: 'expired' | 'revoked',
): Promise<void> {
  await tx.db
    .updateTable('channelLinks')
    .set({ ...startOver(tx), state, sealedToken: null, dueAt: null })
    .where('storeId', '=', storeId)
    .where('channel', '=', channel)
    .execute();
  await channelWork[channel].stop(tx, storeId);
  await alertSeller(tx, {
    storeId,
    kind: 'account',
    title: `Link ${channelNames[channel]} again`,
    body: `Your changes no longer reach ${channelNames[channel]}. Open Share and link it again.`,
  });
}

/** Makes no outside call: the channel's sweep revokes the token afterwards. */
export async function unlink(
  tx: Tx,
  storeId: string,
  channel: Channel,
): Promise<void> {
  await changeLinked(
    tx,
    { storeId, channel },
    { ...startOver(tx), state: 'unlinked' },
  );
  await tx.db
    .deleteFrom('channelLinks')
    .where(eb => eb.and({ storeId, channel }))
    .where('sealedToken', 'is', null)
    .execute();
  await channelWork[channel].stop(tx, storeId);
  if (channel === 'google') {
    await tx.db
      .deleteFrom('googleProfiles')
      .where('storeId', '=', storeId)
      .execute();
  }
}

/** Unlinks both channels and forgets all that was kept about them. */
export async function eraseChannels(tx: Tx, storeId: string): Promise<void> {
  // A turn locks its link before the store, so both links are locked first.
  await tx.db
    .selectFrom('channelLinks')
    .select('channel')
    .where('storeId', '=', storeId)
    .forUpdate()
    .execute();
  await unlink(tx, storeId, 'meta');
  await unlink(tx, storeId, 'google');
  for (const table of ['channelConsents', 'channelListings'] as const) {
    await tx.db.deleteFrom(table).where('storeId', '=', storeId).execute();
  }
}
