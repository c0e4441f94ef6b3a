import { randomUUID } from 'node:crypto';
import { later } from '@rumfa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { WebhookEvent } from '../../db/tables/money';
import type { Tx } from '../../db/transaction';
import { conflict } from '../../http/refusal';
import { actOn } from './events';

const ANSWER_WITHIN_MS = 5000;
const FIRST_RETRY_MS = 20_000;

/** An event leaves the inbox only once it has been acted on. */
export async function workOff(
  ctx: Context,
  { id, event }: { id: string; event: WebhookEvent },
): Promise<void> {
  const problem = await actOn(ctx, event);
  const finish = problem
    ? sql`update webhook_events set problem = ${problem}, check_at = null where id = ${id}`
    : sql`delete from webhook_events where id = ${id}`;
  await finish.execute(ctx.db);
}

/**
 * Stores an event, then acts on it. Should that fail, drag or be cut short, the
 * sender is still answered, and the sweep finishes the work.
 */
export async function takeIn(ctx: Context, event: WebhookEvent): Promise<void> {
  const id = randomUUID();
  const now = ctx.clock.now();
  const retryAt = later(now, FIRST_RETRY_MS);
  await sql`
    insert into webhook_events (id, event, check_at, created_at)
    values (${id}, ${JSON.stringify(event)}, ${retryAt}, ${now})
  `.execute(ctx.db);
  await new Promise<void>(answer => {
    const patience = setTimeout(answer, ANSWER_WITHIN_MS);
    workOff(ctx, { id, event })
      .catch(err => ctx.log.warn({ err }, 'a webhook will be tried again'))
      .finally(() => {
        clearTimeout(patience);
        answer();
      });
  });
}

/** Staff have dealt, at the processor, with an event that matched nothing here. */
export async function dismissStrayEvent(tx: Tx, id: string): Promise<void> {
  await tx.db
    .deleteFrom('webhookEvents')
    .where('problem', '=', eb =>
      eb.selectFrom('webhookEvents').select('problem').where('id', '=', id),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() =>
      conflict('moved_on', 'That has been dealt with'),
    );
}
