import { runUntilSignalled } from '../../server/src/lifetime';
import { launchDevServer, printAddresses } from './launch';

await runUntilSignalled(async () => {
  const server = await launchDevServer();
  printAddresses(server);
  return server;
});
