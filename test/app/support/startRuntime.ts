import type { Store } from '@reduxjs/toolkit';
import { createRuntime } from '../../../src/shared/redux/store';
import type { RootState } from '../../../src/shared/redux/types';
import { memoryDevice } from './memoryDevice';

const stops: (() => void)[] = [];

afterEach(() => stops.splice(0).forEach(stop => stop()));

export function untilState(
  store: Store<RootState>,
  holds: (state: RootState) => unknown,
) {
  return new Promise<void>(resolve => {
    const check = () => holds(store.getState()) && resolve();
    store.subscribe(check);
    check();
  });
}

/** The app's state and background work with no screens. `stop` plays a kill. */
export async function startRuntime(
  server: { url: string },
  device = memoryDevice('seller-token'),
) {
  const { store, services, start } = createRuntime(device, server.url);
  const stop = start();
  stops.push(stop);

  const until = (holds: (state: RootState) => boolean) =>
    untilState(store, holds);

  await until(state => state.session.launched);
  return { ...services, device, store, stop, until };
}
