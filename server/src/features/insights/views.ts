import { isbot } from 'isbot';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import type { Db } from '../../db/connection';
import { notFound } from '../../http/refusal';
import { storeIdByHandle } from '../stores';

interface View {
  storeId: string;
  itemId: string;
  viewerKey: string;
  /** Given for a page, which link-preview and search crawlers also fetch. */
  userAgent?: string;
}

interface Backlog {
  rows: object[];
  oneAtATime: ReturnType<typeof pLimit>;
}

// Bounds memory while the database is away.
const MAX_WAITING_VIEWS = 50_000;

const backlogs = new WeakMap<Db, Backlog>();

function backlogOf({ db }: Context): Backlog {
  const backlog = backlogs.get(db) ?? { rows: [], oneAtATime: pLimit(1) };
  backlogs.set(db, backlog);
  return backlog;
}

/** WhatsApp's crawler opens with its name; its browser adds it at the end. */
function isCrawler(userAgent = ''): boolean {
  return isbot(userAgent.replace(/ \[?WhatsApp\b/, ' '));
}

/** Returns at once. The view is saved with others a moment later. */
export function recordView(ctx: Context, view: View): void {
  const { rows } = backlogOf(ctx);
  if (rows.length < MAX_WAITING_VIEWS && !isCrawler(view.userAgent)) {
    rows.push({
      store_id: view.storeId,
      item_id: view.itemId,
      buyer_key: view.viewerKey,
      at: ctx.clock.now(),
    });
  }
}

/** Crawlers do not post, and a phone's HTTP library would be taken for one. */
export async function recordAppView(
  ctx: Context,
  handle: string,
  itemId: string,
  viewerKey: string,
): Promise<void> {
  const { storeId } = await ctx.db
    .selectFrom('items')
    .select('storeId')
    .where('id', '=', itemId)
    .where('storeId', '=', storeIdByHandle(handle))
    .where('active', '=', true)
    .executeTakeFirstOrThrow(() => notFound('item'));
  recordView(ctx, { storeId, itemId, viewerKey });
}

async function saveWaiting(db: Db, rows: object[]): Promise<void> {
  const count = rows.length;
  if (count > 0) {
    const waiting = JSON.stringify(rows);
    await sql`
      insert into view_events
      select * from json_populate_recordset(null::view_events, ${waiting})
    `.execute(db);
    rows.splice(0, count);
  }
}

/** Saves every view that this process has recorded so far. */
export function flushViews(ctx: Context): Promise<void> {
  const { rows, oneAtATime } = backlogOf(ctx);
  return oneAtATime(saveWaiting, ctx.db, rows);
}

export async function hasVisitors(
  ctx: Context,
  storeId: string,
): Promise<boolean> {
  const { rows } = await sql`
    select from visited_stores where store_id = ${storeId}
    union all select from view_events where store_id = ${storeId}
    limit 1
  `.execute(ctx.db);
  return rows.length > 0;
}
