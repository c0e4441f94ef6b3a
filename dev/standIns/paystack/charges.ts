import { z } from 'zod';
import { Refusal, conflict } from '../../../server/src/http/refusal';
import {
  announce,
  chargeCost,
  newId,
  type Books,
  type ChargeRow,
} from './books';

export interface Payment {
  amountKobo?: number;
  currency?: string;
  /** How many copies of the webhook go out at once; 0 loses it. */
  deliveries?: number;
}

const newChargeSchema = z.object({
  email: z
    .email('Invalid Email Address Passed')
    .refine(
      email => !/\.(local|test|example)$/i.test(email),
      'Invalid Email Address Passed',
    ),
  amount: z.int(),
  currency: z.literal('NGN'),
  reference: z.string().regex(/^[\w.=-]+$/),
  channels: z.tuple([z.enum(['card', 'bank_transfer'])]),
  label: z.string().optional(),
  callback_url: z.url().optional(),
  metadata: z.object({ cancel_action: z.url().optional() }).optional(),
});

export function openCharge(books: Books, body: unknown): ChargeRow {
  const asked = newChargeSchema.parse(body);
  const [channel] = asked.channels;
  if (asked.amount < (channel === 'card' ? 50_00 : 100_00)) {
    throw new Refusal(400, 'invalid_amount', 'Invalid Amount Sent');
  }
  if (books.charges.get(asked.reference)) {
    const message = 'Duplicate Transaction Reference';
    throw new Refusal(400, 'duplicate_reference', message);
  }
  return saveCharge(books, {
    id: newId(),
    reference: asked.reference,
    status: 'abandoned',
    channel,
    email: asked.email,
    label: asked.label ?? asked.email,
    requestedKobo: asked.amount,
    amountKobo: asked.amount,
    costKobo: 0,
    currency: asked.currency,
    paidAt: null,
    callbackUrl: asked.callback_url,
    cancelUrl: asked.metadata?.cancel_action,
  });
}

export function saveCharge(books: Books, charge: ChargeRow): ChargeRow {
  books.charges.set(charge.reference, charge);
  return charge;
}

function found(charge: ChargeRow | undefined): ChargeRow {
  if (!charge) {
    const message = 'Transaction reference not found.';
    throw new Refusal(400, 'transaction_not_found', message);
  }
  return charge;
}

export function chargeWithReference(
  books: Books,
  reference: string,
): ChargeRow {
  return found(books.charges.get(reference));
}

export function chargeWithId(books: Books, id: string): ChargeRow {
  return found([...books.charges.values()].find(row => row.id === Number(id)));
}

export function chargeOnWire(charge: ChargeRow): object {
  return {
    id: charge.id,
    domain: 'test',
    status: charge.status,
    reference: charge.reference,
    amount: charge.amountKobo,
    requested_amount: charge.requestedKobo,
    fees: charge.paidAt ? charge.costKobo : null,
    currency: charge.currency,
    channel: charge.channel,
    gateway_response: charge.paidAt ? 'Approved' : 'Not completed',
    paid_at: charge.paidAt,
    metadata: '',
    customer: { email: charge.email },
    authorization: charge.paidAt
      ? { authorization_code: `AUTH_${charge.id}`, last4: '4081' }
      : {},
  };
}

export function payCharge(
  books: Books,
  reference: string,
  payment: Payment = {},
): void {
  const charge = chargeWithReference(books, reference);
  if (charge.paidAt) {
    throw conflict('already_paid', 'That payment has been made already');
  }
  const amountKobo = payment.amountKobo ?? charge.requestedKobo;
  const paid = saveCharge(books, {
    ...charge,
    status: 'success',
    amountKobo,
    costKobo: chargeCost(amountKobo),
    currency: payment.currency ?? charge.currency,
    paidAt: books.clock.now().toISOString(),
  });
  const data = chargeOnWire(paid);
  announce(books, 'charge.success', reference, data, payment.deliveries);
}

/** No event tells of it, and the buyer may still pay on the same page. */
export function declineCharge(books: Books, reference: string): void {
  const charge = chargeWithReference(books, reference);
  if (!charge.paidAt) {
    saveCharge(books, { ...charge, status: 'failed' });
  }
}

/** A transfer of the wrong amount, which Paystack sends back by itself. */
export function rejectBankTransfer(
  books: Books,
  reference: string,
  amountKobo: number,
): void {
  const charge = chargeWithReference(books, reference);
  announce(books, 'bank.transfer.rejected', reference, {
    bank_transfer: {
      amount: String(amountKobo),
      message: 'incorrect amount sent',
      message_type: 'INCORRECT_AMOUNT',
      transaction_id: String(charge.id),
    },
    customer: { email: charge.email, domain: 'test' },
  });
}
