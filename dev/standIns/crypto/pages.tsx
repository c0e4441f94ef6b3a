import formbody from '@fastify/formbody';
import { formatNaira } from '@rumfa/contract';
import type { FastifyInstance } from 'fastify';
import type { VNode } from 'preact';
import { HostedPage, type HostedRoute } from '../../pages/HostedPage';
import { sendPage, showErrorsAsPages } from '../../pages/page';
import {
  hasExpired,
  payInvoice,
  requireClaim,
  requireInvoice,
  takeClaim,
  type CoinPayment,
  type CoinStore,
} from './invoices';

const SERVICE = 'Crypto stand-in';
const KOBO_PER_BITCOIN = 150_000_000_00;

export const invoicePath = (id: string): string => `/dev/crypto/invoice/${id}`;
export const claimPath = (id: string): string => `/dev/crypto/claim/${id}`;

function coinDetails(kobo: number): Record<string, string> {
  return {
    Network: 'Bitcoin',
    'In coins': `${(kobo / KOBO_PER_BITCOIN).toFixed(8)} BTC`,
  };
}

function invoicePage(store: CoinStore, id: string): VNode {
  const invoice = requireInvoice(store, id);
  const isLate = !invoice.outcome && hasExpired(store, invoice);
  return (
    <HostedPage
      service={SERVICE}
      title="Pay with crypto"
      amountKobo={invoice.amountKobo}
      details={coinDetails(invoice.amountKobo)}
      problem={isLate ? 'This invoice has expired. Paying now is late.' : ''}
      done={invoice.outcome ? 'Coins have been sent for this invoice.' : ''}
      choices={[
        { value: 'pay', label: `Pay ${formatNaira(invoice.amountKobo)}` },
        { value: 'under', label: 'Send too little' },
        { value: 'over', label: 'Send too much' },
        { value: 'late', label: 'Send too late' },
      ]}
      backUrl={invoice.returnUrl}
    />
  );
}

function claimPage(store: CoinStore, id: string): VNode {
  const claim = requireClaim(store, id);
  return (
    <HostedPage
      service={SERVICE}
      title="Claim your refund"
      amountKobo={claim.amountKobo}
      details={coinDetails(claim.amountKobo)}
      done={claim.paid ? 'The coins have been sent to your wallet.' : ''}
      choices={[{ value: 'claim', label: 'Send to my wallet' }]}
      backUrl={requireInvoice(store, claim.invoiceId).returnUrl}
    />
  );
}

function paymentFor(choice: string | undefined, dueKobo: number): CoinPayment {
  switch (choice) {
    case 'under':
      return { amountKobo: Math.floor(dueKobo / 2) };
    case 'over':
      return { amountKobo: dueKobo * 2 };
    case 'late':
      return { outcome: 'late' };
    default:
      return {};
  }
}

export function cryptoPages(
  store: CoinStore,
): (scope: FastifyInstance) => Promise<void> {
  return async scope => {
    await scope.register(formbody);
    showErrorsAsPages(scope);
    scope.get<HostedRoute>(invoicePath(':key'), ({ params }, reply) =>
      sendPage(reply, 'Pay with crypto', invoicePage(store, params.key)),
    );
    scope.post<HostedRoute>(invoicePath(':key'), async (request, reply) => {
      const invoice = requireInvoice(store, request.params.key);
      if (!invoice.outcome) {
        const payment = paymentFor(request.body?.choice, invoice.amountKobo);
        payInvoice(store, invoice.id, payment);
        await store.webhooks.finish();
      }
      return reply.redirect(invoice.returnUrl, 303);
    });
    scope.get<HostedRoute>(claimPath(':key'), ({ params }, reply) =>
      sendPage(reply, 'Claim your refund', claimPage(store, params.key)),
    );
    scope.post<HostedRoute>(claimPath(':key'), ({ params }, reply) => {
      takeClaim(store, params.key);
      return reply.redirect(claimPath(params.key), 303);
    });
  };
}
