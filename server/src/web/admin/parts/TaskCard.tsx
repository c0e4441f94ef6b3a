import {
  formatDateAndTime,
  inLagos,
  type IconName,
  type Tone,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import type { StaffTask, StaffTaskKind } from '../../../features/casework';
import { Icon } from '../../parts/Icon';
import { paths } from '../paths';
import { amountOf } from '../wording';
import { ActionLinks } from './ActionLinks';
import { Subjects } from './Subjects';

const taskLooks: Record<StaffTaskKind, [IconName, Tone]> = {
  chargeback: ['card', 'bad'],
  unconfirmed_payment: ['offline', 'bad'],
  stuck_event: ['offline', 'bad'],
  failed_refund: ['refund', 'bad'],
  dispute: ['alert', 'accent'],
  stuck_payout: ['wallet', 'waiting'],
  stuck_refund: ['refund', 'waiting'],
  failed_payout: ['wallet', 'waiting'],
  payout_by_hand: ['bank', 'waiting'],
  crypto_to_fund: ['coin', 'info'],
  mismatched_payment: ['bank', 'info'],
  doubtful_payment: ['coin', 'info'],
  stray_event: ['search', 'neutral'],
  outside_refund: ['refund', 'waiting'],
  overdue_order: ['clock', 'neutral'],
  rejected_payment: ['bank', 'neutral'],
};

export function TaskCard({ task, now }: { task: StaffTask; now: Date }): VNode {
  const { kind, dueAt, orderRef } = task;
  const [icon, tone] = taskLooks[kind];
  const amount = amountOf(task);
  return (
    <article class="card entry task">
      <span class={`badge tone-${tone}`}>
        <Icon name={icon} />
      </span>
      <div>
        <h2>{task.title}</h2>
        <Subjects of={task} />
      </div>
      <p class="spread stake">
        {amount && <b class="amount">{amount}</b>}
        {dueAt ? (
          <span class="pill tone-alarm">
            {dueAt < now ? 'Was due' : 'Due'} {formatDateAndTime(dueAt)}
          </span>
        ) : (
          <span class="quiet">
            Waiting {inLagos(task.since).from(now, true)}
          </span>
        )}
      </p>
      <div class="about">
        {task.problem && <p class="typed">{task.problem}</p>}
        <p class="quiet">{task.advice}</p>
      </div>
      {kind === 'dispute' && orderRef ? (
        <div class="buttons">
          <a class="button small" href={paths.order(orderRef)}>
            Review dispute
          </a>
        </div>
      ) : (
        <ActionLinks actions={task.actions} id={task.id} />
      )}
    </article>
  );
}
