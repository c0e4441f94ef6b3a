import { DAY_MS, later, type Store, type StoreChanges } from '@rumfa/contract';
import type { Context } from '../../context';
import type { Tx } from '../../db/transaction';
import { Refusal } from '../../http/refusal';
import { checkCode, contactOf, sendCode } from '../accounts';
import { alertSeller, sendSellerNotice } from '../notices';
import { preparePayoutAccount, type PayoutAccount } from './banks';
import { payoutAccountChanged } from './jobs';

export async function sendPayoutCode(
  ctx: Context,
  sellerId: string,
  ip: string,
): Promise<void> {
  await sendCode(ctx, 'payout_account', await contactOf(ctx, sellerId), ip);
}

/** The new account, once bank and code agree. Null if it is not changing. */
export async function approveAccountChange(
  ctx: Context,
  store: Store,
  changes: StoreChanges,
): Promise<PayoutAccount | null> {
  const {
    bankCode = store.bankCode,
    accountNumber = store.accountNumber,
    code,
  } = changes;
  if (bankCode === store.bankCode && accountNumber === store.accountNumber) {
    return null;
  }
  if (!code) {
    const message = 'Enter a fresh code to change your payout account';
    throw new Refusal(400, 'code_needed', message, 'code');
  }
  // The bank is asked first, so that a mistyped number does not use the code up.
  const account = await preparePayoutAccount(
    ctx,
    { bankCode, accountNumber },
    store.sellerId,
  );
  const contact = await contactOf(ctx, store.sellerId);
  await checkCode(ctx, 'payout_account', contact, code);
  return account;
}

/** The pause gives the real owner a day to undo a thief's change. */
export async function switchPayoutAccount(
  tx: Tx,
  storeId: string,
  account: PayoutAccount,
): Promise<void> {
  await tx.db
    .updateTable('stores')
    .set({ ...account, payoutsPausedUntil: later(tx.now, DAY_MS) })
    .where('id', '=', storeId)
    .execute();
  tx.enqueue(payoutAccountChanged, { storeId });

  const title = 'Your payout account was changed';
  const ending = `ending ${account.accountNumber.slice(-4)}`;
  const warning =
    'Payouts are paused for 24 hours. If this was not you, change it back in the app now.';
  const body = `Payouts now go to ${account.accountName} at ${account.bankName}, account ${ending}. ${warning}`;
  await alertSeller(tx, { storeId, kind: 'account', title, body });
  await sendSellerNotice(tx, storeId, {
    subject: title,
    text: `Your Rumfa payout account was changed. ${body}`,
    smsText: `Your Rumfa payout account was changed to one ${ending}. ${warning}`,
  });
}
