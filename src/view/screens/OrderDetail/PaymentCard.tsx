import {
  escrowLabel,
  formatDateAndTime,
  methodLabels,
  type Order,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { Pill, SectionPanel, ValueRow } from '../../elements';

export function PaymentCard({ order }: { order: Order }): ReactElement {
  const releasing = order.status === 'shipped' && order.escrow === 'held';
  return (
    <SectionPanel
      title="Payment"
      right={
        order.flagged && (
          <Pill tone="bad" icon="alert" label="Flagged for review" />
        )
      }
    >
      <ValueRow label="Method" value={methodLabels[order.method]} />
      {order.paidAt && (
        <ValueRow label="Paid on" value={formatDateAndTime(order.paidAt)} />
      )}
      <ValueRow label="Escrow" value={escrowLabel(order)} />
      {releasing && order.autoReleaseAt && (
        <ValueRow
          label="Released by"
          value={formatDateAndTime(order.autoReleaseAt)}
        />
      )}
    </SectionPanel>
  );
}
