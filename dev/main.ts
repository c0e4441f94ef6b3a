import { runUntilSignalled } from '../server/src/lifetime';
import { startAppInBrowser } from './appServer';
import { launchDevServer, printAddresses } from './server/launch';

await runUntilSignalled(async () => {
  const server = await launchDevServer();
  const app = await startAppInBrowser({ serverUrl: server.url });
  server.guide.appUrl = app.url;
  printAddresses(server);
  return { close: () => Promise.all([app.close(), server.close()]) };
});
