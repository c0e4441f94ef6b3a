import { startDevServer } from '../devServer';
import { seedDemo } from '.';

const server = await startDevServer(
  JSON.parse(process.env.SERVER_OPTIONS ?? ''),
);
await seedDemo(server)
  .catch(err => server.app.log.error({ err }, 'the demo stores are incomplete'))
  .finally(server.close);
process.exit();
