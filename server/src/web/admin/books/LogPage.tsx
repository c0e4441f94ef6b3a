import type { Page } from '@rumfa/contract';
import type { VNode } from 'preact';
import type { Decision } from '../../../features/desk';
import { Headline } from '../../parts/Headline';
import { DecisionList } from '../parts/DecisionList';
import { Frame } from '../parts/Frame';
import { CursorPager } from '../parts/Pager';
import { paths } from '../paths';

interface LogPageProps {
  log: Page<Decision>;
  store?: string;
  cursor?: string;
}

export function LogPage({ log, store, cursor }: LogPageProps): VNode {
  const hero = (
    <div>
      <h1>Decisions</h1>
      <p class="quiet">
        Who did what{store && ' about one store'}, when and why, in Lagos time.
      </p>
    </div>
  );
  return (
    <Frame title="Decisions" tab="Decisions" hero={hero}>
      {log.data.length > 0 ? (
        <div class="card">
          <DecisionList decisions={log.data} />
        </div>
      ) : (
        <Headline
          level="h2"
          icon="sheet"
          title="No decisions yet"
          detail="Each one that a reviewer makes is kept here with its reason."
        />
      )}
      <CursorPager
        page={log}
        cursor={cursor}
        pathTo={older => paths.log({ store, cursor: older })}
      />
    </Frame>
  );
}
