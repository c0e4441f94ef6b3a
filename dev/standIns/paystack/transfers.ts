import { createHash } from 'node:crypto';
import { z } from 'zod';
import { Refusal, conflict } from '../../../server/src/http/refusal';
import { holderOf, payableBanks } from './banks';
import {
  announce,
  newId,
  requireBalance,
  transferCost,
  type Books,
  type TransferRow,
} from './books';

export const transferEndings = ['success', 'failed', 'reversed'] as const;
export type TransferEnding = (typeof transferEndings)[number];

const accountSchema = z.object({
  account_number: z.string(),
  bank_code: z.string(),
});

const recipientSchema = accountSchema.extend({
  type: z.literal('nuban'),
  name: z.string().min(1),
});

const newTransferSchema = z.object({
  source: z.literal('balance'),
  amount: z.int().min(100_00).max(10_000_000_00),
  recipient: z.string(),
  reference: z.string().regex(/^[a-z\d_-]{16,50}$/),
  reason: z.string().default(''),
});

export function resolveAccount(query: unknown): object {
  const account = accountSchema.parse(query);
  if (!/^\d{10}$/.test(account.account_number)) {
    throw new Refusal(400, 'invalid_account_number', 'Invalid account number');
  }
  const isBank = payableBanks.some(bank => bank.code === account.bank_code);
  const holder = isBank && holderOf(account.account_number);
  if (!holder) {
    throw new Refusal(
      422,
      'invalid_params',
      'Could not resolve account name. Check parameters or try again.',
    );
  }
  return { account_number: account.account_number, account_name: holder };
}

export function saveRecipient(books: Books, body: unknown): object {
  const { bank_code: bankCode, account_number: accountNumber } =
    recipientSchema.parse(body);
  const details = resolveAccount(body);
  const hash = createHash('sha256').update(`${bankCode} ${accountNumber}`);
  const code = `RCP_${hash.digest('hex').slice(0, 15)}`;
  books.recipients.set(code, { bankCode, accountNumber });
  return { recipient_code: code, active: true, domain: 'test', details };
}

export function transferOnWire(transfer: TransferRow): object {
  return {
    id: transfer.id,
    domain: 'test',
    status: transfer.status,
    reference: transfer.reference,
    transfer_code: `TRF_${transfer.id}`,
    amount: transfer.amountKobo,
    currency: 'NGN',
    reason: transfer.reason,
    recipient: { recipient_code: transfer.recipientCode },
    ...(transfer.status === 'success' && { fee_charged: transfer.costKobo }),
  };
}

export function transferWithReference(
  books: Books,
  reference: string,
): TransferRow {
  const transfer = books.transfers.get(reference);
  if (!transfer) {
    throw new Refusal(404, 'unknown', 'Transfer not found');
  }
  return transfer;
}

/** The ways in which a transfer can still end. */
export function endingsOf({ status }: TransferRow): readonly TransferEnding[] {
  const endings: Record<typeof status, readonly TransferEnding[]> = {
    pending: transferEndings,
    otp: transferEndings,
    success: ['reversed'],
    failed: ['success'],
    reversed: [],
  };
  return endings[status];
}

export function endTransfer(
  books: Books,
  reference: string,
  status: TransferEnding,
): void {
  const transfer = transferWithReference(books, reference);
  if (!endingsOf(transfer).includes(status)) {
    throw conflict('already_ended', 'That transfer has ended');
  }
  const ended = { ...transfer, status };
  books.transfers.set(reference, ended);
  announce(books, `transfer.${status}`, reference, transferOnWire(ended));
}

/** Gives the transfer as it was accepted; a webhook tells how it ended. */
export function startTransfer(books: Books, body: unknown): TransferRow {
  const { reference, amount, recipient, reason } =
    newTransferSchema.parse(body);
  const account = books.recipients.get(recipient);
  if (books.transfers.get(reference)) {
    const message = 'Reference already exists on a transfer';
    throw new Refusal(400, 'duplicate_transfer_reference', message);
  }
  if (!account) {
    const message = 'Recipient specified is invalid';
    throw new Refusal(400, 'invalid_transfer_recipient', message);
  }
  requireBalance(books, amount + transferCost(amount));

  const outcome = books.behaviour.transfers;
  const transfer: TransferRow = {
    id: newId(),
    reference,
    status: outcome === 'otp' ? 'otp' : 'pending',
    amountKobo: amount,
    costKobo: transferCost(amount),
    recipientCode: recipient,
    ...account,
    reason,
  };
  books.transfers.set(reference, transfer);
  if (outcome !== 'pending' && outcome !== 'otp') {
    endTransfer(books, reference, outcome);
  }
  return transfer;
}
