import formbody from '@fastify/formbody';
import { formatNaira } from '@rumfa/contract';
import type { FastifyInstance, FastifyReply } from 'fastify';
import {
  HostedPage,
  type Choice,
  type HostedRoute,
} from '../../pages/HostedPage';
import { sendPage, showErrorsAsPages } from '../../pages/page';
import type { Books, ChargeRow } from './books';
import {
  chargeWithReference,
  declineCharge,
  payCharge,
  rejectBankTransfer,
} from './charges';

export function checkoutPath(reference: string): string {
  return `/dev/paystack/checkout/${reference}`;
}

const CARD_DETAILS = {
  'Card number': '4084 0840 8408 4081',
  Expiry: '12 / 34',
  CVV: '408',
};

function transferDetails(charge: ChargeRow): Record<string, string> {
  return {
    Bank: 'Test Bank',
    'Account number': String(charge.id).slice(-10),
    'Valid for': '30 minutes',
  };
}

function choicesFor(charge: ChargeRow): Choice[] {
  return [
    { value: 'pay', label: `Pay ${formatNaira(charge.requestedKobo)}` },
    charge.channel === 'card'
      ? { value: 'decline', label: 'Have the card declined' }
      : { value: 'short', label: 'Send the wrong amount' },
  ];
}

function showCheckout(
  reply: FastifyReply,
  charge: ChargeRow,
  problem?: string,
): FastifyReply {
  const byCard = charge.channel === 'card';
  const title = byCard ? 'Pay by card' : 'Pay by bank transfer';
  return sendPage(
    reply,
    title,
    <HostedPage
      service="Paystack stand-in"
      title={title}
      payer={charge.label}
      amountKobo={charge.requestedKobo}
      details={byCard ? CARD_DETAILS : transferDetails(charge)}
      problem={problem}
      done={charge.paidAt ? 'This payment has been made.' : undefined}
      choices={choicesFor(charge)}
      backUrl={charge.cancelUrl}
    />,
  );
}

function callbackFor({ callbackUrl, reference }: ChargeRow): string {
  if (!callbackUrl) {
    return checkoutPath(reference);
  }
  const url = new URL(callbackUrl);
  url.searchParams.set('trxref', reference);
  url.searchParams.set('reference', reference);
  return url.href;
}

export function checkoutPages(
  books: Books,
): (scope: FastifyInstance) => Promise<void> {
  const path = checkoutPath(':key');
  return async scope => {
    await scope.register(formbody);
    showErrorsAsPages(scope);
    scope.get<HostedRoute>(path, ({ params }, reply) =>
      showCheckout(reply, chargeWithReference(books, params.key)),
    );
    scope.post<HostedRoute>(path, async ({ params, body }, reply) => {
      const charge = chargeWithReference(books, params.key);
      if (charge.paidAt) {
        return reply.redirect(callbackFor(charge), 303);
      }
      if (body?.choice === 'decline') {
        declineCharge(books, charge.reference);
        return showCheckout(reply, charge, 'The bank declined this card.');
      }
      if (body?.choice === 'short') {
        const half = Math.floor(charge.requestedKobo / 2);
        rejectBankTransfer(books, charge.reference, half);
        const problem = 'The wrong amount arrived, so it is being sent back.';
        return showCheckout(reply, charge, problem);
      }
      payCharge(books, charge.reference);
      await books.webhooks.finish();
      return reply.redirect(callbackFor(charge), 303);
    });
  };
}
