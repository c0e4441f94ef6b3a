import { createRuntime } from '../../../src/shared/redux/store';
import type { RootState } from '../../../src/shared/redux/types';
import { memoryDevice } from './memoryDevice';

const stops: (() => void)[] = [];

afterEach(() => stops.splice(0).forEach(stop => stop()));

/** The app's state and background work with no screens. `stop` plays a kill. */
export async function startRuntime(
  server: { url: string },
  device = memoryDevice('seller-token'),
) {
  const { store, services, start } = createRuntime(device, server.url);
  const stop = start();
  stops.push(stop);

  function until(holds: (state: RootState) => boolean) {
    return new Promise<void>(resolve => {
      const check = () => holds(store.getState()) && resolve();
      store.subscribe(check);
      check();
    });
  }

  await until(state => state.session.launched);
  return { ...services, device, store, stop, until };
}
