import {
  formatDate,
  formatNaira,
  formatPhone,
  type SearchQuery,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import type { FoundOrder, FoundOrders } from '../../../features/desk';
import { Headline } from '../../parts/Headline';
import { StatusPill } from '../../parts/Pill';
import { Frame } from '../parts/Frame';
import { CursorPager } from '../parts/Pager';
import { SearchForm } from '../parts/SearchForm';
import { paths } from '../paths';
import { StoreTiles } from '../stores/StoreTiles';

interface SearchProps {
  query: SearchQuery & { store?: string };
  found: FoundOrders;
}

function OrderTile({ order }: { order: FoundOrder }): VNode {
  return (
    <a class="card tile typed" href={paths.order(order.ref)}>
      <span class="spread">
        <b>{order.ref}</b>
        <StatusPill order={order} />
      </span>
      <span>
        {order.buyerName}{' '}
        <span class="quiet amount">{formatPhone(order.buyerPhone)}</span>
      </span>
      <span class="quiet">{order.storeName}</span>
      <span class="spread">
        <span class="quiet">{formatDate(order.createdAt)}</span>
        <b class="amount">{formatNaira(order.totalKobo)}</b>
      </span>
    </a>
  );
}

function Results({ query, found }: SearchProps): VNode {
  const { q, store, cursor, limit } = query;
  if (found.stores.length > 1) {
    return (
      <>
        <h2>Which store’s orders?</h2>
        <StoreTiles
          stores={found.stores}
          pathTo={id => paths.orders({ q, store: id })}
        />
        {found.stores.length === limit && (
          <p class="quiet centred">
            More stores may match. Type more of the name.
          </p>
        )}
      </>
    );
  }
  const [only] = found.stores;
  return (
    <>
      {only && (
        <h2 class="typed">
          Orders of{' '}
          <a class="jump" href={paths.store(only.id)}>
            {only.name}
          </a>
        </h2>
      )}
      <div class="tiles">
        {found.data.map(order => (
          <OrderTile order={order} />
        ))}
      </div>
      {found.data.length === 0 && (
        <Headline
          level="h2"
          icon="search"
          title="No orders found"
          detail={
            only
              ? 'Nobody has ordered from this store yet.'
              : 'Check that the reference, number or address is complete.'
          }
        />
      )}
      <CursorPager
        page={found}
        cursor={cursor}
        pathTo={older => paths.orders({ q, store, cursor: older })}
      />
    </>
  );
}

export function OrderSearchPage(search: SearchProps): VNode {
  const { q, store } = search.query;
  const hero = (
    <div>
      <h1>Orders</h1>
      <SearchForm
        action={paths.orders()}
        label="Reference, buyer’s phone or e-mail, or store"
        typed={q}
      />
    </div>
  );
  return (
    <Frame title="Orders" tab="Orders" hero={hero}>
      {q || store ? (
        <Results {...search} />
      ) : (
        <Headline
          level="h2"
          icon="receipt"
          title="Find any order"
          detail="See its payments, refunds and postings. A payment’s reference from the processor works too."
        />
      )}
    </Frame>
  );
}
