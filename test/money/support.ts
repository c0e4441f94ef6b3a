import { sql } from 'kysely';
import { afterEach, expect } from 'vitest';
import { inTransaction, type Tx } from '../../server/src/db/transaction';
import { auditBooks } from '../../server/src/features/audit';
import { listStaffTasks } from '../../server/src/features/casework';
import { startTestServer, type TestServer } from '../support/testServer';

export interface Placed {
  ref: string;
  buyerToken: string;
  checkoutUrl: string;
}

/** A seller with one ₦5,000 item, and short ways to look at and act on orders. */
export async function openStall(
  server: TestServer,
  itemFields = {},
  storeFields = {},
) {
  const { ctx, anyone } = server;
  const seller = await server.newSeller(storeFields);
  const item = await seller.addItem(itemFields);
  const storeId: string = seller.store.id;
  const payouts = () => seller.get('/api/payouts');

  return {
    ...seller,
    item,
    storeId,
    payouts,
    view: ({ ref }: Placed) => seller.get(`/api/orders/${ref}`),
    buyerView: (order: Placed) =>
      anyone.get(`/api/purchases/${order.buyerToken}`),
    act: ({ ref }: Placed, action: string, body?: object) =>
      seller.send('POST', `/api/orders/${ref}/${action}`, body),
    buyerAct: ({ buyerToken }: Placed, action: string, body?: object) =>
      anyone.send('POST', `/api/purchases/${buyerToken}/${action}`, body),
    stock: async () => (await seller.get(`/api/items/${item.id}`)).stock,
    setStore: (changes: object) =>
      ctx.db
        .updateTable('stores')
        .set(changes)
        .where('id', '=', storeId)
        .execute(),
    tasks: () => listStaffTasks(ctx, { storeId }),
    alerts: async (kind: string) =>
      (await seller.get('/api/alerts')).data.filter(
        (one: any) => one.kind === kind,
      ),
    /** What the processor was asked to send this store, oldest first. */
    async transfers() {
      const references = (await payouts()).data.map(
        (one: any) => one.providerRef,
      );
      return server.standIns.paystack
        .statement()
        .transfers.filter(({ reference }) => references.includes(reference));
    },
  };
}

export type Stall = Awaited<ReturnType<typeof openStall>>;

/** A checkout of the stall's item, whatever the reply. */
export const buy = (stall: Stall, line = {}, fields = {}) =>
  stall.tryOrder([{ itemId: stall.item.id, qty: 1, ...line }], fields);

/** What the ledger says that a provider holds for us. */
export async function ledgerHolds({ ctx }: TestServer, account: string) {
  const { rows } = await sql<{ kobo: number }>`
    select coalesce(-sum(kobo), 0) as kobo from ledger_entries
    where account = ${account}`.execute(ctx.db);
  return rows[0].kobo;
}

/** A server whose books are audited after every test. */
export async function startMoneyServer(options = {}) {
  const server = await startTestServer(options);
  const { ctx, standIns } = server;

  afterEach(async () => {
    standIns.reset();
    expect(await auditBooks(ctx.db)).toEqual([]);
  });

  /** The references of an order's attempts, oldest first. */
  async function attemptsOf({ ref }: Placed) {
    const { rows } = await sql<{ providerRef: string }>`
      select provider_ref from payments join orders on orders.id = order_id
      where ref = ${ref} order by payments.seq`.execute(ctx.db);
    return rows.map(row => row.providerRef);
  }

  return {
    ...server,
    paystack: standIns.paystack,
    attemptsOf,
    stall: (itemFields = {}) => openStall(server, itemFields),
    staff: <Result>(act: (tx: Tx) => Promise<Result>) =>
      inTransaction(ctx, act),
    dev: (control: string, body: object) =>
      server.anyone.post(`/dev/${control}`, body),
    /** Sends a webhook of the test's own making, signed as the processor would. */
    webhook(event: string, data: object) {
      const body = JSON.stringify({
        event,
        data: { domain: 'test', currency: 'NGN', ...data },
      });
      return server.anyone.send(
        'POST',
        '/webhooks/paystack',
        Buffer.from(body),
        {
          'content-type': 'application/json',
          ...standIns.paystack.webhooks.sign(body),
        },
      );
    },
    refundsOf: ({ ref }: Placed) =>
      standIns.paystack
        .statement()
        .refunds.filter(row => row.chargeReference.startsWith(ref)),
    /** What the buyer has been sent by SMS, newest first. */
    async textsTo({ buyerToken }: Placed) {
      const { buyerPhone } = await server.anyone.get(
        `/api/purchases/${buyerToken}`,
      );
      return (await server.outbox(buyerPhone)).map(({ body }) => body);
    },
  };
}
