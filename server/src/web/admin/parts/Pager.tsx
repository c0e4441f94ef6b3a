import type { Page } from '@rumfa/contract';
import type { VNode } from 'preact';
import type { NumberedPage } from '../numberedPages';

type PageLink = [label: string, href: string | false | null | undefined];

function Pager({
  back,
  on,
  label,
}: {
  back: PageLink;
  on: PageLink;
  label?: string;
}): VNode | null {
  const link = ([name, href]: PageLink): VNode =>
    href ? (
      <a class="button small outline" href={href}>
        {name}
      </a>
    ) : (
      <span />
    );
  return back[1] || on[1] ? (
    <nav class="pager" aria-label="Pages">
      {link(back)}
      <span class="quiet">{label}</span>
      {link(on)}
    </nav>
  ) : null;
}

export function NumberPager({
  page: { number, hasMore },
  pathTo,
}: {
  page: NumberedPage<unknown>;
  pathTo: (page: number) => string;
}): VNode {
  return (
    <Pager
      label={`Page ${number}`}
      back={['Previous', number > 1 && pathTo(number - 1)]}
      on={['Next', hasMore && pathTo(number + 1)]}
    />
  );
}

export function CursorPager({
  page: { nextCursor },
  cursor,
  pathTo,
}: {
  page: Page<unknown>;
  cursor?: string;
  pathTo: (cursor?: string) => string;
}): VNode {
  return (
    <Pager
      back={['Newest', cursor && pathTo()]}
      on={['Older', nextCursor && pathTo(nextCursor)]}
    />
  );
}
