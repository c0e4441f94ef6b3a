import type { CodeProof, Contact, Seller } from '@rumfa/contract';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import type { SellersTable } from '../../db/tables/accounts';
import { inTransaction } from '../../db/transaction';
import { addressOf, checkCode } from './codes';
import { startSession } from './sessions';

function presentSeller(row: Selectable<SellersTable>): Seller {
  const { id, authId, phone, email, createdAt } = row;
  return { id, authId, phone, email, createdAt: createdAt.toISOString() };
}

/** Starts a session, and makes the account on a first sign-in. */
export async function signIn(
  ctx: Context,
  { code, ...contact }: CodeProof,
): Promise<{ token: string; seller: Seller }> {
  await checkCode(ctx, 'sign_in', contact, code);
  const authId = addressOf(contact);
  // The row stays locked, so an erasure cannot miss the new session.
  return inTransaction(ctx, async tx => {
    const row = await tx.db
      .insertInto('sellers')
      .values({ ...contact, authId, createdAt: tx.now })
      .onConflict(existing => existing.column('authId').doUpdateSet({ authId }))
      .returningAll()
      .executeTakeFirstOrThrow();
    return {
      token: await startSession(tx, row.id),
      seller: presentSeller(row),
    };
  });
}

export async function getSeller(ctx: Context, id: string): Promise<Seller> {
  return presentSeller(
    await ctx.db
      .selectFrom('sellers')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(),
  );
}

export async function contactOf(
  ctx: Context,
  sellerId: string,
): Promise<Contact> {
  const { phone, email } = await getSeller(ctx, sellerId);
  return { phone: phone ?? undefined, email: email ?? undefined };
}
