import {
  formatDateAndTime,
  formatNaira,
  type MoneyNote,
  type Store,
} from '@rumfa/contract';
import type { PayoutProblem } from '../../db/tables/money';
import type { StoreBalances } from '../ledger';
import { MIN_PAYOUT_KOBO, isTooSmall } from './queue';
import type { PayoutRow } from './records';

export type PayoutStanding = Pick<
  PayoutRow,
  'stage' | 'amountKobo' | 'problem' | 'destination'
> & { checkAt: Date | string | null };

export type Payee = Pick<Store, 'suspended' | 'payoutsPausedUntil'>;

const problems: Record<PayoutProblem, string> = {
  low_balance:
    'Waiting for our payment processor to settle, usually by the next working day. We send it as soon as it does',
  needs_approval:
    'Waiting for Rumfa to approve the transfer. Our staff have been told',
  with_staff: 'Rumfa staff are paying this to you directly',
  withdrawn: 'We stopped this payout to take off what you owe',
  refused: 'Your account could not receive this payout',
  failed: 'Your bank did not accept this payout',
  reversed: 'Your bank sent this payout back',
};

export function destinationOf(store: Store): string {
  return `${store.bankName} account ending ${store.accountNumber.slice(-4)}`;
}

/** Why a store may not be paid now, and until when if that is known. */
export function stoppageOf(
  { suspended, payoutsPausedUntil }: Payee,
  now: Date,
): { why: string; until: Date | null } | null {
  if (suspended) {
    const why = 'Payouts are frozen while your store is suspended';
    return { why, until: null };
  }
  const until = new Date(payoutsPausedUntil ?? 0);
  const why = `Your payout account was changed, so for your safety payouts wait until ${formatDateAndTime(
    until,
  )}`;
  return until > now ? { why, until } : null;
}

function whyOpen(payout: PayoutStanding, now: Date): string {
  if (payout.amountKobo === 0) {
    return 'This money goes towards what you owe';
  }
  if (isTooSmall(payout)) {
    return `Banks take no transfer under ${formatNaira(
      MIN_PAYOUT_KOBO,
    )}, so this goes out with your next sale`;
  }
  const when = formatDateAndTime(payout.checkAt ?? now);
  return payout.problem
    ? `The last try did not reach your bank. Check your payout account; we try again on ${when}`
    : `Goes to your bank on ${when}`;
}

/** Why a payout waits and until when, where it went, or why it failed. */
export function payoutNote(
  payout: PayoutStanding,
  payee: Payee,
  now: Date,
): string {
  const problem = payout.problem && problems[payout.problem];
  const stopped = stoppageOf(payee, now)?.why;
  switch (payout.stage) {
    case 'open':
      return stopped ?? whyOpen(payout, now);
    case 'sending':
      return stopped ?? problem ?? 'Being sent to your bank now';
    case 'pending':
      return `On its way to your ${payout.destination}`;
    case 'paid':
      return payout.destination
        ? `Paid to your ${payout.destination}`
        : 'Paid to you directly by Rumfa staff';
    case 'failed':
      return `${problem}, so the money returned to your available balance`;
  }
}

/** Each reason, other than a queued payout, that a store's money is waiting. */
export function balanceNotes({
  held,
  unfunded,
  debt,
}: StoreBalances): MoneyNote[] {
  const notes: [kobo: number, note: MoneyNote][] = [
    [
      debt,
      {
        tone: 'alarm',
        title: `You owe ${formatNaira(debt)}`,
        detail:
          'It went back to buyers, or was paid to you twice. It comes out of your next payouts.',
      },
    ],
    [
      unfunded,
      {
        tone: 'waiting',
        title: `${formatNaira(unfunded)} was paid in crypto`,
        detail:
          'It is yours, and joins a payout as soon as our staff have changed it to naira.',
      },
    ],
    [
      held,
      {
        tone: 'info',
        title: `${formatNaira(held)} is held in escrow`,
        detail:
          'Each order is released when its buyer confirms, or 72 hours after you send it. A disputed order waits until it is settled.',
      },
    ],
  ];
  return notes.filter(([kobo]) => kobo > 0).map(([, note]) => note);
}
