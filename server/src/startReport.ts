import type { Context } from './context';

const NOTHING = 'rumfa-start-check';

/** A misspelt optional setting is no error, but shows here as its default. */
export function logSettings(
  { log, settings, gateways }: Context,
  photoFolder: string | null,
): void {
  const { publicUrl, proxyHops } = settings;
  log.info(
    {
      publicUrl,
      proxyHops,
      feePercent: settings.feeBasisPoints / 100,
      paystack: gateways.processor.mode,
      photos: photoFolder ?? 'S3',
      sms: gateways.sms !== null,
      crypto: gateways.crypto !== null,
      meta: gateways.channels.meta !== null,
      google: gateways.channels.google !== null,
    },
    'settings in effect',
  );
}

/** Only logs what fails: an outage elsewhere must not keep this server down. */
export async function tryServices({ log, gateways }: Context): Promise<void> {
  const tries = {
    PAYSTACK_SECRET_KEY: gateways.processor.findCharge(NOTHING),
    SMTP_URL: gateways.mail.verify?.(),
    'PHOTO_FOLDER or the S3 settings': gateways.files.get(NOTHING),
  };
  await Promise.all(
    Object.entries(tries).map(([setting, trying]) =>
      trying?.catch(err =>
        log.error({ err }, `a service cannot be used: check ${setting}`),
      ),
    ),
  );
}
