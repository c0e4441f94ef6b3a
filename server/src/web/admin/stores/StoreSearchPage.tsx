import type { VNode } from 'preact';
import type { StoreCard } from '../../../features/desk';
import { Headline } from '../../parts/Headline';
import type { NumberedPage } from '../numberedPages';
import { Frame } from '../parts/Frame';
import { NumberPager } from '../parts/Pager';
import { SearchForm } from '../parts/SearchForm';
import { paths } from '../paths';
import { StoreTiles } from './StoreTiles';

export function StoreSearchPage({
  q,
  stores,
}: {
  q?: string;
  stores: NumberedPage<StoreCard>;
}): VNode {
  const hero = (
    <div>
      <h1>Stores</h1>
      <SearchForm
        action={paths.stores()}
        label="Name, link, or seller’s phone or e-mail"
        typed={q}
      />
    </div>
  );
  return (
    <Frame title="Stores" tab="Stores" hero={hero}>
      {stores.rows.length > 0 ? (
        <>
          <h2>{q ? 'Matching stores' : 'Suspended now'}</h2>
          <StoreTiles stores={stores.rows} pathTo={paths.store} />
        </>
      ) : (
        <Headline
          level="h2"
          icon={q ? 'search' : 'stall'}
          title={q ? 'No stores found' : 'No store is suspended'}
          detail={
            q
              ? 'Try the first letters of its name, or paste its link.'
              : 'Search for a store to see its money, orders and history.'
          }
        />
      )}
      <NumberPager page={stores} pathTo={page => paths.stores({ q, page })} />
    </Frame>
  );
}
