export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  send(mail: Mail): Promise<void>;
  /** Connects and signs in, but sends nothing. */
  verify?(): Promise<unknown>;
}

export const MAX_SMS_LENGTH = 160;

export interface Sms {
  /** E.164. */
  to: string;
  /** One GSM-7 segment: write NGN for ₦, and leave typed names out. */
  text: string;
}

export interface SmsSender {
  send(sms: Sms): Promise<void>;
}
