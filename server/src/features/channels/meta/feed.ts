import { LRUCache } from 'lru-cache';
import Papa from 'papaparse';
import type { Context } from '../../../context';
import type { MetaProduct } from '../../../gateways/channels';
import { notFound } from '../../../http/refusal';
import { catalogueVersion, findItems } from '../../catalogue';
import { standingOf, storeIdByHandle } from '../../stores';
import { findListedStore, type ListedStore } from '../listedStore';
import { markOf } from '../listings';
import { productsOf } from './products';

const ITEMS_PER_READ = 500;
const MOST_CHARACTERS_HELD = 20_000_000;

interface Feed {
  /** Changes whenever the text may have. */
  mark: string;
  text(): Promise<string>;
}

const COLUMNS: (keyof MetaProduct)[] = [
  'id',
  'title',
  'description',
  'availability',
  'condition',
  'price',
  'link',
  'image_link',
  'additional_image_link',
  'brand',
  'quantity_to_sell_on_facebook',
  'item_group_id',
  'size',
  'color',
  'additional_variant_attribute',
];

const EMPTY_FEED: Feed = {
  mark: 'empty',
  text: async () => `${COLUMNS.join(',')}\r\n`,
};

/** A word joiner stops a formula and, unlike an apostrophe, is unseen in an ad. */
function asText(cell: string): string {
  return cell.replace(/^[=+\-@]/, '\u2060$&');
}

function linesOf(products: MetaProduct[]): string {
  const rows = products.map(product =>
    COLUMNS.map(column => asText(String(product[column] ?? ''))),
  );
  return Papa.unparse(rows, { quotes: true });
}

/** Built whole before it is sent, since Meta deletes what a short file lacks. */
async function writeFeed(ctx: Context, store: ListedStore): Promise<string> {
  const onSale = await ctx.db
    .selectFrom('items')
    .select('id')
    .where('storeId', '=', store.id)
    .where(eb => eb.ref('active'))
    .where('deletedAt', 'is', null)
    .orderBy('seq')
    .execute();
  const parts = [COLUMNS.join(',')];
  // A part at a time, so that a large store does not hold up other requests.
  for (let start = 0; start < onSale.length; start += ITEMS_PER_READ) {
    const ids = onSale.slice(start, start + ITEMS_PER_READ).map(({ id }) => id);
    const items = await findItems(ctx, store.id, ids);
    items.sort((a, b) => a.seq - b.seq);
    parts.push(linesOf(items.flatMap(item => productsOf(ctx, store, item))));
  }
  return `${parts.filter(Boolean).join('\r\n')}\r\n`;
}

const feeds = new LRUCache<string, string, () => Promise<string>>({
  maxSize: MOST_CHARACTERS_HELD,
  sizeCalculation: feed => feed.length,
  ignoreFetchAbort: true,
  fetchMethod: (_mark, _stale, { context: write }) => write(),
});

export async function feedOf(ctx: Context, handle: string): Promise<Feed> {
  const store = await findListedStore(ctx, storeIdByHandle(handle));
  if (!store && (await standingOf(ctx, handle, null)) === 'unused') {
    throw notFound('store');
  }
  // An erased store's feed is empty too, since a failed fetch removes nothing.
  if (!store || store.withdrawn) {
    return EMPTY_FEED;
  }
  const version = await catalogueVersion(ctx, store.id);
  const mark = markOf([store.id, store.name, store.url, version]);
  return {
    mark,
    text: () =>
      feeds.forceFetch(mark, { context: () => writeFeed(ctx, store) }),
  };
}
