import { Readable } from 'node:stream';
import type {
  ExportSubject,
  Page,
  PageQuery,
  SpreadsheetFormat,
} from '@rumfa/contract';
import type { Context } from '../../context';
import { countUse } from '../../http/rateLimits';
import { listItems } from '../catalogue';
import { listPayouts } from '../payouts';
import {
  itemColumns,
  orderColumns,
  payoutColumns,
  rowsOfItem,
  type ExportColumns,
} from './exportColumns';
import { listExportedOrders } from './exportedOrders';
import type { Cell, Export } from './writing/cells';
import { writeCsv } from './writing/csv';
import { writeWorkbook } from './writing/excel';

const BATCH_SIZE = 250;

function exportOf<Row>(
  columns: ExportColumns<Row>,
  list: (query: PageQuery) => Promise<Page<Row>>,
): Export {
  const readers = Object.values(columns);
  async function* batches(): AsyncGenerator<Cell[][]> {
    let cursor: string | null = '';
    while (cursor !== null) {
      const page: Page<Row> = await list({ cursor, limit: BATCH_SIZE });
      if (page.data.length > 0) {
        yield page.data.map(row => readers.map(read => read(row)));
      }
      cursor = page.nextCursor;
    }
  }
  return { titles: Object.keys(columns), batches: batches() };
}

const subjects: Record<
  ExportSubject,
  (ctx: Context, storeId: string) => Export
> = {
  items: (ctx, storeId) =>
    exportOf(itemColumns, async query => {
      const page = await listItems(ctx, storeId, query);
      return { ...page, data: page.data.flatMap(rowsOfItem) };
    }),
  orders: (ctx, storeId) =>
    exportOf(orderColumns, query => listExportedOrders(ctx, storeId, query)),
  payouts: (ctx, storeId) =>
    exportOf(payoutColumns, query => listPayouts(ctx, storeId, query)),
};

const writers = { csv: writeCsv, xlsx: writeWorkbook };

export async function openExport(
  ctx: Context,
  storeId: string,
  subject: ExportSubject,
  format: SpreadsheetFormat,
): Promise<Readable> {
  await countUse(ctx, 'spreadsheetsPerSeller', storeId);
  const chunks = writers[format](subjects[subject](ctx, storeId));
  return Readable.from(chunks, { objectMode: false });
}
