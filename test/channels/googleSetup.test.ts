import { expect, test } from 'vitest';
import { HOURS, MINUTES } from '../support/market';
import { shopDetails } from './samples';
import { callCounter, startChannelServer } from './support';

const { google, ctx, advance, newSeller } = await startChannelServer({
  gatewayTimeoutMs: 1500,
});

async function linkedSeller(storeFields = {}) {
  const seller = await newSeller(storeFields);
  await seller.link('google');
  return seller;
}

const listingCalled = (title: string, locality = 'Kano', more = {}) => ({
  title,
  categories: { primaryCategory: { name: 'categories/gcid:tailor' } },
  storefrontAddress: {
    regionCode: 'NG' as const,
    addressLines: ['2 Old Road'],
    locality,
  },
  ...more,
});

test('creates a listing from the store and the details given', async () => {
  const seller = await linkedSeller();
  expect((await seller.channels()).google).toMatchObject({
    status: 'none',
    step: 'give_details',
  });

  const profile = await seller.googleStep('profile', {
    ...shopDetails,
    postalCode: '700 213',
  });

  expect(profile).toMatchObject({ status: 'pending', step: 'unverified' });
  expect(seller.atGoogle().map(one => one.fields)).toEqual([
    {
      title: seller.store.name,
      languageCode: 'en',
      storeCode: seller.store.id,
      websiteUri: seller.store.url,
      phoneNumbers: { primaryPhone: '+2348031234567' },
      categories: {
        primaryCategory: { name: 'categories/gcid:fashion_designer' },
      },
      profile: { description: 'Tailoring and fabric.' },
      storefrontAddress: {
        regionCode: 'NG',
        addressLines: ['14 Zoo Road'],
        locality: 'Kano',
        administrativeArea: 'Kano',
        postalCode: '700213',
      },
    },
  ]);
});

test('refuses details that are incomplete, too early or too late', async () => {
  const seller = await newSeller();
  const refusal = async (changes = {}) =>
    (
      await seller.send('POST', '/api/channels/google/profile', {
        ...shopDetails,
        ...changes,
      })
    ).body.error;

  expect(await refusal({ street: ' ' })).toMatchObject({ field: 'street' });
  expect(await refusal({ phone: '123' })).toMatchObject({ field: 'phone' });
  expect(await refusal()).toMatchObject({ code: 'not_linked' });
  await seller.link('google');
  await seller.googleStep('profile', shopDetails);
  expect(await refusal()).toMatchObject({ code: 'step_passed' });
});

test('a time-out after the create leaves exactly one listing', async () => {
  const seller = await linkedSeller();
  google.faults.failNext('POST locations', 'timeout_after_acting');
  const creates = callCounter(google, 'POST locations');

  expect(await seller.googleStep('profile', shopDetails)).toMatchObject({
    step: 'creating',
    failure: expect.stringContaining('not answering'),
  });
  await advance(1 * MINUTES);

  expect((await seller.channels()).google).toMatchObject({
    step: 'unverified',
    failure: null,
  });
  expect([creates(), seller.atGoogle().length]).toEqual([1, 1]);
});

test('adopts the seller’s listing from a later page, keeping its website', async () => {
  const seller = await linkedSeller({ name: 'Adé’s Tailoring' });
  const website = { websiteUri: 'https://example.com/' };
  const [, , own] = ['Bakery', 'Garage', 'ADES TAILORING'].map(title =>
    google.addLocation(seller.account, listingCalled(title, 'kano', website)),
  );
  own.standing = 'verified';

  const profile = await seller.googleStep('profile', shopDetails);

  expect(profile).toMatchObject({
    status: 'verified',
    mapsUrl: expect.stringContaining(own.name),
  });
  expect(seller.atGoogle()).toHaveLength(3);
  expect(own.fields).toMatchObject(website);
});

