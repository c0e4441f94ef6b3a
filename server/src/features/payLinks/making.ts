import {
  totalOf,
  type NewPayLink,
  type Page,
  type PageQuery,
  type PayLink,
  type PayLinkLine,
} from '@rumfa/contract';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import { newestFirst, pageOf } from '../../db/paging';
import type { Database } from '../../db/tables';
import type { LineSnapshot } from '../../db/tables/orders';
import { inTransaction } from '../../db/transaction';
import { conflict, invalid, notFound } from '../../http/refusal';
import { links } from '../../links';
import { newToken } from '../../secrets';
import { findItems, type ItemRecord } from '../catalogue';
import { checkTotal, missingChoice, plainLine, snapshotOf } from '../checkout';
import { closePayLink, presentLine } from '../orders';

export type PayLinkRow = Selectable<Database['payLinks']>;

function presentPayLink(ctx: Context, link: PayLinkRow): PayLink {
  return {
    id: link.id,
    url: links.payLink(ctx, link.token),
    status: link.status,
    protected: link.protected,
    lines: link.lines.map(line => presentLine(ctx, line)),
    totalKobo: totalOf(link.lines),
    orderRef: link.orderRef,
    createdAt: link.createdAt.toISOString(),
  };
}

async function getPayLink(
  ctx: Context,
  storeId: string,
  id: string,
): Promise<PayLink> {
  const link = await ctx.db
    .selectFrom('payLinks')
    .selectAll()
    .where(eb => eb.and({ id, storeId }))
    .executeTakeFirstOrThrow(() => notFound('pay link'));
  return presentPayLink(ctx, link);
}

function agreedLine(
  items: ItemRecord[],
  line: PayLinkLine,
  position: number,
): LineSnapshot {
  if (!line.itemId) {
    const { name = '', type, unitKobo, qty, note } = line;
    const kind = type === 'service' ? type : 'custom';
    return { ...plainLine(kind, name, unitKobo, qty), note: note || null };
  }
  const item = items.find(
    ({ id, deletedAt }) => id === line.itemId && !deletedAt,
  );
  const listed = item && snapshotOf(item, line);
  if (!listed) {
    throw invalid(
      'That is no longer in your catalogue',
      `lines.${position}.itemId`,
    );
  }
  const choice = missingChoice(item, line.optionId);
  if (choice) {
    throw invalid(choice, `lines.${position}.optionId`);
  }
  return { ...listed, unitKobo: line.unitKobo };
}

/** The id is the phone's, so a repeat gives the link that was made first. */
export async function createPayLink(
  ctx: Context,
  storeId: string,
  wanted: NewPayLink,
): Promise<PayLink> {
  const itemIds = wanted.lines.flatMap(line => line.itemId ?? []);
  const items = await findItems(ctx, storeId, itemIds);
  const lines = wanted.lines.map((line, at) => agreedLine(items, line, at));
  checkTotal(totalOf(lines));
  await ctx.db
    .insertInto('payLinks')
    .values({
      id: wanted.id,
      storeId,
      token: newToken(),
      lines: JSON.stringify(lines),
      protected: wanted.protected,
      createdAt: ctx.clock.now(),
    })
    .onConflict(same => same.column('id').doNothing())
    .execute();
  return getPayLink(ctx, storeId, wanted.id);
}

export async function listPayLinks(
  ctx: Context,
  storeId: string,
  query: PageQuery,
): Promise<Page<PayLink>> {
  const rows = await ctx.db
    .selectFrom('payLinks')
    .selectAll()
    .where('storeId', '=', storeId)
    .$call(newestFirst(query))
    .execute();
  return pageOf(rows, query, link => presentPayLink(ctx, link));
}

export async function withdrawPayLink(
  ctx: Context,
  storeId: string,
  id: string,
): Promise<PayLink> {
  const own = await getPayLink(ctx, storeId, id);
  await inTransaction(ctx, tx => closePayLink(tx, own.id, null));
  const link = await getPayLink(ctx, storeId, id);
  if (link.status === 'paid') {
    throw conflict(
      'not_allowed',
      `This link has been paid. Refund order ${link.orderRef} instead`,
    );
  }
  return link;
}
