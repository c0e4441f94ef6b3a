import {
  countOf,
  formatNaira,
  payoutLooks,
  type Payout,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import { Pill } from '../../parts/Pill';
import { Section } from '../../parts/Section';
import { stampOf } from '../wording';

export function LatestPayouts({ payouts }: { payouts: Payout[] }): VNode {
  return (
    <Section title="Latest payouts">
      {payouts.length === 0 && (
        <p class="quiet">This store has had no payout yet.</p>
      )}
      <ol class="ruled">
        {payouts.map(payout => (
          <li class="payment">
            <p class="spread">
              <b class="amount">{formatNaira(payout.amountKobo)}</b>
              <Pill {...payoutLooks[payout.status]} />
            </p>
            <p class="typed">The seller reads: {payout.note}</p>
            <p class="spread quiet">
              <span>
                {payout.orderRefs.length > 0 &&
                  `${countOf(payout.orderRefs.length, 'order')} · `}
                {stampOf(payout.sentAt ?? payout.createdAt)}
              </span>
              <span>{payout.providerRef}</span>
            </p>
          </li>
        ))}
      </ol>
    </Section>
  );
}
