import { createHmac } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { BtcPaySettings } from '../../../server/src/gateways/btcpay/api';
import { Faults } from '../faults';
import { serveOnLoopback, type StandInOptions } from '../loopback';
import { tablesInMemory } from '../tables';
import { Webhooks } from '../webhooks';
import { BTCPAY_KEY, btcPayApiRoutes, type CryptoCall } from './api';
import {
  STORE_ID,
  findInvoice,
  payInvoice,
  takeClaim,
  type ClaimRow,
  type CoinPayment,
  type CoinStore,
  type InvoiceRow,
} from './invoices';
import { cryptoPages } from './pages';

const WEBHOOK_SECRET = 'standin-webhook-secret-000000000';

/** A BTCPay Server in which payments confirm on demand. */
export interface CryptoStandIn {
  settings: BtcPaySettings;
  faults: Faults<CryptoCall>;
  webhooks: Webhooks;
  pages(scope: FastifyInstance): Promise<void>;
  statement(): { invoices: InvoiceRow[]; claims: ClaimRow[] };
  findInvoice(reference: string): InvoiceRow | undefined;
  pay(reference: string, payment?: CoinPayment): void;
  takeClaim(claimId: string): void;
  reset(): void;
  close(): Promise<void>;
}

function signature(body: string): Record<string, string> {
  const hex = createHmac('sha256', WEBHOOK_SECRET).update(body).digest('hex');
  return { 'btcpay-sig': `sha256=${hex}` };
}

export async function startCryptoStandIn({
  clock = { now: () => new Date() },
  openTable = tablesInMemory,
  pagesUrl,
}: StandInOptions = {}): Promise<CryptoStandIn> {
  const webhooks = new Webhooks(openTable('crypto.webhooks'), signature);
  const store: CoinStore = {
    clock,
    webhooks,
    invoices: openTable('crypto.invoices'),
    claims: openTable('crypto.claims'),
  };
  const faults = new Faults<CryptoCall>();
  const pages = cryptoPages(store);
  const server = await serveOnLoopback(
    btcPayApiRoutes(store, faults, pagesUrl),
    pages,
  );
  return {
    settings: {
      baseUrl: server.url,
      storeId: STORE_ID,
      apiKey: BTCPAY_KEY,
      webhookSecret: WEBHOOK_SECRET,
    },
    faults,
    webhooks,
    pages,
    statement: () => ({
      invoices: [...store.invoices.values()].filter(row => row.outcome),
      claims: [...store.claims.values()],
    }),
    findInvoice: findInvoice.bind(null, store),
    pay: payInvoice.bind(null, store),
    takeClaim: takeClaim.bind(null, store),
    reset() {
      faults.clear();
      webhooks.mode = 'deliver';
    },
    close: () => server.close().then(() => webhooks.close()),
  };
}
