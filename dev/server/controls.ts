import { lineSchema } from '@rumfa/contract';
import { z } from 'zod';
import type { Db } from '../../server/src/db/connection';
import { conflict, invalid, notFound } from '../../server/src/http/refusal';
import { faultNames } from '../standIns/faults';
import { paystackCalls } from '../standIns/paystack/api';
import { behaviourSchema } from '../standIns/paystack/books';
import { chargebackSteps } from '../standIns/paystack/chargebacks';
import { refundEndings } from '../standIns/paystack/refunds';
import { transferEndings } from '../standIns/paystack/transfers';
import { webhookModes } from '../standIns/webhooks';
import type { DevServer } from './devServer';

export type DevTools = Pick<
  DevServer,
  'ctx' | 'guide' | 'clock' | 'standIns' | 'drain' | 'settle'
>;

type Control = (tools: DevTools, body: unknown) => Promise<unknown>;

const TEN_YEARS = 3650 * 24 * 3600;

const refSchema = lineSchema(40, 'Enter an order reference');
const countSchema = z.coerce.number('Enter a whole number').int().min(0);

function control<Shape extends z.ZodRawShape>(
  shape: Shape,
  run: (tools: DevTools, fields: z.output<z.ZodObject<Shape>>) => unknown,
): Control {
  const schema = z.strictObject(shape);
  return async (tools, body) => {
    const fields = schema.safeParse(body);
    if (!fields.success) {
      const [issue] = fields.error.issues;
      throw invalid(issue?.message ?? '', issue?.path.join('.') || undefined);
    }
    return run(tools, fields.data as z.output<z.ZodObject<Shape>>);
  };
}

/** The references of an order's payment attempts, newest first. */
async function attemptsOf(db: Db, ref: string): Promise<string[]> {
  const rows = await db
    .selectFrom('orders')
    .leftJoin('payments', 'payments.orderId', 'orders.id')
    .select('payments.providerRef')
    .where('orders.ref', 'in', [ref, ref.toUpperCase()])
    .orderBy('payments.seq', 'desc')
    .execute();
  if (rows.length === 0) {
    throw notFound('order');
  }
  return rows.flatMap(row => row.providerRef ?? []);
}

async function newestAttempt(
  { ctx, standIns }: DevTools,
  ref: string,
  state: 'paid' | 'unpaid',
): Promise<string> {
  const attempt = (await attemptsOf(ctx.db, ref)).find(reference => {
    const charge = standIns.paystack.findCharge(reference);
    const paid = charge
      ? charge.paidAt
      : standIns.crypto.findInvoice(reference)?.outcome;
    return state === 'paid' ? paid : paid === null;
  });
  if (!attempt) {
    throw conflict('no_attempt', `That order has no ${state} payment attempt`);
  }
  return attempt;
}

/** Each is `POST /dev/<name>`. */
export const controls: Record<string, Control> = {
  pay: control(
    {
      ref: refSchema,
      amountKobo: countSchema.min(1).optional(),
      deliveries: countSchema.max(100).optional(),
      currency: z.string().length(3).optional(),
    },
    async (tools, { ref, ...payment }) => {
      const { paystack, crypto } = tools.standIns;
      const attempt = await newestAttempt(tools, ref, 'unpaid');
      (paystack.findCharge(attempt) ? paystack : crypto).pay(attempt, payment);
    },
  ),
  'reject-transfer': control(
    { ref: refSchema, amountKobo: countSchema.min(1) },
    async (tools, { ref, amountKobo }) => {
      const attempt = await newestAttempt(tools, ref, 'unpaid');
      tools.standIns.paystack.rejectBankTransfer(attempt, amountKobo);
    },
  ),
  chargeback: control(
    { ref: refSchema, step: z.enum(chargebackSteps) },
    async (tools, { ref, step }) => {
      const attempt = await newestAttempt(tools, ref, 'paid');
      tools.standIns.paystack.chargeback(attempt, step);
    },
  ),
  'dashboard-refund': control(
    { ref: refSchema, amountKobo: countSchema.min(50_00).optional() },
    async (tools, { ref, amountKobo }) => {
      const attempt = await newestAttempt(tools, ref, 'paid');
      tools.standIns.paystack.refundAtDashboard(attempt, amountKobo);
    },
  ),
  resend: control({ ref: refSchema }, async ({ ctx, standIns }, { ref }) => {
    const attempts = await attemptsOf(ctx.db, ref);
    for (const { webhooks } of [standIns.paystack, standIns.crypto]) {
      await webhooks.resend(({ reference }) => attempts.includes(reference));
    }
  }),
  'end-transfer': control(
    { reference: z.string(), ending: z.enum(transferEndings) },
    ({ standIns }, { reference, ending }) =>
      standIns.paystack.endTransfer(reference, ending),
  ),
  'end-refund': control(
    { id: countSchema, ending: z.enum(refundEndings) },
    ({ standIns }, { id, ending }) => standIns.paystack.endRefund(id, ending),
  ),
  behaviour: control(
    {
      ...behaviourSchema.partial().shape,
      webhooks: z.enum(webhookModes).optional(),
    },
    async ({ standIns }, { webhooks: mode, ...behaviour }) => {
      Object.assign(standIns.paystack.behaviour, behaviour);
      for (const { webhooks } of [standIns.paystack, standIns.crypto]) {
        webhooks.mode = mode ?? webhooks.mode;
        if (mode === 'deliver') {
          await webhooks.release();
        }
      }
    },
  ),
  fault: control(
    {
      call: z.enum(['any', ...paystackCalls]),
      fault: z.enum(faultNames),
      times: countSchema.optional(),
    },
    ({ standIns }, { call, fault, times }) =>
      standIns.paystack.faults.failNext(call, fault, times),
  ),
  reset: control({}, ({ standIns }) => standIns.reset()),
  clock: control(
    {
      advanceSeconds: z.coerce
        .number('Enter the seconds to move forward')
        .min(0)
        .max(TEN_YEARS),
    },
    async (tools, { advanceSeconds }) => {
      // Work already under way belongs to the time before the jump.
      await tools.drain();
      tools.clock.advance(advanceSeconds);
      await tools.settle();
    },
  ),
};
