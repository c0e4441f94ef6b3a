import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { plainBrowser, type PlainPage } from './plainBrowser';
import { buyerDetails, itemPath, uploadPhoto, withIds } from './shopping';

const server = await startTestServer();
const open = (path: string, init?: RequestInit) =>
  plainBrowser(server.url).open(path, init);
const tagOf = ({ dom }: PlainPage, name: string) =>
  dom.querySelector(`head [property="og:${name}"]`)!.attributes.content!;

async function bytesSent(url: string) {
  const reply = await server.app.inject({
    url,
    headers: { 'accept-encoding': 'gzip' },
  });
  expect(reply.statusCode).toBe(200);
  return reply.rawPayload.length;
}

async function totalSent(urls: string[]) {
  return (await Promise.all(urls.map(bytesSent))).reduce(
    (sum, bytes) => sum + bytes,
  );
}

test.each(['with', 'without'])(
  'links to a store and an item %s photos have a preview fit for WhatsApp',
  async kind => {
    const seller = await server.newSeller();
    const item = await seller.addItem({
      photos: kind === 'with' ? [await uploadPhoto(seller)] : [],
    });

    for (const [url, title] of [
      [seller.store.url, 'Test Stall'],
      [server.url + itemPath(seller, item), 'Silk Scarf'],
    ]) {
      const page = await open(`${url}?fbclid=tracking`);
      expect(tagOf(page, 'title')).toBe(title);
      expect(tagOf(page, 'description')).toContain('Kano');
      expect(tagOf(page, 'url')).toBe(url);
      expect(tagOf(page, 'image') === `${server.url}/preview.jpg`).toBe(
        kind === 'without',
      );

      const image = await (await fetch(tagOf(page, 'image'))).arrayBuffer();
      expect(image.byteLength).toBeLessThan(300_000);
      expect(await sharp(image).metadata()).toMatchObject({
        format: 'jpeg',
        width: Number(tagOf(page, 'image:width')),
        height: Number(tagOf(page, 'image:height')),
      });
    }
  },
);

test('a full store page weighs under 16 kB as sent, and all fonts under 45 kB', async () => {
  const seller = await server.newSeller();
  const photos = [await uploadPhoto(seller)];
  await Promise.all(
    Array.from({ length: 24 }, () =>
      seller.addItem({ name: randomUUID(), photos }),
    ),
  );
  const { dom, url } = await open(seller.store.url);
  const script = dom.querySelector('script')!.attributes.src!;
  const namedIn = async (path: string, pattern: RegExp) =>
    [...(await open(path)).html.matchAll(pattern)].map(
      ([, address]) => address!,
    );

  const imports = await namedIn(script, /from"(.+?)"/g);
  expect(await totalSent([url.pathname, script, ...imports])).toBeLessThan(
    16_000,
  );
  expect(
    await totalSent(await namedIn(url.href, /url\("(.+?)"\)/g)),
  ).toBeLessThan(45_000);
});

test('typed text stays text on every page, under a strict policy', async () => {
  const markup = `"'></title></textarea><i id=typed>&lt;`;
  const seller = await server.newSeller({ name: markup, city: markup });
  await seller.patch('/api/store', { pickupAddress: markup });
  const item = await seller.addItem({
    name: markup,
    description: markup,
    optionLabel: 'Size',
    options: withIds([{ name: markup, priceKobo: 5000_00, stock: 5 }]),
  });
  const link = await seller.post('/api/pay-links', {
    id: randomUUID(),
    lines: [{ name: markup, unitKobo: 500_00, qty: 1 }],
  });

  const store = await open(seller.store.url);
  const itemPage = await open(itemPath(seller, item));
  const cart = await itemPage.press('Add to cart', {
    option: markup,
    note: markup,
  });
  const checkout = await (
    await cart.follow('Check out')
  ).press('Place order', {
    buyerName: markup,
    buyerPhone: markup,
    address: markup,
  });
  const placed = await checkout.press('Place order', {
    buyerPhone: buyerDetails().buyerPhone,
  });
  const listed = [store, itemPage, await store.press('Search', { q: markup })];
  const unlisted = [
    cart,
    checkout,
    placed,
    await placed.follow('Go to the order'),
    await open(link.url),
  ];

  for (const page of [...listed, ...unlisted]) {
    const policy = page.headers.get('content-security-policy');
    expect(page.text).toContain(markup);
    expect(page.html).not.toContain('<i id=typed');
    expect(policy).toContain("default-src 'none'");
    expect(policy).not.toContain('unsafe');
    expect(policy).toContain(
      `form-action 'self' ${server.ctx.gateways.processor.checkoutOrigins[0]}`,
    );
    expect(page.headers.get('referrer-policy')).toBe('no-referrer');
    expect(page.html.includes('content="noindex"')).toBe(
      unlisted.includes(page),
    );
  }
});

test('no malformed form or address makes a page fail', async () => {
  const seller = await server.newSeller();
  const item = await seller.addItem();
  const { buyerToken } = await seller.paidOrder(item);
  const paths = [
    ...['', '/cart', '/checkout', `/i/${item.id}`].map(
      path => seller.store.url + path,
    ),
    ...['', '/drop', '/report', '/refund', '/placed'].map(
      path => `/o/${buyerToken}${path}`,
    ),
    '/find',
    '/find/orders',
  ];
  const names =
    'q cursor cart buy lines itemId optionId option qty unitKoboSeen itemsKobo delivery bookedFor method back phone code pay proof'.split(
      ' ',
    );
  const value = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(item.id, '1', '-1', '1e99', ':NaN', '\0'),
  );
  const fields = fc
    .array(fc.tuple(fc.constantFrom(...names), value))
    .map(pairs => new URLSearchParams(pairs));

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...paths),
      fields,
      fc.option(fields, { freq: 3 }),
      async (path, query, body) => {
        const { status } = await open(
          `${path}?${query}`,
          body ? { method: 'POST', body } : undefined,
        );
        expect(status).toBeLessThan(500);
      },
    ),
    { numRuns: 200 },
  );
});
