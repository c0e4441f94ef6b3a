import { countOf, formatDate, formatNaira } from '@rumfa/contract';
import type { VNode } from 'preact';
import type { StoreFile } from '../../../features/desk';
import { Notice } from '../../parts/Notice';
import { Facts, Section } from '../../parts/Section';
import { ActionLinks } from '../parts/ActionLinks';
import { DecisionList } from '../parts/DecisionList';
import { Figures } from '../parts/Figures';
import { Frame } from '../parts/Frame';
import { reachRows } from '../parts/reachRows';
import { TaskCard } from '../parts/TaskCard';
import { paths } from '../paths';
import { stampOf } from '../wording';
import { LatestPayouts } from './LatestPayouts';
import { StandingPill, tradeOf } from './StoreTiles';

function Summary({ store, money }: StoreFile): VNode {
  return (
    <>
      <div>
        <div class="title-line">
          <h1 class="typed">{store.name}</h1>
          <StandingPill store={store} />
        </div>
        <p class="quiet typed">
          {tradeOf(store)} · since {formatDate(store.createdAt)}
        </p>
      </div>
      <Figures
        figures={{
          Held: formatNaira(money.heldKobo),
          Available: formatNaira(money.availableKobo),
          Debt: formatNaira(money.debtKobo),
          Completed: countOf(store.completedOrders, 'order'),
        }}
      />
    </>
  );
}

function Account({ store }: StoreFile): VNode {
  const { id, handle, payoutsPausedUntil } = store;
  return (
    <Section title="Seller">
      <Facts
        rows={[
          [
            'Store page',
            !store.erasedAt && (
              <a class="jump" href={`/s/${handle}`}>
                /s/{handle}
              </a>
            ),
          ],
          [
            'Orders',
            <a class="jump" href={paths.orders({ store: id })}>
              All its orders
            </a>,
          ],
          ...reachRows(store.phone, store.email),
          ['Bank', store.bankName],
          [
            'Account',
            store.accountNumber && `Ends in ${store.accountNumber.slice(-4)}`,
          ],
          ['Account name', store.accountName],
          [
            'Payouts paused until',
            payoutsPausedUntil && stampOf(payoutsPausedUntil),
          ],
        ]}
      />
      <ActionLinks
        actions={[store.suspendedAt ? 'reinstateStore' : 'suspendStore']}
        id={id}
      />
    </Section>
  );
}

export function StoreFilePage({
  file,
  now,
}: {
  file: StoreFile;
  now: Date;
}): VNode {
  const { store, money, tasks, decisions } = file;
  return (
    <Frame title={store.name} tab="Stores" hero={<Summary {...file} />}>
      {store.suspendedAt && (
        <Notice
          tone="bad"
          icon="pause"
          title={`Suspended since ${stampOf(store.suspendedAt)}`}
        >
          <p>It takes no new orders, and its payouts are frozen.</p>
        </Notice>
      )}
      <div class="columns mirrored">
        <div class="stack">
          <Account {...file} />
          {decisions.data.length > 0 && (
            <Section title="Latest decisions">
              <DecisionList decisions={decisions.data} />
              {decisions.nextCursor && (
                <a
                  class="button small plain"
                  href={paths.log({ store: store.id })}
                >
                  See all its decisions
                </a>
              )}
            </Section>
          )}
        </div>
        <div class="stack">
          {tasks.map(task => (
            <TaskCard task={task} now={now} />
          ))}
          <LatestPayouts payouts={money.data} />
        </div>
      </div>
    </Frame>
  );
}
