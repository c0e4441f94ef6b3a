import { describe, expect, test } from 'vitest';
import { inTransaction } from '../../server/src/db/transaction';
import { eraseChannels } from '../../server/src/features/channels';
import { DAYS, MINUTES } from '../support/market';
import { shopDetails } from './samples';
import { startChannelServer } from './support';

const server = await startChannelServer();
const { meta, google, ctx, anyone, advance, sync, newSeller } = server;

const tokensOf = (channel: string, account: string) =>
  [...(channel === 'meta' ? meta.state.tokens : google.state.refreshTokens)]
    .filter(([, grant]) => grant.account === account)
    .map(([token]) => token);

describe.each(['meta', 'google'] as const)('linking %s', channel => {
  const standIn = server[channel];

  test('returns to the app, and keeps the token only in sealed form', async () => {
    const seller = await newSeller();
    expect((await seller.channels())[channel].link).toBe('unlinked');
    const page = await anyone.get(await seller.consent(channel));
    const [, ticket] = /href="rumfa:\/\/channels\?ticket=([\w-]+)"/.exec(page)!;

    const linked = await seller.post('/api/channels/links', { ticket });

    expect(linked[channel].link).toBe('linked');
    const rows = await ctx.db.selectFrom('channelLinks').selectAll().execute();
    const token = tokensOf(channel, seller.account).at(-1)!;
    expect(JSON.stringify([rows, linked])).not.toContain(token);
    expect(Buffer.from(rows[0].sealedToken!, 'base64url').includes(token)).toBe(
      false,
    );
  });

  test('takes a state and a ticket once each, and for half an hour', async () => {
    const seller = await newSeller();
    const returnUrl = await seller.consent(channel);
    const ticket = await seller.ticketAt(returnUrl);
    await seller.post('/api/channels/links', { ticket });

    expect((await anyone.send('GET', returnUrl)).status).toBe(410);
    const again = await seller.send('POST', '/api/channels/links', { ticket });
    expect(again.body.error.code).toBe('consent_expired');

    const late = await seller.consent(channel);
    await advance(31 * MINUTES);
    expect((await anyone.send('GET', late)).status).toBe(410);
  });

  test('links nobody when another seller finishes the consent', async () => {
    const [starter, other] = [await newSeller(), await newSeller()];
    const ticket = await starter.ticketAt(await starter.consent(channel));

    const reply = await other.send('POST', '/api/channels/links', { ticket });

    expect(reply.status).toBe(409);
    expect((await starter.channels())[channel].link).toBe('unlinked');
    expect((await other.channels())[channel].link).toBe('unlinked');
  });

  test.each(['refuse', 'partly'])(
    'shows a "%s" answer as refused, unless already linked',
    async choice => {
      const seller = await newSeller();
      await expect(seller.link(channel, choice)).rejects.toThrow(/not allowed/);
      expect((await seller.channels())[channel].link).toBe('refused');
      expect((await seller.link(channel))[channel].link).toBe('linked');
      await expect(seller.link(channel, choice)).rejects.toThrow(/not allowed/);
      expect((await seller.channels())[channel].link).toBe('linked');
    },
  );

  test('asks to link again when the code cannot be exchanged', async () => {
    const seller = await newSeller();
    standIn.faults.failNext('any', 'server_error');
    await expect(seller.link(channel)).rejects.toThrow(/503.*Link it again/);
    expect((await seller.link(channel))[channel].link).toBe('linked');
  });

  test('unlinks at once while the channel is down, and revokes later', async () => {
    const seller = await newSeller();
    await seller.link(channel);
    standIn.faults.failNext('any', 'server_error', Infinity);

    const unlinked = await seller.delete(`/api/channels/${channel}`);
    await advance();

    expect(unlinked[channel]).toMatchObject({
      link: 'unlinked',
      failure: null,
    });
    expect(tokensOf(channel, seller.account)).not.toEqual([]);
    standIn.reset();
    await advance(5 * MINUTES);
    expect(tokensOf(channel, seller.account)).toEqual([]);
    expect(
      await ctx.db.selectFrom('channelLinks').selectAll().execute(),
    ).toEqual([]);
  });

  test('says so when the operator has not configured it', async ({
    onTestFinished,
  }) => {
    const seller = await newSeller();
    const configured = ctx.gateways.channels;
    onTestFinished(() => {
      ctx.gateways.channels = configured;
    });
    ctx.gateways.channels = { ...configured, [channel]: null };

    expect((await seller.channels())[channel].link).toBe('not_configured');
    await expect(seller.consent(channel)).rejects.toThrow(/not_configured/);
  });
});

test('a Meta link expires after 60 days, and the seller is told', async () => {
  const seller = await newSeller();
  const item = await seller.addProduct();
  await seller.link('meta');
  await sync();
  await advance(59 * DAYS);
  expect((await seller.channels()).meta.link).toBe('linked');

  await advance(1 * DAYS);

  expect((await seller.channels()).meta.link).toBe('expired');
  expect((await seller.get('/api/store')).metaLinked).toBe(false);
  expect((await seller.reread(item)).syncState).toBeNull();
  expect((await seller.get('/api/alerts')).data[0].title).toBe(
    'Link Meta again',
  );
});

test('linking Meta again after a revocation catches up in the same catalogue', async () => {
  const seller = await newSeller();
  const [kept, deleted] = [
    await seller.addProduct(),
    await seller.addProduct(),
  ];
  await seller.link('meta');
  await sync();
  meta.revoke(seller.account);
  await advance(2 * DAYS);
  expect((await seller.channels()).meta.link).toBe('revoked');

  await seller.edit(kept, { priceKobo: 900_00 });
  await seller.delete(`/api/items/${deleted.id}`);
  await seller.link('meta');
  await sync();

  expect(meta.catalogsOf(seller.account)).toHaveLength(1);
  expect(seller.atMeta()).toMatchObject([{ id: kept.id, price: '900.00 NGN' }]);
});

test('linking Google again after a revocation resumes the set-up', async () => {
  const seller = await newSeller();
  await seller.link('google');
  await seller.googleStep('profile', shopDetails);
  google.revoke(seller.account);

  expect(await seller.googleStep('retry')).toMatchObject({
    link: 'revoked',
    status: 'none',
  });

  expect((await seller.link('google')).google.step).toBe('unverified');
  expect((await seller.get('/api/store')).googleProfileStatus).toBe('pending');
});

test('erasing a store revokes both tokens and leaves no channel data', async () => {
  const seller = await newSeller();
  await seller.addProduct();
  await seller.link('meta');
  await seller.link('google');
  await seller.googleStep('profile', shopDetails);
  await seller.consent('meta');
  await sync();

  await inTransaction(ctx, tx => eraseChannels(tx, seller.store.id));
  await advance();

  expect(tokensOf('meta', seller.account)).toEqual([]);
  expect(tokensOf('google', seller.account)).toEqual([]);
  for (const table of [
    'channelConsents',
    'channelLinks',
    'channelListings',
    'metaCatalogs',
    'googleProfiles',
  ] as const) {
    const rows = ctx.db
      .selectFrom(table)
      .where('storeId', '=', seller.store.id);
    expect(await rows.selectAll().execute()).toEqual([]);
  }
});
