import { nairaDigits } from '@rumfa/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Faults } from '../faults';
import { keyIn, wireApi } from '../loopback';
import {
  STORE_ID,
  invoiceOnWire,
  openClaim,
  openInvoice,
  requireClaim,
  requireInvoice,
  type ClaimRow,
  type CoinStore,
} from './invoices';
import { claimPath, invoicePath } from './pages';

export const BTCPAY_KEY = 'standin000000000000000000000000000000000';

const STORE = `/api/v1/stores/${STORE_ID}`;

/** Each route is named for the adapter's method that calls it. */
const ROUTES = {
  createInvoice: ['POST', `${STORE}/invoices`],
  findInvoice: ['GET', `${STORE}/invoices/:key`],
  createRefundClaim: ['POST', `${STORE}/invoices/:key/refund`],
  findRefundClaim: ['GET', `${STORE}/pull-payments`],
  readClaim: ['GET', '/api/v1/pull-payments/:key'],
  isClaimPaid: ['GET', '/api/v1/pull-payments/:key/payouts'],
} as const;

export type CryptoCall = keyof typeof ROUTES;

export function btcPayApiRoutes(
  store: CoinStore,
  faults: Faults<CryptoCall>,
  pagesUrl?: string,
): (scope: FastifyInstance) => Promise<void> {
  const originFor = (request: FastifyRequest): string =>
    pagesUrl ?? request.server.listeningOrigin;
  const claimOnWire = (request: FastifyRequest, claim: ClaimRow): object => ({
    id: claim.id,
    description: claim.note,
    amount: nairaDigits(claim.amountKobo),
    currency: 'NGN',
    viewLink: originFor(request) + claimPath(claim.id),
  });

  return wireApi({
    routes: ROUTES,
    faults,
    authorization: `token ${BTCPAY_KEY}`,
    errorBody: ({ code, message }) => ({ code, message }),
    answers: {
      createInvoice(request) {
        const invoice = openInvoice(store, request.body);
        const checkoutLink = originFor(request) + invoicePath(invoice.id);
        return { ...invoiceOnWire(store, invoice), checkoutLink };
      },
      findInvoice: request =>
        invoiceOnWire(store, requireInvoice(store, keyIn(request))),
      createRefundClaim: request =>
        claimOnWire(request, openClaim(store, keyIn(request), request.body)),
      findRefundClaim: request =>
        [...store.claims.values()].map(claim => claimOnWire(request, claim)),
      readClaim: request =>
        claimOnWire(request, requireClaim(store, keyIn(request))),
      isClaimPaid(request) {
        const { paid, amountKobo } = requireClaim(store, keyIn(request));
        const originalAmount = nairaDigits(amountKobo);
        return paid ? [{ state: 'Completed', originalAmount }] : [];
      },
    },
  });
}
