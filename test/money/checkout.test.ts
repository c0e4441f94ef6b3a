import { randomUUID } from 'node:crypto';
import { DAY_MS, formatDateAndTime, lagosDay } from '@rumfa/contract';
import { describe, expect, test } from 'vitest';
import { DAYS, newPhone } from '../support/market';
import { buy, startMoneyServer, type Stall } from './support';

const server = await startMoneyServer({ feeBasisPoints: 250 });

describe('totals', () => {
  test('the fee is rounded once, on the total', async () => {
    const stall = await server.stall({ priceKobo: 333_33, stock: 30 });
    const order = await stall.order(stall.item, { qty: 30 });
    expect(await stall.view(order)).toMatchObject({
      totalKobo: 9999_90,
      feeKobo: 250_00,
    });
  });

  test('an order under ₦100 is refused', async () => {
    const stall = await server.stall({ priceKobo: 99_99 });
    expect((await buy(stall)).body.error.message).toBe(
      'The smallest order is ₦100.00',
    );
  });

  test('one protected item protects the whole order', async () => {
    const stall = await server.stall({ protectDefault: false });
    const lines = [stall.item, await stall.addItem()].map(({ id }) => ({
      itemId: id,
      qty: 1,
    }));
    expect(
      (await stall.view((await stall.tryOrder(lines)).body)).protected,
    ).toBe(true);
    expect((await stall.view((await buy(stall)).body)).protected).toBe(false);
  });

  test('a deleted or repriced item is named, with the new total, before any payment', async () => {
    const stall = await server.stall();
    const cap = await stall.addItem({ name: 'Cap' });
    const lines = [stall.item, cap].map(({ id }) => ({
      itemId: id,
      qty: 1,
      unitKoboSeen: 5000_00,
    }));
    await stall.patch(`/api/items/${stall.item.id}`, { priceKobo: 5500_00 });
    await stall.delete(`/api/items/${cap.id}`);

    const quote = await server.anyone.post(
      `/api/shops/${stall.store.handle}/quote`,
      { lines },
    );

    const changes = [
      'Silk Scarf was ₦5,000.00 and is now ₦5,500.00',
      'Cap is no longer for sale',
    ];
    expect(quote).toMatchObject({ changes, totalKobo: 5500_00 });
    expect((await stall.tryOrder(lines)).body.error.message).toBe(
      `${changes.join('. ')}. The total is now ₦5,500.00`,
    );
    expect(
      (await buy(stall, {}, { totalSeenKobo: 5000_00 })).body.error.code,
    ).toBe('cart_changed');
    expect((await stall.get('/api/orders')).data).toEqual([]);
  });

  test("another store's item cannot be bought here", async () => {
    const [stall, rival] = [await server.stall(), await server.stall()];
    expect((await buy(stall, { itemId: rival.item.id })).status).toBe(409);
  });
});

