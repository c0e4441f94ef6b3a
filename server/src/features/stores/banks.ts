import type { Bank, BankAccount } from '@rumfa/contract';
import type { Context } from '../../context';
import { wasRefused } from '../../gateways/gatewayError';
import { asOutage } from '../../http/outage';
import { countUse } from '../../http/rateLimits';
import { Refusal, invalid } from '../../http/refusal';

export interface PayoutAccount extends BankAccount {
  bankName: string;
  accountName: string;
  payoutRecipientCode: string;
}

function bankOutage(ctx: Context, err: unknown): unknown {
  const message =
    'We could not reach the bank to check this account. Try again';
  return asOutage(ctx, err, message, 'accountNumber');
}

export function listBanks(ctx: Context): Promise<Bank[]> {
  return ctx.gateways.processor.listBanks().catch(err => {
    throw asOutage(ctx, err, 'We could not load the banks. Try again');
  });
}

/** The holder's name. `asker` is whose look-ups are counted against the limit. */
export async function resolveAccountName(
  ctx: Context,
  { bankCode, accountNumber }: BankAccount,
  asker: string,
): Promise<string> {
  await countUse(ctx, 'bankLookups', asker);
  const accountName = await ctx.gateways.processor
    .resolveAccount({ bankCode, accountNumber })
    .catch(err => {
      throw bankOutage(ctx, err);
    });
  if (!accountName) {
    throw new Refusal(
      400,
      'account_unresolved',
      'That bank has no account with this number. Check both',
      'accountNumber',
    );
  }
  return accountName;
}

/** Checks an account with its bank, and registers it to receive payouts. */
export async function preparePayoutAccount(
  ctx: Context,
  { bankCode, accountNumber }: BankAccount,
  sellerId: string,
): Promise<PayoutAccount> {
  const bank = (await listBanks(ctx)).find(({ code }) => code === bankCode);
  if (!bank) {
    throw invalid('Choose a bank from the list', 'bankCode');
  }
  const account = { bankCode, accountNumber };
  const accountName = await resolveAccountName(ctx, account, sellerId);
  const payoutRecipientCode = await ctx.gateways.processor
    .createRecipient({ ...account, accountName })
    .catch(err => {
      throw wasRefused(err)
        ? invalid(
            'That account cannot receive payouts. Use another',
            'accountNumber',
          )
        : bankOutage(ctx, err);
    });
  return { ...account, bankName: bank.name, accountName, payoutRecipientCode };
}
