import type { VNode } from 'preact';
import type { Decision } from '../../../features/desk';
import { Icon } from '../../parts/Icon';
import { actionWords, amountOf, stampOf } from '../wording';
import { Subjects } from './Subjects';

function Entry({ decision }: { decision: Decision }): VNode {
  const { action, reason, problem, reviewer, at } = decision;
  return (
    <li class="entry">
      <span class="badge tone-neutral">
        <Icon name={actionWords[action].icon} />
      </span>
      <div>
        <p class="spread">
          <b>{actionWords[action].done}</b>
          <b class="amount">{amountOf(decision)}</b>
        </p>
        <Subjects of={decision} />
        {problem && <p class="quiet typed">{problem}</p>}
        <p class={reason ? 'typed written' : 'quiet'}>
          {reason ?? 'The reason was erased with the store.'}
        </p>
        <p class="quiet spread">
          <span>{reviewer}</span>
          <time dateTime={at.toISOString()}>{stampOf(at)}</time>
        </p>
      </div>
    </li>
  );
}

export function DecisionList({ decisions }: { decisions: Decision[] }): VNode {
  return (
    <ol class="ruled">
      {decisions.map(decision => (
        <Entry decision={decision} />
      ))}
    </ol>
  );
}
