import { sql } from 'kysely';
import { expect } from 'vitest';
import { sumOf } from '../../../dev/standIns/paystack/books';
import { isOpenRefund } from '../../../dev/standIns/paystack/refunds';
import { decideOrder } from '../../../server/src/features/orders';
import type { Reply } from '../../support/client';
import { newPhone } from '../../support/market';
import type { Placed } from '../support';
import type { Step } from './scripts';
import { asStaff, settleTask, type Trade } from './trade';

type Play = (trade: Trade, step: Step) => Promise<unknown>;

const UNDER_WAY = ['paid', 'shipped', 'disputed'];

function oneOf<Row>(rows: readonly Row[], { pick }: Step): Row {
  return rows[pick % rows.length];
}

async function answered(request: Promise<Reply>) {
  const reply = await request;
  expect(reply.status).toBeLessThan(500);
  return reply;
}

/** Acts on an order that suits, or failing that on one that should refuse. */
function onOrder(
  statuses: string[],
  act: (
    trade: Trade,
    order: Placed & { id: string },
    step: Step,
  ) => Promise<unknown>,
): Play {
  return async (trade, step) => {
    const { rows } = await sql<Placed & { id: string; status: string }>`
      select id, ref, buyer_token, status from orders
      where store_id = ${trade.stall.storeId} order by seq`.execute(
      trade.server.ctx.db,
    );
    const suiting = rows.filter(order => statuses.includes(order.status));
    const order = oneOf(suiting, step) ?? oneOf(rows, step);
    if (order) {
      await Promise.all([
        act(trade, order, step),
        step.doubleTap && act(trade, order, step),
      ]);
    }
  };
}

const bySeller = (statuses: string[], action: string) =>
  onOrder(statuses, ({ stall }, order) => answered(stall.act(order, action)));

const byBuyer = (statuses: string[], action: string, body?: object) =>
  onOrder(statuses, ({ stall }, order) =>
    answered(stall.buyerAct(order, action, body)),
  );

async function sendMoney(trade: Trade, step: Step, ref = '') {
  const { paystack, crypto } = trade.server.standIns;
  const { rows } = await sql<{ reference: string; amountKobo: number }>`
    select provider_ref as reference, amount_kobo
    from payments join orders on orders.id = order_id
    where store_id = ${trade.stall.storeId} and starts_with(ref, ${ref})
    order by payments.seq`.execute(trade.server.ctx.db);
  const isOpen = (id: string) => trade.pages.some(page => page?.endsWith(id));
  const unpaid = rows.filter(({ reference }) => {
    const invoice = crypto.findInvoice(reference);
    return invoice
      ? isOpen(invoice.id) && !invoice.outcome
      : isOpen(reference) && !paystack.findCharge(reference)?.paidAt;
  });
  if (unpaid.length === 0 || step.payment === 'none') {
    return;
  }
  const { reference, amountKobo } = oneOf(unpaid, step);
  const payment = {
    once: {},
    repeated: { deliveries: 3 },
    lost: { deliveries: 0 },
    short: { amountKobo: amountKobo - 1 },
    foreign: { currency: 'USD', outcome: 'late' as const },
    bounced: { outcome: 'unconfirmed' as const },
  }[step.payment];
  if (crypto.findInvoice(reference)) {
    crypto.pay(reference, payment);
  } else if (step.payment === 'bounced') {
    paystack.rejectBankTransfer(reference, amountKobo + 1);
  } else {
    paystack.pay(reference, payment);
  }
}

async function checkOut(trade: Trade, step: Step, request: Promise<Reply>) {
  const { status, body } = await answered(request);
  if (status === 201) {
    trade.orders.push(body);
    trade.pages.push(body.checkoutUrl);
    await sendMoney(trade, step, body.ref);
  }
}

/** A bank sides with the merchant who shows that it has already refunded. */
export function decideChargeback(
  trade: Trade,
  reference: string,
  forBuyer: boolean,
) {
  const refunded = trade
    .atProviders()
    .refunds.some(
      row => row.chargeReference === reference && row.status !== 'failed',
    );
  trade.server.standIns.paystack.chargeback(
    reference,
    forBuyer && !refunded ? 'lost' : 'won',
  );
}

