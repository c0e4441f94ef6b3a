import pLimit from 'p-limit';
import smpp from 'smpp';
import { GatewayError, type GatewayFault } from '../gatewayError';
import type { Sms, SmsSender } from '../senders';
import { openLink, type Link } from './link';
import { requireOneSegment } from './segment';

interface SmppSettings {
  /** `ssmpp://host:port` for TLS, or `smpp://` inside a private network. */
  url: string;
  systemId: string;
  password: string;
  systemType?: string;
  senderId: string;
  timeoutMs?: number;
}

const VERSION_3_4 = 0x34;
const LETTERED_SENDER = { source_addr_ton: 5, source_addr_npi: 0 };
const INTERNATIONAL_RECIPIENT = { dest_addr_ton: 1, dest_addr_npi: 1 };
const GSM_7 = 0;

function lostLink(fault: GatewayFault): (error: Error) => never {
  return error => {
    throw new GatewayError(fault, `The SMS link failed: ${error.message}`);
  };
}

/** Only a bad number is final: the rest pass, or are faults in our settings. */
function requireAccepted(status: number): void {
  if (status !== 0) {
    const name = Object.keys(smpp.errors).find(
      key => smpp.errors[key] === status,
    );
    throw new GatewayError(
      name === 'ESME_RINVDSTADR' ? 'refused' : 'unavailable',
      `The SMS gateway answered ${name ?? status}`,
      name,
    );
  }
}

async function submit(
  link: Link,
  settings: SmppSettings,
  { to, text }: Sms,
): Promise<void> {
  await link
    .call('bind_transceiver', {
      system_id: settings.systemId,
      password: settings.password,
      system_type: settings.systemType ?? '',
      interface_version: VERSION_3_4,
    })
    .then(requireAccepted, lostLink('unavailable'));
  const status = await link
    .call('submit_sm', {
      ...LETTERED_SENDER,
      ...INTERNATIONAL_RECIPIENT,
      source_addr: settings.senderId,
      destination_addr: to.replace('+', ''),
      data_coding: GSM_7,
      short_message: text,
    })
    .catch(lostLink('unclear'));
  // The message's fate is known by now, whatever comes of the goodbye.
  await link.call('unbind', {}).catch(() => {});
  requireAccepted(status);
}

/** Gateways cap how many binds an account holds, so messages take turns. */
export function createSmppSender(settings: SmppSettings): SmsSender {
  const { url, timeoutMs = 10_000 } = settings;
  const oneAtATime = pLimit(1);
  return {
    async send(sms) {
      requireOneSegment(sms.text);
      const giveUpAt = performance.now() + timeoutMs;
      await oneAtATime(() => {
        if (performance.now() > giveUpAt) {
          throw new GatewayError('unavailable', 'The SMS gateway is too slow');
        }
        const link = openLink(url, timeoutMs);
        return submit(link, settings, sms).finally(link.close);
      });
    },
  };
}
