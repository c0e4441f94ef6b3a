import {
  googleSteps,
  type Channel,
  type Channels,
  type GoogleChannel,
  type LinkState,
  type MetaChannel,
} from '@rumfa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { findProfile, type Profile } from './google/profiles';
import { getListedStore } from './listedStore';

interface Link {
  link: LinkState;
  working: boolean;
  failure: string | null;
  expiresAt: Date | null;
}

type ItemCounts = MetaChannel['items'] & Omit<Channels['feed'], 'url'>;

function countItems(ctx: Context, storeId: string): Promise<ItemCounts> {
  const count = (which: string): RawBuilder<number> =>
    sql`count(*) filter (where ${sql.raw(which)})`;
  const onSale = `active and type = 'product'`;
  return (
    ctx.db
      .selectFrom('items')
      .select([
        count(`sync_state = 'waiting'`).as('waiting'),
        count(`sync_state = 'failed'`).as('failed'),
        count(`sync_state = 'synced'`).as('synced'),
        count(`sync_state = 'skipped'`).as('skipped'),
        count(`${onSale} and deleted_at is null and photo_ids <> '{}'`).as(
          'products',
        ),
        count(`${onSale} and deleted_at is null and photo_ids = '{}'`).as(
          'withoutPhoto',
        ),
      ])
      .where('storeId', '=', storeId)
      // A deleted item counts until Meta has taken it down.
      .where(
        sql<boolean>`(deleted_at is null or sync_state in ('waiting', 'failed'))`,
      )
      .executeTakeFirstOrThrow()
  );
}

async function readLinks(
  ctx: Context,
  storeId: string,
): Promise<Record<Channel, Link>> {
  const rows = await ctx.db
    .selectFrom('channelLinks')
    .select(['channel', 'state as link', 'failure', 'expiresAt'])
    .select(
      sql<boolean>`(due_at <= ${ctx.clock.now()} and failure is null) is true`.as(
        'working',
      ),
    )
    .where('storeId', '=', storeId)
    .execute();
  function linkOf(channel: Channel): Link {
    const row = rows.find(known => known.channel === channel);
    const link = ctx.gateways.channels[channel]
      ? row?.link ?? 'unlinked'
      : 'not_configured';
    return row && link === 'linked'
      ? row
      : { link, working: false, failure: null, expiresAt: null };
  }
  return { meta: linkOf('meta'), google: linkOf('google') };
}

function presentGoogle(
  { link, working, failure }: Link,
  saved?: Profile,
): GoogleChannel {
  const profile = link === 'linked' ? saved : undefined;
  const step = profile?.step ?? 'give_details';
  return {
    link,
    working,
    failure,
    step,
    status: googleSteps[step],
    details: profile?.details ?? null,
    problem: profile?.problem ?? null,
    matches: profile?.matches ?? [],
    methods: profile?.methods ?? [],
    codeSentBy: profile?.codeSentBy ?? null,
    mapsUrl: profile?.mapsUrl ?? null,
    services: profile?.services ?? null,
  };
}

export async function getChannels(
  ctx: Context,
  storeId: string,
): Promise<Channels> {
  const { meta, google } = await readLinks(ctx, storeId);
  const store = await getListedStore(ctx, storeId);
  const found = await ctx.db
    .selectFrom('metaCatalogs')
    .select(['catalog', 'storeMark'])
    .where('storeId', '=', storeId)
    .executeTakeFirst();
  const { products, withoutPhoto, ...items } = await countItems(ctx, storeId);
  return {
    meta: {
      link: meta.link,
      working: meta.working,
      failure: meta.failure,
      expiresAt: meta.expiresAt?.toISOString() ?? null,
      needsBusiness: found?.catalog === null,
      // Named only once its items are queued, so it never looks done too soon.
      catalogName: (found?.storeMark && found.catalog?.name) ?? null,
      items,
    },
    google: presentGoogle(google, await findProfile(ctx, storeId)),
    feed: {
      url: `${store.url}/feed.csv`,
      products: store.withdrawn ? 0 : products,
      withoutPhoto,
    },
  };
}
