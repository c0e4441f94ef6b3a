import { startServerProcess } from '../../browser/support/serverProcess';

const server = await startServerProcess();
process.once('disconnect', server.close);
process.send!(server.url);