describe('delivery and dates', () => {
  test('an area adds its fee as a line and needs an address; pickup needs neither', async () => {
    const stall = await server.stall();
    expect((await buy(stall, {}, { address: undefined })).status).toBe(201);
    const area = { id: randomUUID(), name: 'Fagge', feeKobo: 800_00 };
    await stall.patch('/api/store', {
      deliveryAreas: [area],
      pickupAddress: 'Stall 4',
    });

    expect((await buy(stall)).body.error.field).toBe('delivery');
    expect(
      (await buy(stall, {}, { delivery: area.id, address: '' })).body.error
        .field,
    ).toBe('address');
    expect(
      (await buy(stall, {}, { delivery: randomUUID() })).body.error.code,
    ).toBe('cart_changed');
    const delivered = await stall.order(stall.item, { delivery: area.id });
    const collected = await stall.order(stall.item, {
      delivery: 'pickup',
      address: null,
    });

    expect(await stall.view(delivered)).toMatchObject({
      totalKobo: 5800_00,
      lines: [
        { kind: 'product' },
        { kind: 'delivery', nameSnapshot: 'Delivery to Fagge' },
      ],
    });
    expect(await stall.view(collected)).toMatchObject({
      totalKobo: 5000_00,
      fulfilment: 'pickup',
    });
  });

  test('a paused or suspended store takes no orders', async () => {
    const [paused, suspended] = [await server.stall(), await server.stall()];
    const open = await suspended.order(suspended.item);
    await paused.patch('/api/store', { paused: true });
    await suspended.setStore({ suspendedAt: new Date() });

    const replies = [
      await buy(paused),
      await buy(suspended),
      await suspended.buyerAct(open, 'pay', { method: 'card' }),
    ];

    expect(replies.map(reply => reply.body.error.code)).toEqual(
      Array(3).fill('store_closed'),
    );
  });

  test('days to make set the ship-by date', async () => {
    const stall = await server.stall({ daysToMake: 21 });
    const { paidAt, shipBy } = await stall.buyerView(
      await stall.paidOrder(stall.item),
    );
    expect(Date.parse(shipBy) - Date.parse(paidAt)).toBe(21 * DAY_MS);
  });

  test('just after midnight in Lagos, a service can be booked for that morning', async () => {
    const stall = await server.stall({ type: 'service', stock: null });
    const day = lagosDay(server.clock.now().getTime() + DAY_MS);
    server.clock.set(new Date(`${day}T00:30+01:00`));

    const order = await stall.paidOrder(stall.item, {
      bookedFor: `${day}T09:00`,
    });

    for (const view of [
      await stall.view(order),
      await stall.buyerView(order),
    ]) {
      expect(formatDateAndTime(view.bookedFor)).toMatch(/9:00 am$/);
      expect([lagosDay(view.bookedFor), lagosDay(view.shipBy)]).toEqual([
        day,
        day,
      ]);
    }
    expect(
      (await buy(stall, {}, { bookedFor: `${day}T00:15` })).body.error.field,
    ).toBe('bookedFor');
  });

  test('a booking warns of a clash, and cannot be marked done before its day', async () => {
    const stall = await server.stall({ type: 'service', stock: null });
    const day = lagosDay(server.clock.now().getTime() + 10 * DAY_MS);
    const book = (time: string) =>
      stall.paidOrder(stall.item, { bookedFor: `${day}T${time}` });
    const [first, close] = [
      await book('10:00'),
      await book('11:00'),
      await book('16:00'),
    ];

    expect(await stall.view(first)).toMatchObject({
      actions: ['refund'],
      clashes: [{ ref: close.ref }],
    });
    expect((await stall.act(first, 'ship')).body.error.message).toMatch(
      /Mark it done on that day/,
    );
    await server.advance(10 * DAYS);
    expect((await stall.act(first, 'ship')).body.timeline.at(-1).title).toBe(
      'Done',
    );
  });
});

describe('Idempotency-Key', () => {
  const send = (stall: Stall, fields: object) =>
    server.anyone.send(
      'POST',
      `/api/shops/${stall.store.handle}/orders`,
      {
        buyerName: 'Test Buyer',
        method: 'card',
        lines: [{ itemId: stall.item.id, qty: 1 }],
        ...fields,
      },
      { 'idempotency-key': 'one-key' },
    );

  test.each([1, 9])('repeats give one order when stock is %i', async stock => {
    const stall = await server.stall({ stock });
    const buyerPhone = newPhone();

    const replies = await Promise.all(
      [1, 2, 3, 4].map(() => send(stall, { buyerPhone })),
    );

    expect(replies.every(reply => reply.body.checkoutUrl)).toBe(true);
    expect(new Set(replies.map(reply => reply.body.buyerToken)).size).toBe(1);
    expect((await stall.get('/api/orders')).data).toHaveLength(1);
  });

  test('another buyer or body under the same key never gets the link', async () => {
    const stall = await server.stall();
    const buyerPhone = newPhone();
    const first = await send(stall, { buyerPhone });

    const otherBuyer = await send(stall, { buyerPhone: newPhone() });
    const otherBody = await send(stall, { buyerPhone, buyerName: 'Other' });

    expect([otherBuyer.status, otherBody.status]).toEqual([201, 409]);
    expect(otherBuyer.body.buyerToken).not.toBe(first.body.buyerToken);
    expect((await send(stall, { buyerPhone })).body).toEqual(first.body);
  });
});
