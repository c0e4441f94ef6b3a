import axios from 'axios';
import { selectItems } from '../../../src/shared/catalogue';
import { syncCatalogue } from '../../../src/shared/catalogue/sync';
import { createRuntime } from '../../../src/shared/redux/store';
import type { RootState } from '../../../src/shared/redux/types';
import type { Market } from '../../support/market';
import { memoryDevice } from './memoryDevice';
import { untilState } from './startRuntime';

export type Fault =
  | 'offline'
  | 'silence'
  | 'replyLost'
  | 'serverError'
  | 'carrierPage'
  | 'killedAwaitingReply';

const kills: (() => void)[] = [];

afterEach(() => kills.splice(0).forEach(kill => kill()));

/**
 * A seller's app without its screens, on a network that `faultFor` spoils.
 * Once killed, it reaches neither the storage nor the server.
 */
export async function sellerPhone(market: Market, token: string) {
  const device = memoryDevice(token);
  const network = {
    faultFor: (_route: string): Fault | undefined => undefined,
    /** The writes that reached the server. */
    writes: [] as { route: string; body: any }[],
  };

  async function launch() {
    let alive = true;
    const whileAlive = <Part extends object>(part: Part) =>
      new Proxy(part, {
        get: (methods: any, name) =>
          alive ? methods[name] : () => Promise.reject(new Error('Killed')),
      }) as Part;
    const { store, services, start } = createRuntime(
      {
        ...device,
        storage: whileAlive(device.storage),
        files: whileAlive(device.files),
      },
      market.url,
    );

    const deliver = axios.getAdapter(services.http.defaults.adapter);
    services.http.defaults.adapter = async config => {
      const route = `${config.method!.toUpperCase()} ${config.url}`;
      const fault = alive ? network.faultFor(route) : 'offline';
      if (fault === 'silence') {
        return new Promise(() => {});
      }
      if (fault === 'carrierPage') {
        const data = '<h1>You have no data left</h1>';
        return { status: 200, statusText: 'OK', headers: {}, config, data };
      }
      if (fault === 'offline' || fault === 'serverError') {
        throw { response: fault === 'serverError' && { status: 500 } };
      }
      if (config.method !== 'get') {
        const isJson = typeof config.data === 'string';
        network.writes.push({ route, body: isJson && JSON.parse(config.data) });
      }
      return deliver(config).finally(() => {
        if (fault === 'killedAwaitingReply') {
          kill();
        }
        if (fault || !alive) {
          throw new Error('No reply');
        }
      });
    };

    const stop = start();
    function kill() {
      alive = false;
      stop();
    }
    kills.push(kill);

    const until = (holds: (state: RootState) => unknown) =>
      untilState(store, holds);
    await until(state => state.session.launched);
    return {
      kill,
      until,
      isAlive: () => alive,
      dispatch: store.dispatch,
      state: store.getState,
      items: () => selectItems(store.getState()) ?? [],
      queue: () => store.getState().editQueue.queue,
      sync: () => store.dispatch(syncCatalogue()).catch(() => {}),
    };
  }

  const phone = {
    ...(await launch()),
    device,
    network,
    disconnect() {
      network.faultFor = () => 'offline';
    },
    reconnect() {
      network.faultFor = () => undefined;
      return phone.sync();
    },
    async restart() {
      phone.kill();
      Object.assign(phone, await launch());
    },
  };
  await phone.sync();
  return phone;
}

export type SellerPhone = Awaited<ReturnType<typeof sellerPhone>>;
