import { sql } from 'kysely';
import type { Context } from '../../context';
import { waitingForStaff } from './sources';

/** Operations that take a task's `id`. The first two are `decideOrder`. */
export type StaffAction =
  | 'releaseOrder'
  | 'refundOrder'
  | 'refundParkedPayment'
  | 'dismissPayment'
  | 'retryRefund'
  | 'recordRefundByHand'
  | 'retryPayout'
  | 'takeOverPayout'
  | 'handBackPayout'
  | 'recordPayoutByHand'
  | 'recordCryptoFunding'
  | 'checkChargeback'
  | 'dismissStrayEvent';

interface Guidance {
  title: string;
  advice: string;
  actions: StaffAction[];
}

/** Most urgent first. */
const guidance = {
  chargeback: {
    title: 'Bank chargeback',
    advice: 'Answer it at the processor before its deadline, or it is lost.',
    actions: ['checkChargeback'],
  },
  unconfirmed_payment: {
    title: 'Payment without its webhook',
    advice: 'Have the processor resend the webhook, or refund the payment.',
    actions: ['refundParkedPayment'],
  },
  stuck_event: {
    title: 'Webhook that keeps failing',
    advice:
      'It is tried again every two minutes. The server log says why it fails.',
    actions: [],
  },
  failed_refund: {
    title: 'Failed refund',
    advice:
      'Send it again. Pay by hand only once the processor shows that the buyer has had nothing back.',
    actions: ['retryRefund', 'recordRefundByHand'],
  },
  dispute: {
    title: 'Dispute',
    advice: 'Read both sides, then release the money or refund it.',
    actions: ['releaseOrder', 'refundOrder'],
  },
  stuck_payout: {
    title: 'Payout held up',
    advice: 'Clear the cause at the processor. It is tried again by itself.',
    actions: ['retryPayout'],
  },
  stuck_refund: {
    title: 'Refund held up',
    advice:
      'Clear the cause, or contact the buyer. It is tried again by itself.',
    actions: ['retryRefund'],
  },
  failed_payout: {
    title: 'Payout that cannot be delivered',
    advice:
      'Ask the seller to check their account and try again, or pay it by hand.',
    actions: ['retryPayout', 'takeOverPayout'],
  },
  payout_by_hand: {
    title: 'Payout that staff took over',
    advice:
      "Pay it from the platform's own bank account and record it, or hand it back.",
    actions: ['recordPayoutByHand', 'handBackPayout'],
  },
  crypto_to_fund: {
    title: 'Crypto order to fund',
    advice:
      "Add the order's total in naira to the processor balance, then record it.",
    actions: ['recordCryptoFunding'],
  },
  mismatched_payment: {
    title: 'Wrong payment',
    advice: 'Refund it now, or it is refunded when the order is paid or ends.',
    actions: ['refundParkedPayment'],
  },
  doubtful_payment: {
    title: 'Unconfirmed crypto payment',
    advice: 'Check the wallet. Refund it if the coins came; dismiss it if not.',
    actions: ['refundParkedPayment', 'dismissPayment'],
  },
  stray_event: {
    title: 'Money that matches no record',
    advice: 'Look into it at the processor, then dismiss it.',
    actions: ['dismissStrayEvent'],
  },
  outside_refund: {
    title: 'Refund made at the processor',
    advice:
      'Its order is frozen until it ends. If it needs bank details, give them there.',
    actions: [],
  },
  overdue_order: {
    title: 'Order a week overdue',
    advice: 'Contact both sides. Refund it if it will not be sent.',
    actions: ['refundOrder'],
  },
  rejected_payment: {
    title: 'Transfer rejected by the processor',
    advice: 'The processor returns it itself, so there is nothing to refund.',
    actions: ['dismissPayment'],
  },
} satisfies Record<string, Guidance>;

export type StaffTaskKind = keyof typeof guidance;

export interface StaffTask extends Guidance {
  kind: StaffTaskKind;
  id: string;
  /** What is particular to this one. */
  problem: string | null;
  orderId: string | null;
  orderRef: string | null;
  storeId: string | null;
  storeName: string | null;
  amountKobo: number | null;
  currency: string;
  since: Date;
  dueAt: Date | null;
}

interface TaskQuery {
  storeId?: string;
  orderId?: string;
  kind?: StaffTaskKind;
  id?: string;
  offset?: number;
  limit?: number;
}

const BY_URGENCY = sql`array_position(${Object.keys(guidance)}::text[], kind)`;

export async function listStaffTasks(
  ctx: Context,
  { storeId, orderId, kind, id, offset = 0, limit = 200 }: TaskQuery = {},
): Promise<StaffTask[]> {
  const { rows } = await sql<Omit<StaffTask, keyof Guidance>>`
    select kind, task.id, problem, order_id, ref as order_ref,
      stores.id as store_id, stores.name as store_name,
      coalesce(amount_kobo, total_kobo) as amount_kobo, currency, since, due_at
    from (${waitingForStaff(ctx.clock.now())}) task
    left join orders on orders.id = order_id
    left join stores on stores.id = coalesce(task.store_id, orders.store_id)
    where ${storeId ? sql`stores.id = ${storeId}` : sql`true`}
      and ${orderId ? sql`order_id = ${orderId}` : sql`true`}
      and ${kind ? sql`kind = ${kind}` : sql`true`}
      and ${id ? sql`task.id = ${id}` : sql`true`}
    order by ${BY_URGENCY}, due_at, since, task.id
    offset ${offset} limit ${limit}`.execute(ctx.db);
  return rows.map(task => ({ ...task, ...guidance[task.kind] }));
}

export interface TaskCount {
  kind: StaffTaskKind;
  title: string;
  count: number;
  oldest: Date;
}

export async function countStaffTasks(ctx: Context): Promise<TaskCount[]> {
  const { rows } = await sql<Omit<TaskCount, 'title'>>`
    select kind, count(*), min(since) as oldest
    from (${waitingForStaff(ctx.clock.now())}) task
    group by kind order by ${BY_URGENCY}`.execute(ctx.db);
  return rows.map(row => ({ ...row, title: guidance[row.kind].title }));
}
