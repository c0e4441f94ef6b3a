import {
  statusLabel,
  statusLooks,
  type SharedOrder,
  type Tone,
} from '@rumfa/contract';
import type { VNode } from 'preact';

export function Pill({ tone, label }: { tone: Tone; label: string }): VNode {
  return <span class={`pill tone-${tone}`}>{label}</span>;
}

export function StatusPill({
  order,
}: {
  order: Pick<SharedOrder, 'status' | 'fulfilment' | 'refundUnderWay'>;
}): VNode {
  return (
    <Pill tone={statusLooks[order.status].tone} label={statusLabel(order)} />
  );
}
