import { randomUUID } from 'node:crypto';
import { inTransaction, type Tx } from '../../../server/src/db/transaction';
import type { StaffTask } from '../../../server/src/features/casework';
import {
  decideOrder,
  dismissPayment,
  recordCryptoFunding,
  refundParkedPayment,
} from '../../../server/src/features/orders';
import { retryPayout } from '../../../server/src/features/payouts';
import { retryRefund } from '../../../server/src/features/refunds';
import { Refusal } from '../../../server/src/http/refusal';
import type { TestServer } from '../../support/testServer';
import { openStall, type Placed } from '../support';

export const OPENING_STOCK = 6;

let accounts = 1_000_000_000;

/** One store's part in a run: what it sells, and what its buyers have started. */
export async function openTrade(server: TestServer) {
  const { paystack, crypto } = server.standIns;
  const accountNumber = String(++accounts);
  const stock = OPENING_STOCK;
  const stall = await openStall(
    server,
    { stock, protectDefault: false },
    { accountNumber },
  );
  const options = [3333_33, 7000_01].map(priceKobo => ({
    id: randomUUID(),
    name: `At ${priceKobo}`,
    priceKobo,
    stock,
  }));
  const sized = await stall.addItem({ optionLabel: 'Size', options });
  const service = await stall.addItem({
    type: 'service',
    stock: null,
    priceKobo: 101_00,
    protectDefault: false,
  });
  const area = { id: randomUUID(), name: 'Fagge', feeKobo: 750_50 };
  await stall.patch('/api/store', {
    deliveryAreas: [area],
    pickupAddress: 'Stall 4',
  });
  const link = await stall.post('/api/pay-links', {
    id: randomUUID(),
    lines: [
      { itemId: stall.item.id, unitKobo: 4200_00, qty: 1 },
      { name: 'Wrapping', unitKobo: 99_99, qty: 2 },
    ],
  });
  const orders: Placed[] = [];
  const owns = (reference: string) =>
    orders.some(({ ref }) => reference.startsWith(ref));

  return {
    server,
    stall,
    area,
    link,
    orders,
    /** Each checkout page that a buyer has been sent to. */
    pages: [] as (string | null)[],
    /** Events, as name and reference, that we may have no cause to ask about. */
    surprises: [] as string[],
    goods: [
      { itemId: stall.item.id, optionId: null },
      ...options.map(({ id }) => ({ itemId: sized.id, optionId: id })),
      { itemId: service.id, optionId: null },
    ],
    /** This store's rows in the providers' own books. */
    atProviders() {
      const books = paystack.statement();
      const { invoices, claims } = crypto.statement();
      const ownInvoices = invoices.filter(row => owns(row.reference));
      return {
        charges: books.charges.filter(row => owns(row.reference)),
        refunds: books.refunds.filter(row => owns(row.chargeReference)),
        chargebacks: books.chargebacks.filter(row => owns(row.chargeReference)),
        transfers: books.transfers.filter(
          row => row.accountNumber === accountNumber,
        ),
        invoices: ownInvoices,
        claims: claims.filter(row =>
          ownInvoices.some(({ id }) => id === row.invoiceId),
        ),
      };
    },
  };
}

export type Trade = Awaited<ReturnType<typeof openTrade>>;

/** Staff may be refused, as anyone may. Any other error is a fault. */
export function asStaff({ server }: Trade, act: (tx: Tx) => Promise<void>) {
  return inTransaction(server.ctx, act).catch(error => {
    if (!(error instanceof Refusal)) {
      throw error;
    }
  });
}

const operations: Record<string, (tx: Tx, id: string) => Promise<void>> = {
  releaseOrder: (tx, id) => decideOrder(tx, id, 'release'),
  refundOrder: (tx, id) => decideOrder(tx, id, 'refund'),
  refundParkedPayment,
  dismissPayment,
  recordCryptoFunding,
  retryPayout,
  retryRefund,
};

export async function settleTask(
  trade: Trade,
  { actions: [action], id }: StaffTask,
) {
  if (action in operations) {
    await asStaff(trade, tx => operations[action](tx, id));
  }
}

/** An order that nobody ships is no fault in the books, and may stay as it is. */
export async function moneyTasks({ stall }: Trade) {
  return (await stall.tasks()).filter(task => task.kind !== 'overdue_order');
}
