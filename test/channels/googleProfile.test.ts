import { expect, test } from 'vitest';
import { DAYS, HOURS } from '../support/market';
import { shopDetails } from './samples';
import { callCounter, startChannelServer } from './support';

const { google, advance, sync, newSeller } = await startChannelServer();

async function listedSeller(details = {}) {
  const seller = await newSeller();
  await seller.link('google');
  const { methods } = await seller.googleStep('profile', {
    ...shopDetails,
    ...details,
  });
  const [listing] = seller.atGoogle();
  return {
    ...seller,
    methods,
    listing,
    askBy: (kind: string) =>
      seller.googleStep(
        'verification',
        methods.find((method: any) => method.kind === kind),
      ),
    addService: (fields = {}) =>
      seller.addItem({
        name: 'Fitting',
        type: 'service',
        stock: null,
        ...fields,
      }),
  };
}

test.each([
  ['sms', 'shop', '+2348031234567'],
  ['call', 'visits', '+2348031234567'],
  ['email', 'shop', 'owner@example.com'],
  ['post', 'visits', '14 Zoo Road, Kano'],
])('verifies by %s, for premises of kind %s', async (kind, premises, to) => {
  const seller = await listedSeller({ premises });
  expect('storefrontAddress' in seller.listing.fields).toBe(
    premises === 'shop',
  );
  expect(await seller.askBy(kind)).toMatchObject({
    step: 'enter_code',
    codeSentBy: { kind, to },
  });

  const profile = await seller.googleStep('code', {
    code: `G-${seller.listing.pin!.code} `,
  });

  expect(profile).toMatchObject({
    status: 'verified',
    mapsUrl: expect.any(String),
  });
  expect((await seller.get('/api/store')).googleProfileStatus).toBe('verified');
});

test('an accepted code is not "verified" until Google’s review ends', async () => {
  Object.assign(google.state, { methods: ['AUTO'], afterCode: 'in_review' });
  const seller = await listedSeller();
  expect(await seller.askBy('instant')).toMatchObject({
    status: 'pending',
    step: 'in_review',
  });

  seller.listing.standing = 'verified';
  await advance(1 * HOURS);

  expect((await seller.channels()).google.status).toBe('verified');
  expect((await seller.get('/api/alerts')).data[0].title).toMatch(
    /is verified/,
  );
});

test('wrong codes are named, then fail the attempt, and a new one works', async () => {
  const seller = await listedSeller();
  await seller.askBy('sms');
  await seller.askBy('email');
  await seller.askBy('call');
  const wrong = { code: '000000' };
  for (let tries = 0; tries < 4; tries++) {
    await expect(seller.googleStep('code', wrong)).rejects.toThrow(
      /not right.*"field":"code"/,
    );
  }
  expect(await seller.googleStep('code', wrong)).toMatchObject({
    status: 'failed',
    step: 'verification_failed',
  });

  await seller.askBy('sms');
  const { code } = seller.listing.pin!;
  expect((await seller.googleStep('code', { code })).status).toBe('verified');
});

test('a code request whose reply was lost still leads to the code step', async () => {
  const seller = await listedSeller();
  google.faults.failNext('POST verify', 'drop_after_acting');
  await expect(seller.askBy('sms')).rejects.toThrow(/503/);
  await advance();
  expect((await seller.channels()).google.step).toBe('enter_code');
});

test('offers no method that cannot be used, and takes none that was not offered', async () => {
  google.state.methods = ['TRUSTED_PARTNER'];
  const seller = await listedSeller();
  expect(seller.methods).toEqual([]);
  await expect(
    seller.googleStep('verification', { kind: 'sms', to: '+2348030000000' }),
  ).rejects.toThrow(/409/);
});

test.each(['suspended', 'duplicate'] as const)(
  'notices within a day that a listing is %s',
  async standing => {
    const seller = await listedSeller();
    seller.listing.standing = standing;
    await advance(1 * DAYS);
    expect((await seller.channels()).google).toMatchObject({
      status: 'failed',
      step: standing,
    });
  },
);

test('services follow the catalogue, beside those added at Google', async () => {
  const seller = await listedSeller();
  const theirs = {
    structuredServiceItem: { serviceTypeId: 'job_type_id:hem' },
  };
  seller.listing.fields.serviceItems = [theirs];
  const fitting = await seller.addService({ priceKobo: 1500_50 });
  await seller.addProduct();
  await sync();
  expect((await seller.channels()).google.services).toBe(1);

  await seller.edit(fitting, { name: 'Home fitting', description: 'One hour' });
  await sync();
  expect(seller.listing.fields.serviceItems).toEqual([
    theirs,
    {
      freeFormServiceItem: {
        category: 'categories/gcid:fashion_designer',
        label: {
          displayName: 'Home fitting',
          description: 'One hour',
          languageCode: 'en',
        },
      },
      price: { currencyCode: 'NGN', units: '1500', nanos: 500_000_000 },
    },
  ]);

  await seller.edit(fitting, { active: false });
  await sync();
  expect(seller.listing.fields.serviceItems).toEqual([theirs]);
});

test('a failed push shows on the store until a retry works', async () => {
  const seller = await listedSeller();
  google.faults.failNext('PATCH locations', 'refuse');
  const fitting = await seller.addService();
  await sync();
  expect((await seller.channels()).google).toMatchObject({
    status: 'pending',
    failure: expect.any(String),
  });
  expect(await seller.reread(fitting)).toEqual(fitting);

  expect(await seller.googleStep('retry')).toMatchObject({
    failure: null,
    services: 1,
  });
});

test('a service whose push seemed to fail is still taken down', async () => {
  const seller = await listedSeller();
  google.faults.failNext('PATCH locations', 'drop_after_acting');
  const fitting = await seller.addService();
  await sync();
  await seller.delete(`/api/items/${fitting.id}`);
  await advance(1 * HOURS);
  expect(seller.listing.fields.serviceItems).toEqual([]);
});

test('a product’s changes cost no call, and a new handle moves the website', async () => {
  const seller = await listedSeller();
  const visits = callCounter(google, 'POST token');
  await seller.paidOrder(await seller.addProduct());
  await sync();
  expect(visits()).toBe(0);

  const { url } = await seller.patch('/api/store', { handle: 'moved-here' });
  await sync();
  expect(seller.listing.fields.websiteUri).toBe(url);
});
