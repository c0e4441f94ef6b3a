import { randomUUID } from 'node:crypto';
import { sendHttpCall } from '../../server/src/gateways/httpCall';
import type { Table } from './tables';

export const webhookModes = ['deliver', 'hold', 'lose'] as const;

interface Webhook {
  event: string;
  /** The reference of the payment or transfer that it is about. */
  reference: string;
  body: string;
}

const RETRY_EVERY_MS = 1000;

/** Sends a stand-in's signed events, and retries each until it gets a 200. */
export class Webhooks {
  mode: (typeof webhookModes)[number] = 'deliver';
  /** Events kept back in `hold` mode. Reorder them before `release` at will. */
  readonly held: Webhook[] = [];
  deliveriesStarted = 0;

  private urls: string[] = [];

  private readonly unanswered: Webhook[] = [];
  private readonly inFlight = new Set<Promise<void>>();
  private readonly timer = setInterval(() => this.retry(), RETRY_EVERY_MS);

  constructor(
    private readonly history: Table<Webhook>,
    readonly sign: (body: string) => Record<string, string>,
  ) {}

  /** Several addresses take turns, as servers behind a load balancer do. */
  sendTo(...urls: string[]): void {
    this.urls = urls;
  }

  send(webhook: Webhook, deliveries = 1): void {
    this.history.set(randomUUID(), webhook);
    for (let copy = 0; copy < deliveries; copy++) {
      if (this.mode === 'deliver') {
        this.deliver(webhook);
      } else if (this.mode === 'hold') {
        this.held.push(webhook);
      }
    }
  }

  /** Goes back to delivering, starting with the held events, one at a time. */
  async release(): Promise<void> {
    this.mode = 'deliver';
    await this.deliverInOrder(this.held.splice(0));
  }

  /** Sends past events again, lost ones included, and says how many. */
  async resend(which: (webhook: Webhook) => boolean): Promise<number> {
    const chosen = [...this.history.values()].filter(which);
    await this.deliverInOrder(chosen);
    return chosen.length;
  }

  retry(): void {
    this.unanswered.splice(0).forEach(webhook => this.deliver(webhook));
  }

  /** How many events have not been acknowledged yet, held ones aside. */
  get owed(): number {
    return this.inFlight.size + this.unanswered.length;
  }

  /** Waits for the deliveries under way, and says how many there were. */
  async finish(): Promise<number> {
    return (await Promise.all(this.inFlight)).length;
  }

  async close(): Promise<void> {
    clearInterval(this.timer);
    await this.finish();
  }

  private async deliverInOrder(webhooks: Webhook[]): Promise<void> {
    for (const webhook of webhooks) {
      await this.deliver(webhook);
    }
  }

  private deliver(webhook: Webhook): Promise<void> {
    const delivery = this.post(webhook).then(acknowledged => {
      this.inFlight.delete(delivery);
      if (!acknowledged) {
        this.unanswered.push(webhook);
      }
    });
    this.inFlight.add(delivery);
    return delivery;
  }

  private async post({ event, body }: Webhook): Promise<boolean> {
    const url = this.urls[this.deliveriesStarted++ % this.urls.length];
    if (!url) {
      return false;
    }
    const reply = await sendHttpCall({
      name: event,
      method: 'POST',
      url,
      headers: { 'content-type': 'application/json', ...this.sign(body) },
      body,
    }).catch(() => null);
    return reply?.status === 200;
  }
}
