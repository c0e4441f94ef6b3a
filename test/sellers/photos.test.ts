import { photoSides, sizedPhoto } from '@rumfa/contract';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { DAYS, HOURS } from '../support/market';
import { startTestServer } from '../support/testServer';
import { plain, statusOf, upload } from './pictures';

const server = await startTestServer();
const seller = await server.newSeller();

const download = async url =>
  Buffer.from(await (await fetch(url)).arrayBuffer());
const send = bytes =>
  seller.send('POST', '/api/photos', bytes, { 'content-type': 'image/jpeg' });

async function colourAt(bytes, left, top) {
  const [red, , blue] = await sharp(bytes)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return red > blue ? 'red' : 'blue';
}

describe('an upload', () => {
  test('taken sideways is upright at every size, with its location removed', async () => {
    const sideways = await plain(1600, 800, 'blue')
      .composite([
        {
          input: await plain(800, 800, 'red').png().toBuffer(),
          left: 0,
          top: 0,
        },
      ])
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD3: {
          GPSLatitudeRef: 'N',
          GPSLatitude: '6/1 27/1 0/1',
          GPSMapDatum: 'WGS-84',
        },
      })
      .jpeg()
      .toBuffer();
    expect(sideways.includes('WGS-84')).toBe(true);
    const { url } = (await send(sideways)).body;

    for (const [size, side] of Object.entries(photoSides)) {
      const bytes = await download(sizedPhoto(url, size as any));
      const { width, height, exif } = await sharp(bytes).metadata();
      expect([width, height, exif]).toEqual([side / 2, side, undefined]);
      expect([
        await colourAt(bytes, 9, 9),
        await colourAt(bytes, 9, side - 9),
      ]).toEqual(['red', 'blue']);
    }
    for (const [name, across, down] of [
      ['preview.jpg', 1200, 630],
      ['square.jpg', 1024, 1024],
    ] as const) {
      const bytes = await download(url.replace('full.webp', name));
      const { format, width, height, exif } = await sharp(bytes).metadata();
      expect([format, width, height, exif]).toEqual([
        'jpeg',
        across,
        down,
        undefined,
      ]);
      expect(await colourAt(bytes, across / 2, 9)).toBe('red');
    }
  });

  test.each([
    ['a WebP', () => plain().webp()],
    ['a see-through PNG', () => plain().ensureAlpha(0.5).png()],
    ['a 16-bit grey PNG', () => plain().toColourspace('grey16').png()],
    ['a print shop’s CMYK JPEG', () => plain().toColourspace('cmyk').jpeg()],
  ])('may be %s, whatever type it was sent as', async (_name, draw) => {
    const { url } = (await send(await draw().toBuffer())).body;
    expect(await sharp(await download(url)).metadata()).toMatchObject({
      format: 'webp',
      width: 64,
    });
  });

  test.each([
    [
      'HEIC',
      async () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
      /HEIC/,
    ],
    ['text', async () => Buffer.from('name,price'), /not a photo/],
    ['nothing', async () => Buffer.alloc(0), /not a photo/],
    [
      'SVG',
      async () => Buffer.from('<svg width="9" height="9"/>'),
      /not a photo/,
    ],
    [
      'half a JPEG',
      async () => (await plain(900, 900).jpeg().toBuffer()).subarray(0, 2000),
      /damaged/,
    ],
    [
      'too many pixels',
      () => plain(8200, 8200).png({ compressionLevel: 1 }).toBuffer(),
      /65 megapixels/,
    ],
  ])('of %s is refused in plain words', async (_name, make, message) => {
    const reply = await send(await make());
    expect(reply.status).toBe(400);
    expect(reply.body.error.message).toMatch(message);
  });
});

test('a photo is cached for good and loads on other sites; a missing one is not cached', async () => {
  const url = await upload(seller);
  const { headers } = await fetch(url);
  expect(headers.get('cache-control')).toContain('immutable');
  expect(headers.get('cross-origin-resource-policy')).toBe('cross-origin');

  const missing = await fetch(
    `${server.url}/photos/${seller.store.id}/full.webp`,
  );
  expect([missing.status, missing.headers.get('cache-control')]).toEqual([
    404,
    'no-store',
  ]);
});

test('evidence opens only at its own signed address, and not for long', async () => {
  const { buyerToken } = await seller.shippedOrder(await seller.addItem());
  const path = `/api/purchases/${buyerToken}/evidence`;
  const url = await upload(server.anyone, path);
  const [address, pass] = url.split('?');
  const [otherAddress] = (await upload(server.anyone, path)).split('?');

  expect(await statusOf(sizedPhoto(url, 'thumb'))).toBe(200);
  for (const wrong of [
    address,
    `${otherAddress}?${pass}`,
    url.replace('pass=', 'pass=9'),
    url.replace('/evidence/', '/photos/'),
    address
      .replace('/evidence/', '/photos/')
      .replace('full.webp', 'preview.jpg'),
  ]) {
    expect(await statusOf(wrong), wrong).toBe(404);
  }
  await server.advance(12 * HOURS);
  expect(await statusOf(url)).toBe(404);
});

test('photos that nothing shows are cleared in the end, and all others stay', async () => {
  const [logo, listed, ordered, replaced, queued, forgotten] =
    await Promise.all(Array.from({ length: 6 }, () => upload(seller)));
  await seller.patch('/api/store', { logoUrl: logo });
  await seller.addItem({ photos: [listed], active: false });
  const item = await seller.addItem({ photos: [ordered] });
  const purchase = `/api/purchases/${
    (await seller.shippedOrder(item)).buyerToken
  }`;
  await server.anyone.post(`${purchase}/dispute`, {
    reason: 'It is torn',
    photos: [await upload(server.anyone, `${purchase}/evidence`)],
  });
  await seller.patch(`/api/items/${item.id}`, { photos: [replaced] });

  await server.advance(80 * DAYS);
  await seller.patch(`/api/items/${item.id}`, { photos: [queued] });
  await server.advance(20 * DAYS);
  expect(await Promise.all([replaced, forgotten].map(statusOf))).toEqual([
    200, 404,
  ]);
  await server.advance(100 * DAYS);
  await server.advance(100 * DAYS);

  const [evidence] = (await server.anyone.get(purchase)).dispute.buyerEvidence;
  expect(
    await Promise.all([logo, listed, ordered, queued, evidence].map(statusOf)),
  ).toEqual(Array(5).fill(200));
  expect(await statusOf(replaced)).toBe(404);
});
