import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  MINUTE_MS,
  later,
  type PaymentMethod,
  type PaymentStart,
} from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Tx } from '../../db/transaction';
import type { Write } from '../../db/writes';
import { GatewayError } from '../../gateways/gatewayError';
import { invalid } from '../../http/refusal';
import { links } from '../../links';
import { keyedHash } from '../../secrets';
import type { OrderRow } from '../timeline';
import { cryptoGatewayOf } from './receipts';
import type { PaymentRow } from './records';

const FIRST_CHECK_MS = 5 * MINUTE_MS;
const WATCHED_FOR_MS = 365 * DAY_MS;
const INVOICE_MINUTES = 30;

interface Attempt extends Pick<PaymentRow, 'id' | 'providerRef' | 'method'> {
  /** Committed before the provider hears the reference, so no webhook is a stranger. */
  record: Write;
}

export function paymentMethodsOf(ctx: Context): PaymentMethod[] {
  return ctx.gateways.crypto
    ? ['card', 'transfer', 'crypto']
    : ['card', 'transfer'];
}

export function requireMethod(ctx: Context, method: PaymentMethod): void {
  if (!paymentMethodsOf(ctx).includes(method)) {
    throw invalid('Pay by card or bank transfer', 'method');
  }
}

export function newAttempt(tx: Tx, order: OrderRow): Attempt {
  const { method } = order;
  const id = randomUUID();
  const providerRef = `${order.ref}-${id.slice(0, 8)}`;
  const provider = method === 'crypto' ? 'crypto' : 'paystack';
  const record = sql`
    insert into payments (
      id, order_id, method, provider, provider_ref, amount_kobo, check_at, created_at
    ) values (
      ${id}, ${order.id}, ${method}, ${provider}, ${providerRef},
      ${order.totalKobo}, ${later(tx.now, FIRST_CHECK_MS)}, ${tx.now}
    )`;
  return { id, providerRef, method, record };
}

function emailFor({ settings }: Context, order: OrderRow): string {
  const hash = keyedHash(settings.secret, 'buyer address', order.buyerPhone);
  const opaque = Buffer.from(hash, 'base64url').toString('hex', 0, 10);
  return order.buyerEmail ?? `buyer-${opaque}@${settings.buyerEmailDomain}`;
}

async function askForPage(
  ctx: Context,
  order: OrderRow,
  { providerRef, method }: Attempt,
): Promise<{ id: string | null; checkoutUrl: string }> {
  const request = {
    reference: providerRef,
    amountKobo: order.totalKobo,
    returnUrl: links.order(ctx, order.buyerToken),
  };
  if (method === 'crypto') {
    const msLeft = order.expiresAt.getTime() - ctx.clock.now().getTime();
    const minutesLeft = Math.max(1, Math.floor(msLeft / MINUTE_MS));
    return cryptoGatewayOf(ctx).createInvoice({
      ...request,
      expiresInMinutes: Math.min(INVOICE_MINUTES, minutesLeft),
    });
  }
  const checkoutUrl = await ctx.gateways.processor.startCharge({
    ...request,
    method,
    email: emailFor(ctx, order),
    label: order.buyerName,
  });
  return { id: null, checkoutUrl };
}

/** Gets the page where the buyer pays. Without one the order waits for a retry. */
export async function openCheckout(
  ctx: Context,
  order: OrderRow,
  attempt: Attempt,
): Promise<PaymentStart> {
  const update = ctx.db.updateTable('payments').where('id', '=', attempt.id);
  try {
    const { id, checkoutUrl } = await askForPage(ctx, order, attempt);
    // Needed only to look an invoice up, or to answer a repeated request.
    if (id || order.idempotencyHash) {
      await update.set({ checkoutUrl, providerId: id ?? undefined }).execute();
    }
    return { checkoutUrl };
  } catch (err) {
    if (!(err instanceof GatewayError)) {
      throw err;
    }
    ctx.log.warn({ err }, 'a checkout page could not be opened');
    // Nobody can pay on a page whose address was never handed out.
    await update
      .set({ stage: 'abandoned', checkAt: null })
      .where('stage', '=', 'open')
      .execute();
    return { checkoutUrl: null };
  }
}

/**
 * A checkout page cannot be closed, so it is asked about at doubling intervals,
 * long after its order has ended.
 */
export async function scheduleNextCheck(
  ctx: Context,
  payment: PaymentRow,
): Promise<void> {
  const now = ctx.clock.now();
  const age = now.getTime() - payment.createdAt.getTime();
  const watched = age < WATCHED_FOR_MS;
  await sql`
    update payments set
      check_at = ${watched ? later(now, age) : null},
      stage = case when stage = 'open' and not ${watched} then 'abandoned' else stage end
    where id = ${payment.id} and check_at is not null`.execute(ctx.db);
}
