import { countOf, inLagos } from '@rumfa/contract';
import type { VNode } from 'preact';
import type { AuditResult } from '../../../features/audit';
import type {
  StaffTask,
  StaffTaskKind,
  TaskCount,
} from '../../../features/casework';
import type { Decision } from '../../../features/desk';
import { Headline } from '../../parts/Headline';
import { Notice } from '../../parts/Notice';
import type { NumberedPage } from '../numberedPages';
import { Frame } from '../parts/Frame';
import { NumberPager } from '../parts/Pager';
import { Subjects } from '../parts/Subjects';
import { TaskCard } from '../parts/TaskCard';
import { paths } from '../paths';
import { actionWords, amountOf } from '../wording';

interface QueuePageProps {
  tasks: NumberedPage<StaffTask>;
  counts: TaskCount[];
  kind?: StaffTaskKind;
  audit: AuditResult | null;
  /** The decision that the reviewer has just made. */
  done?: Decision;
  now: Date;
}

function Overview({ counts, kind, now }: QueuePageProps): VNode {
  const total = counts.reduce((sum, { count }) => sum + count, 0);
  const oldest = Math.min(...counts.map(count => count.oldest.getTime()));
  const filters = [{ kind: undefined, title: 'All', count: total }, ...counts];
  return (
    <>
      <div>
        <h1>Queue</h1>
        <p class="quiet">
          {total > 0
            ? `${countOf(
                total,
                'task',
              )}, most urgent first. The oldest has waited ${inLagos(
                oldest,
              ).from(now, true)}.`
            : 'What needs a person, most urgent first.'}
        </p>
      </div>
      {counts.length > 1 && (
        <nav class="filters" aria-label="Kinds of task">
          {filters.map(filter => (
            <a
              href={paths.queue({ kind: filter.kind })}
              aria-current={filter.kind === kind || undefined}
            >
              {filter.title} <b>{filter.count}</b>
            </a>
          ))}
        </nav>
      )}
    </>
  );
}

export function QueuePage(queue: QueuePageProps): VNode {
  const { tasks, kind, audit, done, now } = queue;
  const breaks = audit?.breaks.length ?? 0;
  return (
    <Frame title="Queue" tab="Queue" hero={<Overview {...queue} />}>
      {done && (
        <div role="status">
          <Notice
            tone="good"
            icon="check"
            title={[actionWords[done.action].done, amountOf(done)]
              .filter(Boolean)
              .join(': ')}
          >
            <Subjects of={done} />
          </Notice>
        </div>
      )}
      {breaks > 0 && (
        <Notice
          tone="bad"
          icon="alert"
          title={`The latest audit found ${countOf(
            breaks,
            'break',
          )} in the books`}
        >
          <p>
            <a class="jump" href={paths.audit()}>
              See the audit
            </a>
          </p>
        </Notice>
      )}
      {tasks.rows.map(task => (
        <TaskCard task={task} now={now} />
      ))}
      {tasks.rows.length === 0 && (
        <Headline
          level="h2"
          icon="check"
          tone="good"
          title="Nothing needs you"
          detail="Disputes, chargebacks, and payments, payouts or refunds that go wrong will appear here."
        />
      )}
      <NumberPager page={tasks} pathTo={page => paths.queue({ kind, page })} />
    </Frame>
  );
}
