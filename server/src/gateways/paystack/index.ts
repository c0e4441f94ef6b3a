import { z } from 'zod';
import { GatewayError, nullIfRefused } from '../gatewayError';
import type {
  Charge,
  ListedRefund,
  PaymentProcessor,
} from '../paymentProcessor';
import {
  answerOf,
  modeOf,
  paystackApi,
  type PaystackApi,
  type PaystackSettings,
} from './api';
import { bankDirectory } from './banks';
import {
  chargeSchema,
  chargebackSchema,
  listedRefundSchema,
  refundSchema,
  transferSchema,
} from './records';
import { webhookReader } from './webhooks';

type Calls<Name extends keyof PaymentProcessor> = Pick<PaymentProcessor, Name>;
type Banks = ReturnType<typeof bankDirectory>;

const REFUNDS_PER_PAGE = 50;

const checkoutAnswer = answerOf(
  z.object({ authorization_url: z.url({ protocol: /^https?$/ }) }),
);
const accountAnswer = answerOf(
  z.object({ account_name: z.string().trim().min(1) }),
);
const recipientAnswer = answerOf(z.object({ recipient_code: z.string() }));
const chargeAnswer = answerOf(chargeSchema);
const chargebackAnswer = answerOf(chargebackSchema);
const transferAnswer = answerOf(transferSchema);
const refundAnswer = answerOf(refundSchema);
const refundsAnswer = answerOf(z.array(listedRefundSchema));

function chargeCalls(
  api: PaystackApi,
): Calls<'startCharge' | 'findCharge' | 'findChargeById' | 'getChargeback'> {
  const find = (path: string, key: string): Promise<Charge | null> =>
    api(`${path}/${encodeURIComponent(key)}`, chargeAnswer).then(
      ({ data }) => data,
      nullIfRefused('not_found'),
    );
  return {
    async startCharge(charge) {
      const { data } = await api('/transaction/initialize', checkoutAnswer, {
        reference: charge.reference,
        amount: charge.amountKobo,
        currency: 'NGN',
        channels: [charge.method === 'card' ? 'card' : 'bank_transfer'],
        email: charge.email,
        label: charge.label,
        callback_url: charge.returnUrl,
        metadata: { cancel_action: charge.returnUrl },
      });
      return data.authorization_url;
    },
    findCharge: reference => find('/transaction/verify', reference),
    findChargeById: id => find('/transaction', id),
    getChargeback: async id =>
      (await api(`/dispute/${encodeURIComponent(id)}`, chargebackAnswer)).data,
  };
}

function accountCalls(
  api: PaystackApi,
  banks: Banks,
): Calls<'listBanks' | 'resolveAccount' | 'createRecipient'> {
  return {
    listBanks: async () =>
      (await banks()).map(({ code, name }) => ({ code, name })),
    resolveAccount({ accountNumber, bankCode }) {
      const query = new URLSearchParams({
        account_number: accountNumber,
        bank_code: bankCode,
      });
      return api(`/bank/resolve?${query}`, accountAnswer).then(
        ({ data }) => data.account_name,
        nullIfRefused('no_such_account'),
      );
    },
    async createRecipient(account) {
      const { data } = await api('/transferrecipient', recipientAnswer, {
        type: 'nuban',
        name: account.accountName,
        account_number: account.accountNumber,
        bank_code: account.bankCode,
        currency: 'NGN',
      });
      return data.recipient_code;
    },
  };
}

function transferCalls(
  api: PaystackApi,
): Calls<'sendTransfer' | 'findTransfer'> {
  return {
    async sendTransfer(transfer) {
      const { data } = await api('/transfer', transferAnswer, {
        source: 'balance',
        reference: transfer.reference,
        amount: transfer.amountKobo,
        currency: 'NGN',
        recipient: transfer.recipientCode,
        reason: transfer.reason,
      });
      return data;
    },
    findTransfer: reference =>
      api(
        `/transfer/verify/${encodeURIComponent(reference)}`,
        transferAnswer,
      ).then(({ data }) => data, nullIfRefused('not_found')),
  };
}

async function fetchRefunds(
  api: PaystackApi,
  filter: { transaction: string } | { from: string },
): Promise<ListedRefund[]> {
  const refunds: ListedRefund[] = [];
  const query = new URLSearchParams({
    ...filter,
    perPage: String(REFUNDS_PER_PAGE),
  });
  for (let page = 1; ; page++) {
    const { data } = await api(`/refund?${query}&page=${page}`, refundsAnswer);
    refunds.push(...data);
    if (data.length < REFUNDS_PER_PAGE) {
      return refunds;
    }
  }
}

function refundCalls(
  api: PaystackApi,
  banks: Banks,
): Calls<
  'createRefund' | 'listRefunds' | 'listRefundsSince' | 'sendRefundToAccount'
> {
  return {
    async createRefund({ chargeId, amountKobo, note }) {
      const { data } = await api('/refund', refundAnswer, {
        transaction: chargeId,
        amount: amountKobo,
        merchant_note: note,
      });
      return data;
    },
    // Another charge's refund, taken for ours, would leave a buyer unpaid.
    listRefunds: async transaction =>
      (await fetchRefunds(api, { transaction })).filter(
        ({ chargeId }) => chargeId === transaction,
      ),
    listRefundsSince: time => fetchRefunds(api, { from: time.toISOString() }),
    async sendRefundToAccount(refundId, { accountNumber, bankCode }) {
      const bank = (await banks()).find(({ code }) => code === bankCode);
      if (!bank) {
        throw new GatewayError('refused', 'Paystack lists no such bank');
      }
      const { data } = await api(
        `/refund/retry_with_customer_details/${encodeURIComponent(refundId)}`,
        refundAnswer,
        {
          refund_account_details: {
            currency: 'NGN',
            account_number: accountNumber,
            bank_id: bank.id,
          },
        },
      );
      return data;
    },
  };
}

export function createPaystack(settings: PaystackSettings): PaymentProcessor {
  const api = paystackApi(settings);
  const banks = bankDirectory(api);
  return {
    mode: modeOf(settings.secretKey),
    checkoutOrigins: [
      'https://checkout.paystack.com',
      new URL(settings.baseUrl).origin,
    ],
    ...chargeCalls(api),
    ...accountCalls(api, banks),
    ...transferCalls(api),
    ...refundCalls(api, banks),
    readWebhook: webhookReader(settings),
  };
}
