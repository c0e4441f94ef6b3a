import type { Clock } from '../../server/src/context';
import type { Gateways } from '../../server/src/gateways';
import { createBtcPay } from '../../server/src/gateways/btcpay';
import { createPaystack } from '../../server/src/gateways/paystack';
import { startChannelStandIns } from './channels';
import { startCryptoStandIn, type CryptoStandIn } from './crypto';
import { Outbox } from './outbox';
import { startPaystackStandIn, type PaystackStandIn } from './paystack';
import type { OpenTable } from './tables';

export interface StandIns {
  paystack: PaystackStandIn;
  crypto: CryptoStandIn;
  outbox: Outbox;
  channels: Awaited<ReturnType<typeof startChannelStandIns>>;
  /** The real clients, pointed at the stand-ins. */
  gateways: Omit<Gateways, 'files'>;
  /** Ends every planned fault. */
  reset(): void;
}

interface Options {
  clock: Clock;
  openTable: OpenTable;
  pagesUrl?: string;
  timeoutMs: number;
}

export async function startStandIns(options: Options): Promise<StandIns> {
  const { clock, openTable, pagesUrl, timeoutMs } = options;
  const paystack = await startPaystackStandIn(options);
  const crypto = await startCryptoStandIn(options);
  const channels = await startChannelStandIns(options);
  const outbox = new Outbox(clock, openTable('outbox'));

  const { url: baseUrl, secretKey } = paystack;
  const pages = pagesUrl ? { checkoutOrigins: [pagesUrl] } : {};
  return {
    paystack,
    crypto,
    outbox,
    channels,
    gateways: {
      processor: {
        ...createPaystack({ baseUrl, secretKey, timeoutMs }),
        ...pages,
      },
      crypto: { ...createBtcPay({ ...crypto.settings, timeoutMs }), ...pages },
      mail: outbox.mail,
      sms: outbox.sms,
      channels: channels.gateways,
    },
    reset: () =>
      [paystack, crypto, outbox, channels.meta, channels.google].forEach(one =>
        one.reset(),
      ),
  };
}
