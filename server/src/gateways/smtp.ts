import { createTransport } from 'nodemailer';
import { isLoopback } from '../settingKinds';
import { GatewayError, type GatewayFault } from './gatewayError';
import { neverConnected } from './httpCall';
import type { MailSender } from './senders';

interface SmtpSettings {
  /** `smtps://user:password@host`, or `smtp://` for STARTTLS. */
  url: string;
  from: string;
  timeoutMs?: number;
}

interface SmtpError extends NodeJS.ErrnoException {
  command?: string;
  responseCode?: number;
}

/** A refused login or sender is a fault in our settings, which can be mended. */
function faultOf(error: SmtpError): GatewayFault {
  const { responseCode, command, code } = error;
  if (responseCode) {
    const isAboutThisMail = command === 'RCPT TO' || command === 'DATA';
    return responseCode >= 500 && isAboutThisMail ? 'refused' : 'unavailable';
  }
  return neverConnected(error) || code === 'EDNS' || code === 'ETLS'
    ? 'unavailable'
    : 'unclear';
}

export function createSmtpSender({
  url,
  from,
  timeoutMs = 10_000,
}: SmtpSettings): MailSender {
  const transport = createTransport({
    url,
    // Without this, a password goes in clear to a server that offers no TLS.
    requireTLS: new URL(url).password !== '' && !isLoopback(url),
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    verify: () => transport.verify(),
    async send({ to, subject, text }) {
      await transport
        .sendMail({ from, to: { name: '', address: to }, subject, text })
        .catch((error: SmtpError) => {
          // A server's own words often repeat the recipient's address.
          const cause = error.responseCode
            ? `${error.command} got ${error.responseCode}`
            : error.message;
          const message = `Mail was not sent: ${cause}`;
          throw new GatewayError(faultOf(error), message, error.code);
        });
    },
  };
}
