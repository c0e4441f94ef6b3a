import { createHmac } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { Faults } from '../faults';
import { serveOnLoopback, type StandInOptions } from '../loopback';
import { tablesInMemory } from '../tables';
import { Webhooks } from '../webhooks';
import { PAYSTACK_KEY, paystackApiRoutes, type PaystackCall } from './api';
import {
  GOOD_BEHAVIOUR,
  statementOf,
  type Behaviour,
  type Books,
  type ChargeRow,
  type Statement,
} from './books';
import { stepChargeback, type ChargebackStep } from './chargebacks';
import { payCharge, rejectBankTransfer, type Payment } from './charges';
import { checkoutPages } from './checkoutPages';
import { endRefund, refundAtDashboard, type RefundEnding } from './refunds';
import { endTransfer, type TransferEnding } from './transfers';

const SIGNING_SECRET = 'whsec_standin0000000000000000000000000';

/** What changes a record also starts its webhook, without waiting for it. */
export interface PaystackStandIn {
  url: string;
  secretKey: string;
  signingSecret: string;
  faults: Faults<PaystackCall>;
  webhooks: Webhooks;
  /** Assign to its fields to change how new transfers and refunds end. */
  behaviour: Behaviour;
  pages(scope: FastifyInstance): Promise<void>;
  statement(): Statement;
  findCharge(reference: string): ChargeRow | undefined;
  pay(reference: string, payment?: Payment): void;
  rejectBankTransfer(reference: string, amountKobo: number): void;
  chargeback(reference: string, step: ChargebackStep): void;
  refundAtDashboard(reference: string, amountKobo?: number): void;
  endTransfer(reference: string, ending: TransferEnding): void;
  endRefund(id: number | string, ending: RefundEnding): void;
  /** Ends every fault and odd behaviour. The records stay. */
  reset(): void;
  close(): Promise<void>;
}

function signatures(body: string, now: Date): Record<string, string> {
  const sign = (key: string, text: string): string =>
    createHmac('sha512', key).update(text).digest('hex');
  const time = Math.floor(now.getTime() / 1000);
  const timed = sign(SIGNING_SECRET, `${time}.${body}`);
  return {
    'x-paystack-signature': sign(PAYSTACK_KEY, body),
    'paystack-signature': `t=${time},v1=key1:${timed}`,
  };
}

function openBooks({
  clock = { now: () => new Date() },
  openTable = tablesInMemory,
}: StandInOptions): Books {
  return {
    clock,
    behaviour: { ...GOOD_BEHAVIOUR },
    webhooks: new Webhooks(openTable('paystack.webhooks'), body =>
      signatures(body, clock.now()),
    ),
    charges: openTable('paystack.charges'),
    recipients: openTable('paystack.recipients'),
    transfers: openTable('paystack.transfers'),
    refunds: openTable('paystack.refunds'),
    chargebacks: openTable('paystack.chargebacks'),
  };
}

/** Call `webhooks.sendTo` once the server that takes the events is known. */
export async function startPaystackStandIn(
  options: StandInOptions = {},
): Promise<PaystackStandIn> {
  const books = openBooks(options);
  const { webhooks, behaviour } = books;
  const faults = new Faults<PaystackCall>();
  const pages = checkoutPages(books);
  const server = await serveOnLoopback(
    paystackApiRoutes(books, faults, options.pagesUrl),
    pages,
  );
  return {
    url: server.url,
    secretKey: PAYSTACK_KEY,
    signingSecret: SIGNING_SECRET,
    faults,
    webhooks,
    behaviour,
    pages,
    statement: () => statementOf(books),
    findCharge: reference => books.charges.get(reference),
    pay: payCharge.bind(null, books),
    rejectBankTransfer: rejectBankTransfer.bind(null, books),
    chargeback: stepChargeback.bind(null, books),
    refundAtDashboard: refundAtDashboard.bind(null, books),
    endTransfer: endTransfer.bind(null, books),
    endRefund: endRefund.bind(null, books),
    reset() {
      faults.clear();
      webhooks.mode = 'deliver';
      Object.assign(behaviour, GOOD_BEHAVIOUR);
    },
    close: () => server.close().then(() => webhooks.close()),
  };
}
