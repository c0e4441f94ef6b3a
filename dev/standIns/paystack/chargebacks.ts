import { later } from '@rumfa/contract';
import { conflict } from '../../../server/src/http/refusal';
import { announce, newId, type Books, type ChargebackRow } from './books';
import { chargeOnWire, chargeWithReference, saveCharge } from './charges';

const ANSWER_WITHIN_MS = 16 * 3600_000;

const STEPS = {
  open: { event: 'create', status: 'open', resolution: null },
  remind: { event: 'remind', status: 'open', resolution: null },
  won: { event: 'resolve', status: 'won', resolution: 'declined' },
  lost: { event: 'resolve', status: 'lost', resolution: 'auto-accepted' },
} as const;

export type ChargebackStep = keyof typeof STEPS;
export const chargebackSteps = Object.keys(STEPS) as ChargebackStep[];

/** A payment has one chargeback at most, which any step opens if need be. */
export function stepChargeback(
  books: Books,
  reference: string,
  step: ChargebackStep,
): void {
  let charge = chargeWithReference(books, reference);
  const earlier = books.chargebacks.get(reference);
  if (!charge.paidAt) {
    throw conflict('not_paid', 'Only a payment can be charged back');
  }
  if (earlier && earlier.status !== 'open') {
    throw conflict('already_resolved', 'That chargeback has ended');
  }
  const { event, status, resolution } = STEPS[step];
  const chargeback: ChargebackRow = {
    id: newId(),
    chargeReference: reference,
    amountKobo: charge.amountKobo,
    dueAt: later(books.clock.now(), ANSWER_WITHIN_MS).toISOString(),
    ...earlier,
    status,
  };
  books.chargebacks.set(reference, chargeback);
  if (status === 'lost') {
    charge = saveCharge(books, { ...charge, status: 'reversed' });
  }
  announce(books, `charge.dispute.${event}`, reference, {
    id: chargeback.id,
    domain: 'test',
    status: resolution ? 'resolved' : 'awaiting-merchant-feedback',
    resolution,
    category: 'chargeback',
    refund_amount: chargeback.amountKobo,
    currency: charge.currency,
    dueAt: chargeback.dueAt,
    resolvedAt: resolution && books.clock.now().toISOString(),
    transaction: chargeOnWire(charge),
    transaction_reference: null,
  });
}
