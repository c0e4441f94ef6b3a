import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Faults } from '../faults';
import { keyIn, wireApi } from '../loopback';
import { bankRows } from './banks';
import type { Books } from './books';
import {
  chargebackOnWire,
  chargebackRefunds,
  chargebackWithId,
} from './chargebacks';
import {
  chargeOnWire,
  chargeWithId,
  chargeWithReference,
  openCharge,
} from './charges';
import { checkoutPath } from './checkoutPages';
import { refundOnWire, retryRefund, startRefund } from './refunds';
import {
  resolveAccount,
  saveRecipient,
  startTransfer,
  transferOnWire,
  transferWithReference,
} from './transfers';

/** Each route is named for the client's method that calls it. */
const ROUTES = {
  startCharge: ['POST', '/transaction/initialize'],
  findCharge: ['GET', '/transaction/verify/:key'],
  findChargeById: ['GET', '/transaction/:key'],
  getChargeback: ['GET', '/dispute/:key'],
  listBanks: ['GET', '/bank'],
  resolveAccount: ['GET', '/bank/resolve'],
  createRecipient: ['POST', '/transferrecipient', 201],
  sendTransfer: ['POST', '/transfer'],
  findTransfer: ['GET', '/transfer/verify/:key'],
  createRefund: ['POST', '/refund'],
  listRefunds: ['GET', '/refund'],
  sendRefundToAccount: ['POST', '/refund/retry_with_customer_details/:key'],
} as const;

export type PaystackCall = keyof typeof ROUTES;
export const paystackCalls = Object.keys(ROUTES) as PaystackCall[];

export const PAYSTACK_KEY = 'sk_test_standin0000000000000000000000000';

// Far fewer than Paystack gives, so that this short list still takes two pages.
const BANKS_PER_PAGE = 20;

const listQuerySchema = z.object({
  next: z.coerce.number().default(0),
  page: z.coerce.number().default(1),
  perPage: z.coerce.number().max(100).default(50),
  transaction: z.string().optional(),
  from: z.iso.datetime().optional(),
});

function success(data: unknown, meta?: object): object {
  return { status: true, message: 'Done', data, meta };
}

function answersFrom(
  books: Books,
  pagesUrl?: string,
): Record<PaystackCall, (request: FastifyRequest) => object> {
  return {
    startCharge({ body, server }) {
      const { reference, id } = openCharge(books, body);
      const origin = pagesUrl ?? server.listeningOrigin;
      return success({
        authorization_url: origin + checkoutPath(reference),
        access_code: String(id),
        reference,
      });
    },
    findCharge: request =>
      success(chargeOnWire(chargeWithReference(books, keyIn(request)))),
    findChargeById: request =>
      success(chargeOnWire(chargeWithId(books, keyIn(request)))),
    getChargeback: request =>
      success(chargebackOnWire(books, chargebackWithId(books, keyIn(request)))),
    listBanks({ query }) {
      const start = listQuerySchema.parse(query).next;
      const end = start + BANKS_PER_PAGE;
      const next = end < bankRows.length ? String(end) : null;
      return success(bankRows.slice(start, end), { next });
    },
    resolveAccount: ({ query }) => success(resolveAccount(query)),
    createRecipient: ({ body }) => success(saveRecipient(books, body)),
    sendTransfer: ({ body }) =>
      success(transferOnWire(startTransfer(books, body))),
    findTransfer: request =>
      success(transferOnWire(transferWithReference(books, keyIn(request)))),
    createRefund: ({ body }) => success(refundOnWire(startRefund(books, body))),
    listRefunds({ query }) {
      const { transaction, from, page, perPage } = listQuerySchema.parse(query);
      const refunds = [...books.refunds.values(), ...chargebackRefunds(books)]
        .filter(
          row =>
            transaction === undefined || row.chargeId === Number(transaction),
        )
        .filter(row => !from || row.createdAt >= from)
        .map(refundOnWire);
      return success(refunds.slice((page - 1) * perPage, page * perPage));
    },
    sendRefundToAccount: request =>
      success(refundOnWire(retryRefund(books, keyIn(request), request.body))),
  };
}

export function paystackApiRoutes(
  books: Books,
  faults: Faults<PaystackCall>,
  pagesUrl?: string,
): (scope: FastifyInstance) => Promise<void> {
  return wireApi({
    routes: ROUTES,
    answers: answersFrom(books, pagesUrl),
    faults,
    authorization: `Bearer ${PAYSTACK_KEY}`,
    errorBody: ({ code, message }) => ({ status: false, message, code }),
  });
}
