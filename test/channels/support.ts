import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterEach } from 'vitest';
import { startTestServer } from '../support/testServer';
import { photoBytes } from './samples';

export async function startChannelServer(
  options?: Parameters<typeof startTestServer>[0],
) {
  const server = await startTestServer(options);
  const { meta, google } = server.standIns.channels;

  afterEach(async () => {
    meta.reset();
    google.reset();
    // Otherwise an earlier test's store would meet a later test's faults.
    await server.ctx.db.deleteFrom('channelLinks').execute();
  });

  /** Long enough for one batch to be sent and confirmed, and no retry. */
  async function sync() {
    for (const seconds of [15, 2, 2]) {
      await server.advance(seconds);
    }
  }

  function copyItem(item: { id: string }, copies: number) {
    const columns = sql`store_id, name, type, price_kobo, stock, description,
      photo_ids, created_at, updated_at`;
    return sql`
      insert into items (id, ${columns}) select gen_random_uuid(), ${columns}
      from items, generate_series(1, ${copies}::int) where id = ${item.id}
    `.execute(server.ctx.db);
  }

  async function newSeller(storeFields = {}) {
    const account = randomUUID();
    const seller = await server.newSeller({
      name: `${account.slice(0, 6)} Stall`,
      ...storeFields,
    });
    const { url: photo } = await seller.post(
      '/api/photos',
      await photoBytes(),
      {
        'content-type': 'image/png',
      },
    );

    /** Answers the consent page, and gives the address that it returns to. */
    async function consent(channel: string, choice = 'allow') {
      const { consentUrl } = await seller.post(
        `/api/channels/${channel}/consent`,
      );
      const answer = `${consentUrl}&account=${account}&choice=${choice}`;
      return (await server.anyone.send('GET', answer)).headers.get('location')!;
    }

    async function ticketAt(returnUrl: string) {
      return /ticket=([\w-]+)/.exec(await server.anyone.get(returnUrl))![1];
    }

    async function link(channel: string, choice?: string) {
      const ticket = await ticketAt(await consent(channel, choice));
      return seller.post('/api/channels/links', { ticket });
    }

    const channels = () => seller.get('/api/channels');

    /** Takes a Google step, lets the work run, and gives the profile's state. */
    async function googleStep(path: string, body?: object) {
      await seller.post(`/api/channels/google/${path}`, body);
      await server.advance();
      return (await channels()).google;
    }

    return {
      ...seller,
      account,
      photo,
      consent,
      ticketAt,
      link,
      channels,
      googleStep,
      addProduct: (fields = {}) =>
        seller.addItem({ photos: [photo], ...fields }),
      reread: (item: { id: string }) => seller.get(`/api/items/${item.id}`),
      edit: (item: { id: string }, changes: object) =>
        seller.patch(`/api/items/${item.id}`, changes),
      atMeta: () =>
        meta
          .catalogsOf(account)
          .flatMap(({ products }) => [...products.values()]),
      atGoogle: () =>
        google.state.locations.filter(one => one.account === account),
    };
  }

  async function syncedProduct(fields = {}) {
    const seller = await newSeller();
    const item = await seller.addProduct(fields);
    await seller.link('meta');
    await sync();
    return { seller, item };
  }

  return { ...server, meta, google, sync, copyItem, newSeller, syncedProduct };
}

/** Gives a function that counts the calls made from now on. */
export function callCounter(
  { faults }: { faults: { countOf(call: string): number } },
  call: string,
) {
  const before = faults.countOf(call);
  return () => faults.countOf(call) - before;
}
