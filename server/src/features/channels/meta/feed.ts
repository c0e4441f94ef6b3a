import type { Storefront } from '@rumfa/contract';
import { LRUCache } from 'lru-cache';
import Papa from 'papaparse';
import type { Context } from '../../../context';
import type { MetaProduct } from '../../../gateways/channels';
import { catalogueVersion, findItems } from '../../catalogue';
import { markOf } from '../listings';
import { productsOf } from './products';

const ITEMS_PER_READ = 500;
const MOST_CHARACTERS_HELD = 20_000_000;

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

function linesOf(products: MetaProduct[]): string {
  const rows = products.map(product =>
    COLUMNS.map(column => String(product[column] ?? '')),
  );
  // Papa's own pattern misses a formula that runs over several lines.
  return Papa.unparse(rows, { quotes: true, escapeFormulae: /^[=+\-@]/ });
}

/** Built whole before it is sent, since Meta deletes what a short file lacks. */
async function writeFeed(ctx: Context, store: Storefront): Promise<string> {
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

/** The `mark` changes whenever the text may have. */
export async function feedOf(
  ctx: Context,
  store: Storefront,
): Promise<{ mark: string; text(): Promise<string> }> {
  const version = await catalogueVersion(ctx, store.id);
  const mark = markOf([store.id, store.name, store.url, version]);
  return {
    mark,
    text: () =>
      feeds.forceFetch(mark, { context: () => writeFeed(ctx, store) }),
  };
}
