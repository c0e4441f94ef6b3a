import { HANDLE_TAKEN } from '@rumfa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { violates } from '../../db/connection';
import { conflict, type Refusal } from '../../http/refusal';

// Each stays reserved for ever, so one store may not collect them freely.
const MAX_HANDLES_PER_STORE = 10;

type Handle = string | RawBuilder<string>;

function digestOf(handle: Handle): RawBuilder<Buffer> {
  return sql`sha256(convert_to(lower(${handle} collate "C"), 'UTF8'))`;
}

/** A subquery for the store that has, or once had, this handle. */
export function storeIdByHandle(handle: Handle): RawBuilder<string> {
  const digest = digestOf(handle);
  return sql`(select store_id from store_handles where digest = ${digest})`;
}

export async function standingOf(
  ctx: Context,
  handle: string,
  storeId: string | null,
): Promise<'unused' | 'own' | 'taken'> {
  const holder = await ctx.db
    .selectFrom('storeHandles')
    .select('storeId')
    .where('digest', '=', digestOf(handle))
    .executeTakeFirst();
  if (!holder) {
    return 'unused';
  }
  return storeId !== null && holder.storeId === storeId ? 'own' : 'taken';
}

function handleTaken(): Refusal {
  return conflict('handle_taken', HANDLE_TAKEN, 'handle');
}

export async function checkHandle(
  ctx: Context,
  handle: string,
  storeId: string | null,
): Promise<void> {
  const standing = await standingOf(ctx, handle, storeId);
  if (standing === 'taken') {
    throw handleTaken();
  }
  if (standing === 'own' || storeId === null) {
    return;
  }
  const reserved = await ctx.db
    .selectFrom('storeHandles')
    .select('digest')
    .where('storeId', '=', storeId)
    .execute();
  if (reserved.length >= MAX_HANDLES_PER_STORE) {
    throw conflict(
      'too_many_handles',
      `A store can have ${MAX_HANDLES_PER_STORE} handles in its life. Go back to one you have used`,
      'handle',
    );
  }
}

/** Gives the loser of a race for a handle the same answer as a latecomer. */
export function explainHandleClash(error: unknown): never {
  const lost =
    violates(error, 'stores_handle_free') ||
    violates(error, 'store_handles_free');
  throw lost ? handleTaken() : error;
}
