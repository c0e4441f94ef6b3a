import type { ChannelGateways } from './channels';
import type { CryptoGateway } from './cryptoGateway';
import type { FileStorage } from './fileStorage';
import type { MailSender, SmsSender } from './senders';
import type { PaymentProcessor } from './paymentProcessor';

/** The outside services. A null one is not configured, and is not offered. */
export interface Gateways {
  processor: PaymentProcessor;
  crypto: CryptoGateway | null;
  mail: MailSender;
  sms: SmsSender | null;
  files: FileStorage;
  channels: ChannelGateways;
}
