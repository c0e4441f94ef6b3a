import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { MAX_PRICE_KOBO, MAX_STORE_ITEMS } from '@rumfa/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const seller = await server.newSeller();

test.each([
  ['/api/items', 'application/json', 512],
  ['/webhooks/paystack', 'application/json', 512],
  ['/find', 'application/x-www-form-urlencoded', 64],
  ['/api/items/import', 'text/csv', 5 * 1024],
  ['/api/photos', 'image/jpeg', 10 * 1024],
])(
  '%s refuses too much %s before it is sent',
  async (path, type, kilobytes) => {
    const sending = request(server.url + path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${seller.token}`,
        'content-type': type,
        'content-length': kilobytes * 1024 + 1,
      },
    });
    sending.flushHeaders();
    const [reply] = await once(sending, 'response');
    expect(reply.statusCode).toBe(413);
    expect(await text(reply)).toMatch(/too large|MB/);
    sending.destroy();
  },
);

test('an order or a pay link past the largest total is refused', async () => {
  const item = await seller.addItem({
    priceKobo: MAX_PRICE_KOBO,
    stock: 1_000_000,
  });
  const line = { itemId: item.id, qty: 10_000 };
  const replies = [
    await seller.tryOrder([line]),
    await seller.send('POST', '/api/pay-links', {
      id: item.id,
      lines: Array(50).fill({ ...line, unitKobo: MAX_PRICE_KOBO }),
    }),
  ];
  for (const { body } of replies) {
    expect(body.error.message).toBe('The largest order is ₦99,999,999.99');
  }
});

test('a full store takes edits but no new item, until one is deleted', async () => {
  const full = await server.newSeller();
  const item = await full.addItem();
  await sql`
    insert into items (id, store_id, name, type, price_kobo, stock, photo_ids, description,
      protect_default, active, search_title, search_words, created_at, updated_at)
    select gen_random_uuid(), store_id, name || copy, type, price_kobo, stock, photo_ids, description,
      protect_default, active, search_title, search_words, created_at, updated_at
    from items, generate_series(2, ${MAX_STORE_ITEMS}::int) copy where id = ${item.id}`.execute(
    server.ctx.db,
  );
  const importing = (name: string) =>
    full.post(
      '/api/items/import',
      Buffer.from(`Name,Price,Stock\n${name},900,2`),
      { 'content-type': 'text/csv' },
    );

  await expect(full.addItem()).rejects.toThrow('at most 20,000 items');
  await expect(importing('Cap')).rejects.toThrow('at most 20,000 items');
  expect(await importing(item.name)).toMatchObject({ updated: 1 });
  await full.delete(`/api/items/${item.id}`);
  expect(await importing('Cap')).toMatchObject({ created: 1 });
});
