import { DAY_MS } from '@rumfa/contract';
import type { Context } from '../../context';
import {
  addJobs,
  handleJob,
  specOf,
  type Job,
  type JobHandler,
} from '../../db/jobs';
import type { Tx } from '../../db/transaction';
import { GatewayError } from '../../gateways/gatewayError';
import type { Mail, Sms } from '../../gateways/senders';

export interface Wording {
  subject: string;
  text: string;
  smsText: string;
}

interface Notice extends Wording {
  phone?: string | null;
  email?: string | null;
}

interface Delivery<Message> {
  message: Message;
  giveUpAt: number;
  mayHaveArrived?: boolean;
}

const mailDelivery: Job<Delivery<Mail>> = { name: 'send_mail' };
const smsDelivery: Job<Delivery<Sms>> = { name: 'send_sms' };

/** Queues an e-mail and an SMS, for whichever addresses the notice has. */
export function sendNotice(tx: Tx, notice: Notice): void {
  const { phone, email, subject, text, smsText } = notice;
  const giveUpAt = tx.now.getTime() + DAY_MS;
  if (email) {
    tx.enqueue(mailDelivery, {
      message: { to: email, subject, text },
      giveUpAt,
    });
  }
  if (phone && tx.gateways.sms) {
    tx.enqueue(smsDelivery, {
      message: { to: phone, text: smsText },
      giveUpAt,
    });
  }
}

/** Writes to the phone or e-mail address that a store's owner signs in with. */
export async function sendSellerNotice(
  tx: Tx,
  storeId: string,
  wording: Wording,
): Promise<void> {
  const contact = await tx.db
    .selectFrom('stores')
    .innerJoin('sellers', 'sellers.id', 'stores.sellerId')
    .select(['sellers.phone', 'sellers.email'])
    .where('stores.id', '=', storeId)
    .executeTakeFirstOrThrow();
  sendNotice(tx, { ...wording, ...contact });
}

/**
 * A sent message cannot be looked up, so an unclear one is sent once more:
 * a second copy does less harm than a lost order link.
 */
function delivering<Message>(
  job: Job<Delivery<Message>>,
  send: (ctx: Context, message: Message) => Promise<void> | undefined,
): JobHandler {
  return handleJob(job, async (ctx, delivery) => {
    try {
      await send(ctx, delivery.message);
    } catch (err) {
      const fault = err instanceof GatewayError ? err.fault : 'unavailable';
      const stillUseful = ctx.clock.now().getTime() < delivery.giveUpAt;
      if (fault === 'unavailable' && stillUseful) {
        throw err;
      }
      if (fault === 'unclear' && !delivery.mayHaveArrived) {
        const again = { ...delivery, mayHaveArrived: true };
        await addJobs(ctx.db, [specOf(job, again)]);
      } else {
        ctx.log.warn({ err }, `${job.name} gave up`);
      }
    }
  });
}

export const deliveryJobs: JobHandler[] = [
  delivering(mailDelivery, ({ gateways }, mail) => gateways.mail.send(mail)),
  delivering(smsDelivery, ({ gateways }, sms) => gateways.sms?.send(sms)),
];
