import type { ComponentChildren, VNode } from 'preact';
import { Document } from './Document';
import { Headline, type HeadlineProps } from './Headline';
import { TopBar } from './TopBar';

/** A page with one thing to say. It needs no second request, which might fail too. */
export function MessagePage({
  head,
  ...headline
}: HeadlineProps & { head?: ComponentChildren }): VNode {
  return (
    <Document
      width="narrow"
      title={`${headline.title} · Rumfa`}
      head={head}
      carriesStyle
    >
      <TopBar />
      <main class="wrap stack">
        <Headline {...headline} />
      </main>
    </Document>
  );
}
