import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { marketAt, type Market } from '../../support/market';

/** The real server on a new database. It is forked because Jest cannot load it. */
export function realMarket() {
  const market = {} as Market;
  let child: ChildProcess;
  beforeAll(async () => {
    child = fork(require.resolve('./serveUntilDisconnect'), {
      execArgv: ['--import', 'tsx'],
    });
    const [url] = await once(child, 'message');
    Object.assign(market, marketAt(url));
  });
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return market;
}
