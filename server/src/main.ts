import { runUntilSignalled } from './lifetime';
import { buildServer } from './server';
import { readConfiguration } from './settings';
import { loadAssets } from './web';

await runUntilSignalled(async () => {
  const { address, settings, gateways } = readConfiguration(process.env);
  const { app } = await buildServer({
    settings,
    gateways,
    clock: { now: () => new Date() },
    assets: await loadAssets(),
  });
  await app.listen(address);
  return { close: () => app.close() };
});
