import { randomUUID } from 'node:crypto';
import { clientFor } from './client';

export const MINUTES = 60;
export const HOURS = 60 * MINUTES;
export const DAYS = 24 * HOURS;

let people = 0;

export function newPhone() {
  return `+234805${String(++people).padStart(7, '0')}`;
}

/** Plays sellers, buyers, the processor and the clock over a dev server's HTTP. */
export function marketAt(url: string) {
  const anyone = clientFor(url);

  async function outbox(to: string): Promise<{ to: string; body: string }[]> {
    return (await anyone.get(`/dev/outbox?to=${encodeURIComponent(to)}`)).data;
  }

  async function lastCode(to: string) {
    const codes = (await outbox(to)).map(({ body }) => /\b\d{6}\b/.exec(body));
    return codes.find(Boolean)![0];
  }

  async function signIn(phone = newPhone()) {
    await anyone.post('/auth/otp/request', { phone });
    const code = await lastCode(phone);
    const { token } = await anyone.post('/auth/otp/verify', { phone, code });
    return { ...clientFor(url, token), phone, token: token as string };
  }

  async function newSeller(storeFields = {}, phone?: string) {
    const seller = await signIn(phone);
    const store = await seller.post('/api/store', {
      name: 'Test Stall',
      handle: `stall-${randomUUID().slice(0, 8)}`,
      category: 'fashion',
      city: 'Kano',
      bankCode: '058',
      accountNumber: '0123456789',
      ...storeFields,
    });

    const addItem = (fields = {}) =>
      seller.post('/api/items', {
        id: randomUUID(),
        name: 'Silk Scarf',
        type: 'product',
        priceKobo: 5000_00,
        stock: 4,
        ...fields,
      });

    /** A buyer's checkout, whatever the reply. */
    const tryOrder = (lines: object[], fields = {}) =>
      anyone.send('POST', `/api/shops/${store.handle}/orders`, {
        buyerName: 'Test Buyer',
        buyerPhone: newPhone(),
        address: '1 Market Road, Kano',
        method: 'card',
        lines,
        ...fields,
      });

    async function order(
      item: { id: string },
      { qty = 1, ...fields }: any = {},
    ) {
      const reply = await tryOrder([{ itemId: item.id, qty }], fields);
      if (reply.status >= 300) {
        throw new Error(`Checkout was refused: ${JSON.stringify(reply.body)}`);
      }
      return reply.body as {
        ref: string;
        buyerToken: string;
        checkoutUrl: string;
      };
    }

    async function paidOrder(item: { id: string }, fields = {}) {
      const placed = await order(item, fields);
      await pay(placed.ref);
      return placed;
    }

    async function shippedOrder(item: { id: string }, fields = {}) {
      const placed = await paidOrder(item, fields);
      await seller.post(`/api/orders/${placed.ref}/ship`);
      return placed;
    }

    return {
      ...seller,
      store,
      addItem,
      tryOrder,
      order,
      paidOrder,
      shippedOrder,
    };
  }

  function pay(
    ref: string,
    options: { amountKobo?: number; deliveries?: number } = {},
  ) {
    return anyone.post('/dev/pay', { ref, ...options });
  }

  /** Moves the clock, runs all work then due, and gives the new time. */
  async function advance(advanceSeconds = 0) {
    return new Date((await anyone.post('/dev/clock', { advanceSeconds })).now);
  }

  const processor = () => anyone.get('/dev/processor');

  return {
    url,
    anyone,
    outbox,
    lastCode,
    signIn,
    newSeller,
    pay,
    advance,
    processor,
  };
}

export type Market = ReturnType<typeof marketAt>;
export type TestSeller = Awaited<ReturnType<Market['newSeller']>>;
