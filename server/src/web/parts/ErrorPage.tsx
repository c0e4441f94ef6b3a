import type { VNode } from 'preact';
import type { Refusal } from '../../http/refusal';
import { Document } from './Document';
import { Headline } from './Headline';
import { TopBar } from './TopBar';

export function ErrorPage({ refusal }: { refusal: Refusal }): VNode {
  const missing = refusal.status === 404;
  return (
    <Document width="narrow" title={`${refusal.message} · Rumfa`}>
      <TopBar />
      <main class="wrap stack">
        <Headline
          icon={missing ? 'search' : 'alert'}
          title={refusal.message}
          detail={
            missing
              ? 'Check that the whole link was copied, or ask whoever sent it for a new one.'
              : 'Go back to the page you were on, and try again from there.'
          }
        >
          <a class="button outline" href="/find">
            Find my order
          </a>
        </Headline>
      </main>
    </Document>
  );
}