test.each([
  ['takes the one chosen', true, 1],
  ['creates one if it is none of them', false, 2],
])(
  'asks about listings under other names, and %s',
  async (_, isOurs, count) => {
    const seller = await linkedSeller();
    const { name } = google.addLocation(
      seller.account,
      listingCalled('Old Name'),
    );
    expect(await seller.googleStep('profile', shopDetails)).toMatchObject({
      step: 'choose_listing',
      matches: [{ id: name, title: 'Old Name', address: '2 Old Road, Kano' }],
    });
    await expect(
      seller.googleStep('listing', { listingId: 'locations/1' }),
    ).rejects.toThrow(/409/);

    const profile = await seller.googleStep('listing', {
      listingId: isOurs ? name : null,
    });

    expect(profile.step).toBe('unverified');
    expect(seller.atGoogle()).toHaveLength(count);
    expect(seller.atGoogle().at(-1)!.fields.websiteUri).toBe(seller.store.url);
  },
);

test('creates nothing for a place that another account has claimed', async () => {
  const seller = await linkedSeller();
  google.addLocation('stranger', listingCalled(seller.store.name, 'Lagos'));
  const claimed = google.addLocation(
    'stranger',
    listingCalled(seller.store.name),
  );

  expect(await seller.googleStep('profile', shopDetails)).toMatchObject({
    status: 'failed',
    step: 'claimed',
    matches: [{ accessUrl: expect.stringContaining(claimed.name) }],
  });
  expect(seller.atGoogle()).toEqual([]);

  claimed.account = seller.account;
  expect((await seller.googleStep('profile', shopDetails)).step).toBe(
    'unverified',
  );
  expect(seller.atGoogle()).toEqual([claimed]);
});

test('says what Google found wrong, and takes corrected details', async () => {
  const seller = await linkedSeller();
  expect(
    await seller.googleStep('profile', {
      ...shopDetails,
      street: '1 Nowhere Lane',
    }),
  ).toMatchObject({
    step: 'fix_details',
    problem: 'Google cannot find that address on its map',
    details: { street: '1 Nowhere Lane' },
  });
  expect((await seller.get('/api/store')).googleProfileStatus).toBe('failed');

  expect(await seller.googleStep('profile', shopDetails)).toMatchObject({
    step: 'unverified',
    problem: null,
  });
});

test('waits out a throttle quietly, and shows one that never clears', async () => {
  const seller = await linkedSeller();
  google.faults.failNext('GET locations', 'rate_limit', Infinity);
  expect(await seller.googleStep('profile', shopDetails)).toMatchObject({
    step: 'creating',
    failure: null,
  });

  for (let hour = 0; hour < 4; hour++) {
    await advance(1 * HOURS);
  }
  expect((await seller.channels()).google.failure).toMatch(/not answering/);

  google.reset();
  expect(await seller.googleStep('retry')).toMatchObject({
    step: 'unverified',
    failure: null,
  });
});

test('a listing deleted at Google is made again only when the seller asks', async () => {
  const seller = await linkedSeller();
  await seller.googleStep('profile', shopDetails);
  google.state.locations = [];

  expect(await seller.googleStep('retry')).toMatchObject({
    status: 'failed',
    step: 'removed',
  });
  expect(seller.atGoogle()).toEqual([]);
  expect((await seller.googleStep('profile', shopDetails)).step).toBe(
    'unverified',
  );
});

test('an access token that has run out is renewed once', async () => {
  const seller = await linkedSeller();
  google.addLocation(seller.account, listingCalled('Bakery'));
  const [token] = [...google.state.refreshTokens].find(
    ([, one]) => one.account === seller.account,
  )!;
  const account = ctx.gateways.channels.google!.account(token);
  const refreshes = callCounter(google, 'POST token');

  await account.ownListings();
  await account.ownListings();
  await advance(2 * HOURS);

  expect(await account.ownListings()).toMatchObject([{ title: 'Bakery' }]);
  expect(refreshes()).toBe(2);
});
