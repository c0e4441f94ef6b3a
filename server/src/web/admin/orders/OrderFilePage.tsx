import {
  escrowLabel,
  fellThrough,
  formatNaira,
  methodLabels,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import type { OrderFile } from '../../../features/desk';
import { StatusPill } from '../../parts/Pill';
import { Section } from '../../parts/Section';
import { Timeline } from '../../parts/Timeline';
import { ActionLinks } from '../parts/ActionLinks';
import { DecisionList } from '../parts/DecisionList';
import { Figures } from '../parts/Figures';
import { Frame } from '../parts/Frame';
import { TaskCard } from '../parts/TaskCard';
import { stampOf } from '../wording';
import { DisputeCase } from './DisputeCase';
import { Listing } from './Listing';
import { OrderChat } from './OrderChat';
import { Parties } from './Parties';
import { Payments } from './Payments';
import { Postings } from './Postings';

function Summary({ order }: OrderFile): VNode {
  const earned = (kobo: number): string =>
    formatNaira(fellThrough(order) ? 0 : kobo);
  return (
    <>
      <div>
        <div class="title-line">
          <h1 class="typed">{order.ref}</h1>
          <StatusPill order={order} />
        </div>
        <p class="quiet">
          {order.protected ? 'Protected' : 'Not protected'} ·{' '}
          {methodLabels[order.method]} · {stampOf(order.createdAt)}
        </p>
      </div>
      <Figures
        figures={{
          Total: formatNaira(order.totalKobo),
          Escrow: escrowLabel(order),
          'Seller’s share': earned(order.sellerShareKobo),
          'Our fee': earned(order.feeKobo),
        }}
      />
    </>
  );
}

export function OrderFilePage({
  file,
  now,
}: {
  file: OrderFile;
  now: Date;
}): VNode {
  const { order, actions, decisions } = file;
  const tasks = file.tasks.filter(({ kind }) => kind !== 'dispute');
  return (
    <Frame title={order.ref} tab="Orders" hero={<Summary {...file} />}>
      {tasks.map(task => (
        <TaskCard task={task} now={now} />
      ))}
      {order.dispute && <DisputeCase file={file} dispute={order.dispute} />}
      <div class="columns">
        <div class="stack">
          <Listing {...file} />
          <Section title="Timeline">
            <Timeline order={order} />
          </Section>
          {file.chat && <OrderChat {...file.chat} />}
          {decisions.length > 0 && (
            <Section title="Decisions">
              <DecisionList decisions={decisions} />
            </Section>
          )}
        </div>
        <div class="stack">
          <Parties {...file} />
          <Payments {...file} />
          <Postings {...file} />
          {!order.dispute && actions.length > 0 && (
            <Section title="Step in">
              <p class="quiet">
                Nobody has reported a problem. Refund it only if the seller
                cannot or will not.
              </p>
              <ActionLinks actions={actions} id={order.id} />
            </Section>
          )}
        </div>
      </div>
    </Frame>
  );
}
