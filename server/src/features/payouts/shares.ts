import { formatNaira } from '@rumfa/contract';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../db/tables';
import type { Tx } from '../../db/transaction';
import { write } from '../../db/writes';
import { conflict } from '../../http/refusal';
import {
  arrivalPostings,
  lockBalances,
  post,
  type Arrival,
  type StoreBalances,
} from '../ledger';
import type { OrderRow } from '../timeline';
import { queuePayout } from './queue';

export type Share = Selectable<Database['shares']>;

interface LockedShare {
  share: Share;
  balances: StoreBalances;
}

/** Where the seller's part of a paid order belongs, as the order stands. */
function accountFor(order: OrderRow): Share['account'] {
  if (order.escrow === 'held' || order.status === 'disputed' || order.frozen) {
    return 'held';
  }
  return order.unfunded ? 'unfunded' : 'available';
}

function feeAccountBeside(account: Share['account']): 'held_fees' | 'fees' {
  return account === 'held' ? 'held_fees' : 'fees';
}

/** Splits the payment that paid an order between the seller and our fee. */
export async function openShare(
  tx: Tx,
  order: OrderRow,
  arrival: Arrival,
): Promise<void> {
  const account = accountFor(order);
  const amountKobo = order.totalKobo - order.feeKobo;
  const keptKobo = account === 'available' ? 0 : amountKobo;
  const share = sql`
    insert into shares (order_id, store_id, amount_kobo, account, kept_kobo)
    values (${order.id}, ${order.storeId}, ${amountKobo}, ${account}, ${keptKobo})
  `;
  const postings = arrivalPostings(tx, arrival, [
    [account, amountKobo],
    [feeAccountBeside(account), order.feeKobo],
  ]);
  await write(tx, share, postings);
  if (account === 'available') {
    await queuePayout(tx, order.storeId);
  }
}

export async function lockShare(
  tx: Tx,
  order: Pick<OrderRow, 'id' | 'storeId'>,
): Promise<LockedShare> {
  const balances = await lockBalances(tx, order.storeId);
  const share = await tx.db
    .selectFrom('shares')
    .selectAll()
    .where('orderId', '=', order.id)
    .executeTakeFirstOrThrow();
  return { share, balances };
}

/** False once it is paid out, or spent on the refund of another order. */
export function isStillHere(
  share: Pick<Share, 'state' | 'amountKobo' | 'keptKobo'>,
  availableKobo: number,
): boolean {
  return (
    share.state === 'unsent' &&
    share.keptKobo + availableKobo >= share.amountKobo
  );
}

/** Moves as much of a share as is still here. */
async function moveShare(
  tx: Tx,
  { share, balances }: LockedShare,
  to: Share['account'],
  feeKobo: number,
): Promise<void> {
  const { orderId, storeId, account, keptKobo } = share;
  const recalled =
    to !== 'available' && share.state === 'unsent'
      ? Math.min(share.amountKobo - keptKobo, balances.available)
      : 0;
  const moves = share.moves + 1;
  const cause = `${to === 'held' ? 'hold' : 'release'}:${orderId}:${moves}`;
  await post(tx, { cause, storeId, orderId }, [
    [account, to, keptKobo],
    ['available', to, recalled],
    [feeAccountBeside(account), feeAccountBeside(to), feeKobo],
  ]);
  await tx.db
    .updateTable('shares')
    .set({
      account: to,
      keptKobo: to === 'available' ? 0 : keptKobo + recalled,
      moves,
    })
    .where('orderId', '=', orderId)
    .execute();
}

/** Holds or releases an order's money to match the order, if it has any. */
export async function placeShare(tx: Tx, order: OrderRow): Promise<void> {
  if (!order.paidAt || order.status === 'refunded') {
    return;
  }
  const locked = await lockShare(tx, order);
  if (locked.share.account !== accountFor(order)) {
    await moveShare(tx, locked, accountFor(order), order.feeKobo);
    await queuePayout(tx, order.storeId);
  }
}

/** A failed payout's orders wait again; any disputed meanwhile are now held. */
export async function recallShares(tx: Tx, payoutId: string): Promise<void> {
  const { rows } = await sql<Share>`
    update shares set payout_id = null,
      state = case when state = 'sent' then 'unsent' else state end
    where payout_id = ${payoutId} returning *`.execute(tx.db);
  for (const { orderId, storeId, account, state } of rows) {
    if (account === 'held' && state === 'unsent') {
      const locked = await lockShare(tx, { id: orderId, storeId });
      await moveShare(tx, locked, 'held', 0);
    }
  }
}

interface TakeBack {
  /** Whether the platform advances what the store cannot cover. */
  onCredit: boolean;
  /** What a partial reversal has already cost the store. */
  reversedKobo: number;
}

/** Makes an order's whole total the buyer's again. Escrow of others is never used. */
export async function takeBackShare(
  tx: Tx,
  order: OrderRow,
  { onCredit, reversedKobo }: TakeBack,
): Promise<void> {
  const { share, balances } = await lockShare(tx, order);
  const { orderId, storeId } = share;
  const missing = share.amountKobo - share.keptKobo;
  const unsent =
    share.state === 'unsent' ? Math.min(missing, balances.available) : 0;
  const owed = missing - unsent;
  const spare = Math.max(0, balances.available - unsent - balances.debt);
  if (owed - reversedKobo > spare && !onCredit) {
    throw conflict(
      'balance_too_low',
      `This order's money has already left, and your available balance does not cover the ${formatNaira(
        missing - reversedKobo,
      )} to return. Refund it after your next sale, or ask the buyer to report a problem so that Rumfa can decide`,
    );
  }
  await post(tx, { cause: `take_back:${orderId}`, storeId, orderId }, [
    [share.account, 'buyers', share.keptKobo],
    ['available', 'buyers', unsent],
    ['debt', 'buyers', owed],
    [feeAccountBeside(share.account), 'buyers', order.feeKobo],
    ['available', 'debt', onCredit ? 0 : owed],
    ['buyers', 'available', reversedKobo],
  ]);
  await tx.db
    .updateTable('shares')
    .set({ state: 'refunded', keptKobo: 0 })
    .where('orderId', '=', orderId)
    .execute();
  await queuePayout(tx, storeId);
}
