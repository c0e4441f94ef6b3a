import type { Dispute } from '@rumfa/contract';
import type { VNode } from 'preact';
import type { OrderFile } from '../../../features/desk';
import { DisputeSides } from '../../parts/DisputeSides';
import { Section } from '../../parts/Section';
import { ActionLinks } from '../parts/ActionLinks';
import { stampOf } from '../wording';

const standings: Record<Dispute['outcome'], string> = {
  open: 'Weigh both sides against the listing and the timeline.',
  released: 'It ended with the money released to the seller.',
  refunded: 'It ended with a refund to the buyer.',
};

export function DisputeCase({
  file: { order, actions, frozen },
  dispute,
}: {
  file: OrderFile;
  dispute: Dispute;
}): VNode {
  return (
    <div class="case">
      <Section title="Dispute">
        <DisputeSides dispute={dispute} buyerTitle="The buyer’s report" />
        <div class="verdict">
          <p class="quiet">
            Reported on {stampOf(dispute.openedAt)}.{' '}
            {frozen && dispute.outcome === 'open'
              ? 'It cannot be decided until the bank ends the chargeback or refund.'
              : standings[dispute.outcome]}
          </p>
          <ActionLinks actions={actions} id={order.id} />
        </div>
      </Section>
    </div>
  );
}
