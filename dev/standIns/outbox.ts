import { randomUUID } from 'node:crypto';
import { parsePhone } from '@rumfa/contract';
import type { Clock } from '../../server/src/context';
import {
  GatewayError,
  type GatewayFault,
} from '../../server/src/gateways/gatewayError';
import type { MailSender, SmsSender } from '../../server/src/gateways/senders';
import { requireOneSegment } from '../../server/src/gateways/smpp/segment';
import type { Table } from './tables';

type Medium = 'mail' | 'sms';

export interface SentMessage {
  medium: Medium;
  to: string;
  subject: string | null;
  body: string;
  sentAt: string;
}

/** Stands in for the mail server and the SMS gateway, and keeps what they get. */
export class Outbox {
  private failures: { medium: Medium; fault: GatewayFault; left: number }[] =
    [];

  constructor(
    private readonly clock: Clock,
    private readonly sent: Table<SentMessage>,
  ) {}

  readonly mail: MailSender = {
    send: async ({ to, subject, text }) =>
      this.keep({ medium: 'mail', to, subject, body: text }),
  };

  readonly sms: SmsSender = {
    send: async ({ to, text }) => {
      requireOneSegment(text);
      this.keep({ medium: 'sms', to, subject: null, body: text });
    },
  };

  /** Newest first. A phone number may be spelt in any way. */
  messages(to?: string): SentMessage[] {
    const wanted = to && (parsePhone(to) ?? to.trim().toLowerCase());
    return [...this.sent.values()]
      .filter(message => !wanted || message.to.toLowerCase() === wanted)
      .reverse();
  }

  failNext(medium: Medium, fault: GatewayFault, times = 1): void {
    this.failures.push({ medium, fault, left: times });
  }

  reset(): void {
    this.failures = [];
  }

  private keep(message: Omit<SentMessage, 'sentAt'>): void {
    const failure = this.failures.find(
      ({ medium, left }) => medium === message.medium && left > 0,
    );
    if (failure) {
      failure.left -= 1;
      throw new GatewayError(failure.fault, `The ${failure.medium} failed`);
    }
    const sentAt = this.clock.now().toISOString();
    this.sent.set(randomUUID(), { ...message, sentAt });
  }
}
