import { later } from '@rumfa/contract';
import { Refusal, conflict } from '../../../server/src/http/refusal';
import {
  announce,
  newId,
  type Books,
  type ChargebackRow,
  type RefundRow,
} from './books';
import { chargeOnWire, chargeWithReference, saveCharge } from './charges';

const ANSWER_WITHIN_MS = 16 * 3600_000;

const STEPS = {
  open: { event: 'create', status: 'open' },
  remind: { event: 'remind', status: 'open' },
  won: { event: 'resolve', status: 'won' },
  lost: { event: 'resolve', status: 'lost' },
} as const;

const RESOLUTIONS = { open: null, won: 'declined', lost: 'auto-accepted' };

export type ChargebackStep = keyof typeof STEPS;
export const chargebackSteps = Object.keys(STEPS) as ChargebackStep[];

export function chargebackWithId(books: Books, id: string): ChargebackRow {
  const found = [...books.chargebacks.values()].find(
    row => row.id === Number(id),
  );
  if (!found) {
    throw new Refusal(404, 'unknown', 'Dispute not found');
  }
  return found;
}

export function chargebackOnWire(
  books: Books,
  chargeback: ChargebackRow,
): object {
  const charge = chargeWithReference(books, chargeback.chargeReference);
  const resolution = RESOLUTIONS[chargeback.status];
  return {
    id: chargeback.id,
    domain: 'test',
    status: resolution ? 'resolved' : 'awaiting-merchant-feedback',
    resolution,
    category: 'chargeback',
    refund_amount: chargeback.amountKobo,
    currency: charge.currency,
    dueAt: chargeback.dueAt,
    transaction: chargeOnWire(charge),
    transaction_reference: null,
  };
}

/** Paystack lists a lost chargeback among the refunds too. */
export function chargebackRefunds(books: Books): RefundRow[] {
  return [...books.chargebacks.values()]
    .filter(row => row.status === 'lost')
    .map(row => ({
      ...row,
      chargebackId: row.id,
      chargeId: chargeWithReference(books, row.chargeReference).id,
      status: 'processed',
      currency: 'NGN',
      note: '',
      createdAt: row.updatedAt,
    }));
}

/** A payment has one chargeback at most, which any step opens if need be. */
export function stepChargeback(
  books: Books,
  reference: string,
  step: ChargebackStep,
): void {
  const charge = chargeWithReference(books, reference);
  const earlier = books.chargebacks.get(reference);
  if (!charge.paidAt) {
    throw conflict('not_paid', 'Only a payment can be charged back');
  }
  if (earlier && earlier.status !== 'open') {
    throw conflict('already_resolved', 'That chargeback has ended');
  }
  const { event, status } = STEPS[step];
  const chargeback: ChargebackRow = {
    id: newId(),
    chargeReference: reference,
    amountKobo: charge.amountKobo,
    dueAt: later(books.clock.now(), ANSWER_WITHIN_MS).toISOString(),
    ...earlier,
    status,
    updatedAt: books.clock.now().toISOString(),
  };
  books.chargebacks.set(reference, chargeback);
  if (status === 'lost') {
    saveCharge(books, { ...charge, status: 'reversed' });
  }
  announce(
    books,
    `charge.dispute.${event}`,
    reference,
    chargebackOnWire(books, chargeback),
  );
}
