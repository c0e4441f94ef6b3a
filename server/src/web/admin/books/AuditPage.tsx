import { HOUR_MS, countOf, later } from '@rumfa/contract';
import type { VNode } from 'preact';
import type { AuditBreak } from '../../../db/tables/money';
import type { AuditResult } from '../../../features/audit';
import { Headline } from '../../parts/Headline';
import { Icon } from '../../parts/Icon';
import { Notice } from '../../parts/Notice';
import type { NumberedPage } from '../numberedPages';
import { Frame } from '../parts/Frame';
import { NumberPager } from '../parts/Pager';
import { paths } from '../paths';
import { stampOf } from '../wording';

const LATE_AFTER_MS = 26 * HOUR_MS;

interface AuditPageProps {
  audit: AuditResult | null;
  breaks: NumberedPage<AuditBreak>;
  now: Date;
}

/** A subject is `<ref>`, `store <handle>` or `payout <reference> <refs>`. */
function SubjectLinks({ subject }: { subject: string }): VNode {
  const [kind, name, ...carried] = subject.split(' ');
  const refs = name ? carried : [subject];
  return (
    <p class="subjects typed">
      {kind === 'store' && (
        <a class="jump" href={paths.stores({ q: name })}>
          Store {name}
        </a>
      )}
      {kind === 'payout' && <span>Payout {name}</span>}
      {refs.filter(Boolean).map(ref => (
        <a class="jump" href={paths.order(ref)}>
          {ref}
        </a>
      ))}
    </p>
  );
}

function Findings({ audit, breaks }: AuditPageProps): VNode {
  if (!audit) {
    return (
      <Headline
        level="h2"
        icon="clock"
        title="No audit has finished yet"
        detail="The first begins within ten minutes of the server starting."
      />
    );
  }
  if (audit.breaks.length === 0) {
    return (
      <Headline
        level="h2"
        icon="shield"
        tone="good"
        title="The books balance"
        detail="Postings sum to zero, held money matches its orders, and nothing was paid twice."
      />
    );
  }
  return (
    <>
      <Notice
        tone="alarm"
        icon="alert"
        title={`${countOf(audit.breaks.length, 'break')} in the books`}
      >
        <p>
          Tell whoever runs the server. Suspend a store if its payouts could be
          wrong.
        </p>
      </Notice>
      <ol class="card ruled">
        {breaks.rows.map(({ subject, problem }) => (
          <li class="entry">
            <span class="badge tone-bad">
              <Icon name="alert" />
            </span>
            <div>
              <b>{problem}</b>
              <SubjectLinks subject={subject} />
            </div>
          </li>
        ))}
      </ol>
      <NumberPager page={breaks} pathTo={page => paths.audit({ page })} />
    </>
  );
}

export function AuditPage(props: AuditPageProps): VNode {
  const { audit, now } = props;
  const hero = (
    <div>
      <h1>Audit</h1>
      <p class="quiet">
        Runs daily
        {audit && `, last on ${stampOf(audit.finishedAt)}`}.
      </p>
    </div>
  );
  return (
    <Frame title="Audit" tab="Audit" hero={hero}>
      {audit && later(audit.finishedAt, LATE_AFTER_MS) < now && (
        <Notice
          tone="waiting"
          icon="clock"
          title="A newer audit should have finished by now"
        >
          <p>The server’s log says why it has not.</p>
        </Notice>
      )}
      <Findings {...props} />
    </Frame>
  );
}
