import {
  formatNaira,
  shopWords,
  unitsIn,
  type Page,
  type Quote,
  type SearchQuery,
  type ShopItem,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import { Document } from '../../parts/Document';
import { Headline } from '../../parts/Headline';
import { Icon } from '../../parts/Icon';
import { TopBar } from '../../parts/TopBar';
import { ChatButton } from '../ChatButton';
import { Footer } from '../Footer';
import { LinkPreview, type Preview } from '../LinkPreview';
import { ShopNotices } from '../Notices';
import { shopPath, type Visit } from '../visit';
import { AboutStore } from './AboutStore';
import { ProductTile } from './ProductTile';
import { StoreHead } from './StoreHead';

interface StorePageProps {
  visit: Visit;
  items: Page<ShopItem>;
  search: SearchQuery;
  quote: Quote | null;
  preview: Preview;
}

function SearchForm({ visit, search }: StorePageProps): VNode {
  return (
    <form class="search" role="search" action={`/s/${visit.shop.handle}`}>
      <button aria-label="Search">
        <Icon name="search" />
      </button>
      <input
        type="search"
        name="q"
        value={search.q}
        maxLength={100}
        placeholder="Search this store"
        aria-label="Search this store"
      />
      {visit.carried && (
        <input type="hidden" name="cart" value={visit.carried} />
      )}
      {search.q && (
        <a href={shopPath(visit)} aria-label="Clear the search">
          <Icon name="close" />
        </a>
      )}
    </form>
  );
}

function NoItems({ visit, search: { q, cursor } }: StorePageProps): VNode {
  if (!q && !cursor) {
    return <Headline level="h2" {...shopWords.noItems} />;
  }
  return (
    <Headline
      level="h2"
      icon="search"
      title={q ? `Nothing matches “${q}”` : 'That was everything'}
      detail={shopWords.searchAgain}
    >
      <a class="button outline" href={shopPath(visit)}>
        See everything
      </a>
    </Headline>
  );
}

function Shelves({
  visit,
  items,
  search: { q, cursor },
}: StorePageProps): VNode {
  const here = shopPath(visit, '', { q, cursor });
  return (
    <>
      <ul class="products" aria-label="Items">
        {items.data.map((item, index) => (
          <ProductTile
            visit={visit}
            item={item}
            here={here}
            onFirstRow={index < 2}
          />
        ))}
      </ul>
      {(cursor || items.nextCursor) && (
        <nav class="buttons paging" aria-label="Pages">
          {cursor && (
            <a class="button outline" href={shopPath(visit, '', { q })}>
              Back to the start
            </a>
          )}
          {items.nextCursor && (
            <a
              class="button outline"
              rel="next"
              href={shopPath(visit, '', { q, cursor: items.nextCursor })}
            >
              More items
            </a>
          )}
        </nav>
      )}
    </>
  );
}

function Dock({ visit, quote }: StorePageProps): VNode {
  const { handle, name } = visit.shop;
  return (
    <div class="dock">
      <div id="cart-bar" data-live aria-live="polite">
        {quote && quote.lines.length > 0 && (
          <a class="cart-bar dark" href={shopPath(visit, '/cart')}>
            <span class="count">{unitsIn(quote.lines)}</span>
            <span class="amount">{formatNaira(quote.totalKobo)}</span>
            <b>View cart</b>
          </a>
        )}
      </div>
      <ChatButton look="chat-bubble" place={{ handle, storeName: name }} />
    </div>
  );
}

export function StorePage(props: StorePageProps): VNode {
  const { visit, items, search, preview } = props;
  const stocked = items.data.length > 0;
  return (
    <Document
      title={`${visit.shop.name} · Rumfa`}
      head={<LinkPreview {...preview} />}
      listed
    >
      <TopBar>
        <a class="top-link" href="/find">
          Find my order
        </a>
      </TopBar>
      <main>
        <StoreHead shop={visit.shop} />
        <div class="wrap stack">
          <ShopNotices {...visit} here={shopPath(visit)} />
          {(stocked || search.q || search.cursor) && <SearchForm {...props} />}
          {stocked ? <Shelves {...props} /> : <NoItems {...props} />}
          <AboutStore shop={visit.shop} />
        </div>
        <Dock {...props} />
      </main>
      <Footer />
    </Document>
  );
}