export const plays: Record<Step['kind'], Play> = {
  buy(trade, step) {
    const lines = [{ ...oneOf(trade.goods, step), qty: step.qty }];
    if (step.pick % 5 === 0) {
      lines.push({ ...trade.goods[step.qty], qty: 1 });
    }
    const delivery = oneOf(['pickup', 'pickup', trade.area.id], step);
    return checkOut(
      trade,
      step,
      trade.stall.tryOrder(lines, { method: step.method, delivery }),
    );
  },
  buyByLink(trade, step) {
    const path = `/api/offers/${trade.link.url.split('/').at(-1)}/orders`;
    const buy = () =>
      checkOut(
        trade,
        step,
        trade.server.anyone.send('POST', path, {
          buyerName: 'Test Buyer',
          buyerPhone: newPhone(),
          method: step.method,
          address: '1 Market Road, Kano',
          delivery: oneOf(['pickup', trade.area.id], step),
        }),
      );
    return Promise.all([buy(), step.doubleTap && buy()]);
  },
  pay: (trade, step) => sendMoney(trade, step),
  payAgain: onOrder(['awaiting_payment'], async (trade, order, { method }) => {
    const { body } = await answered(
      trade.stall.buyerAct(order, 'pay', { method }),
    );
    trade.pages.push(body.checkoutUrl);
  }),
  confirm: byBuyer(['shipped', 'disputed'], 'confirm'),
  dispute: byBuyer(['shipped'], 'dispute', { reason: 'Torn' }),
  ship: bySeller(['paid'], 'ship'),
  protect: bySeller(['awaiting_payment', 'paid', 'shipped'], 'protect'),
  refund: bySeller(UNDER_WAY, 'refund'),
  cancel: bySeller(['awaiting_payment'], 'cancel'),
  decide: onOrder(UNDER_WAY, (trade, { id }) =>
    Promise.all([
      asStaff(trade, tx => decideOrder(tx, id, 'release')),
      asStaff(trade, tx => decideOrder(tx, id, 'refund')),
    ]),
  ),
  withdrawLink: ({ stall, link }) =>
    answered(stall.send('POST', `/api/pay-links/${link.id}/withdraw`)),
  async chargeback(trade, step) {
    const { charges, chargebacks } = trade.atProviders();
    const open = chargebacks.find(row => row.status === 'open');
    const fresh = charges.filter(
      ({ currency, reference }) =>
        currency === 'NGN' &&
        !chargebacks.some(row => row.chargeReference === reference),
    );
    if (open) {
      decideChargeback(trade, open.chargeReference, step.qty > 1);
    } else if (fresh.length > 0) {
      trade.server.standIns.paystack.chargeback(
        oneOf(fresh, step).reference,
        'open',
      );
    }
  },
  async refundAtDashboard(trade, step) {
    const { charges, refunds } = trade.atProviders();
    const { paystack } = trade.server.standIns;
    const charge = oneOf(charges, step);
    if (
      !charge ||
      charge.status === 'reversed' ||
      paystack.behaviour.balance === 'low'
    ) {
      return;
    }
    const { reference, amountKobo } = charge;
    const gone = sumOf(
      refunds.filter(
        row => row.chargeReference === reference && row.status !== 'failed',
      ),
    );
    const inPart = gone === 0 && step.doubleTap;
    const kobo = inPart ? Math.floor(amountKobo / 2) : amountKobo - gone;
    if (kobo > 0) {
      paystack.refundAtDashboard(reference, kobo);
    }
  },
  async endRefund(trade, step) {
    const open = oneOf(trade.atProviders().refunds.filter(isOpenRefund), step);
    if (open) {
      const ending = step.doubleTap ? 'failed' : 'processed';
      trade.server.standIns.paystack.endRefund(open.id, ending);
    }
  },
  async succeedLate(trade, step) {
    const { transfers } = trade.atProviders();
    const failed = transfers.filter(row => row.status === 'failed');
    if (failed.length > 0) {
      const { reference } = oneOf(failed, step);
      trade.server.standIns.paystack.endTransfer(reference, 'success');
      trade.surprises.push(`transfer.success ${reference}`);
    }
  },
  async endTransfer(trade, step) {
    const live = trade
      .atProviders()
      .transfers.filter(
        row => row.status !== 'failed' && row.status !== 'reversed',
      );
    if (live.length > 0) {
      const { reference, status } = oneOf(live, step);
      const ending = step.doubleTap ? 'failed' : 'success';
      trade.server.standIns.paystack.endTransfer(
        reference,
        status === 'success' ? 'reversed' : ending,
      );
    }
  },
  workQueue: async trade =>
    Promise.all(
      (await trade.stall.tasks()).map(task => settleTask(trade, task)),
    ),
  repeatWebhooks(trade, step) {
    const { charges, invoices, transfers } = trade.atProviders();
    const chosen = oneOf([...charges, ...invoices, ...transfers], step);
    const { paystack, crypto } = trade.server.standIns;
    return Promise.all(
      [paystack, crypto].map(({ webhooks }) =>
        webhooks.resend(({ reference }) => reference === chosen?.reference),
      ),
    );
  },
};
