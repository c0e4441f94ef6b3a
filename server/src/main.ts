import { access, constants, mkdir } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { runUntilSignalled } from './lifetime';
import { serveMetrics } from './metrics';
import { buildServer } from './server';
import { readConfiguration } from './settings';
import { requireUtf8 } from './startChecks';
import { cannotUse } from './startErrors';
import { logSettings, tryServices } from './startReport';
import { loadAssets } from './web';

const GIVE_UP_WITHIN_MS = 5000;

function preparePhotoFolder(folder: string): Promise<void> {
  return mkdir(folder, { recursive: true })
    .then(() => access(folder, constants.W_OK))
    .catch(cannotUse('the photo folder', 'Set PHOTO_FOLDER to another.'));
}

await runUntilSignalled(async () => {
  const { address, metricsAddress, photoFolder, settings, gateways } =
    readConfiguration(process.env);
  if (photoFolder) {
    await preparePhotoFolder(photoFolder);
  }
  const { app, ctx } = await buildServer({
    settings,
    gateways,
    clock: { now: () => new Date() },
    assets: await loadAssets(),
    async extend(routes, context) {
      await requireUtf8(context.db);
      if (metricsAddress) {
        await serveMetrics(routes, context, metricsAddress).catch(
          cannotUse('that address', 'Check METRICS_HOST and METRICS_PORT.'),
        );
      }
    },
  });
  await app.ready();
  await app.listen(address).catch(async error => {
    // Jobs have started by now, and would be left locked and half done.
    await Promise.race([app.close(), sleep(GIVE_UP_WITHIN_MS)]);
    cannotUse('that address', 'Check HOST and PORT.')(error);
  });
  logSettings(ctx, photoFolder);
  tryServices(ctx);
  return { close: () => app.close() };
});
