import type { Order } from '@rumfa/contract';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { DASHBOARD_NOTE } from '../../../dev/standIns/paystack/refunds';
import { OPENING_STOCK, moneyTasks, type Trade } from './trade';

function sum<Row>(rows: Row[], amountOf: (row: Row) => number) {
  return rows.reduce((total, row) => total + amountOf(row), 0);
}

const kobo = (rows: { amountKobo: number }[]) =>
  sum(rows, row => row.amountKobo);

/** Each payment as the providers know it, with how much of it they gave back. */
function paymentsTo(trade: Trade) {
  const { charges, refunds, chargebacks, invoices, claims } =
    trade.atProviders();
  const returns = [
    ...refunds.filter(row => row.status !== 'failed'),
    ...chargebacks.filter(row => row.status === 'lost'),
  ];
  return [
    ...charges.map(({ reference, amountKobo, currency }) => ({
      reference,
      account: currency === 'NGN' ? 'processor' : 'foreign',
      paid: amountKobo,
      givenAtDashboard: kobo(
        refunds.filter(
          row =>
            row.chargeReference === reference &&
            row.note === DASHBOARD_NOTE &&
            row.status === 'processed',
        ),
      ),
      kept:
        amountKobo -
        kobo(returns.filter(row => row.chargeReference === reference)),
    })),
    ...invoices.map(({ id, reference, paidKobo }) => ({
      reference,
      account: 'crypto',
      paid: paidKobo,
      givenAtDashboard: 0,
      kept: paidKobo - kobo(claims.filter(row => row.invoiceId === id)),
    })),
  ];
}

function expectEachPaymentKeptOrReturnedOnce(trade: Trade, sales: Order[]) {
  const kept = paymentsTo(trade)
    .filter(payment => payment.kept !== 0)
    .map(({ reference, account, paid, kept: amount, givenAtDashboard }) => {
      expect(account).not.toBe('foreign');
      return [reference.replace(/-\w+$/, ''), paid, amount + givenAtDashboard];
    });
  expect(kept.sort()).toEqual(
    sales.map(({ ref, totalKobo }) => [ref, totalKobo, totalKobo]).sort(),
  );
}

async function expectSellerPaidTheirShare(trade: Trade, sales: Order[]) {
  const { availableKobo, heldKobo, debtKobo } = await trade.stall.payouts();
  const sent = trade
    .atProviders()
    .transfers.filter(row => row.status === 'success');
  const shareOf = (order: Order) => order.sellerShareKobo;
  const standing = paymentsTo(trade).filter(payment => payment.kept !== 0);
  expect(kobo(sent) + availableKobo + heldKobo - debtKobo).toBe(
    sum(sales, shareOf) - sum(standing, row => row.givenAtDashboard),
  );
  expect(heldKobo).toBe(
    sum(
      sales.filter(order => order.escrow === 'held'),
      shareOf,
    ),
  );
  expect(availableKobo - debtKobo).toBeLessThan(100_00);
}

async function expectLedgerToMatchProviders(trade: Trade) {
  const { rows } = await sql<{ account: string; holds: number }>`
    select account, -sum(kobo) as holds from ledger_entries
    where store_id = ${trade.stall.storeId} and cause not like 'funding:%'
    group by account`.execute(trade.server.ctx.db);
  const holds = (name: string) =>
    rows.find(row => row.account === name)?.holds ?? 0;
  const keptIn = (name: string) =>
    sum(
      paymentsTo(trade).filter(row => row.account === name),
      row => row.kept,
    );
  const { charges, transfers } = trade.atProviders();
  const sent = transfers.filter(row => row.status === 'success');
  const costs = sum(
    [...charges.filter(row => row.currency === 'NGN'), ...sent],
    row => row.costKobo,
  );
  expect(holds('processor')).toBe(keptIn('processor') - kobo(sent) - costs);
  expect(holds('crypto')).toBe(keptIn('crypto'));
}

async function expectStockToMatchSales({ stall }: Trade, sales: Order[]) {
  const lines = sales.flatMap(order => order.lines);
  const counted = (await stall.get('/api/items')).data
    .filter((item: any) => item.type === 'product')
    .flatMap((item: any) => (item.options.length > 0 ? item.options : item));
  for (const { id, stock } of counted) {
    const sold = lines.filter(line => (line.optionId ?? line.itemId) === id);
    expect(stock).toBe(OPENING_STOCK - sum(sold, line => line.qty));
  }
  expect(lines.filter(line => line.kind === 'custom').length).toBeLessThan(2);
}

/** Holds a finished sequence against the providers' books rather than our own. */
export async function expectEveryKoboPlaced(trade: Trade) {
  const orders: Order[] = (await trade.stall.get('/api/orders?limit=100')).data;
  const sales = orders.filter(
    order => order.paidAt && order.status !== 'refunded',
  );
  expect(await moneyTasks(trade)).toEqual([]);
  expectEachPaymentKeptOrReturnedOnce(trade, sales);
  await expectSellerPaidTheirShare(trade, sales);
  await expectLedgerToMatchProviders(trade);
  await expectStockToMatchSales(trade, sales);
}
