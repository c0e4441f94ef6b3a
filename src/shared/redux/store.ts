import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import type { Services } from '../context/ServicesContext';
import type { Device, Unsubscribe } from '../device';
import { api } from '../services/api';
import { createHttp } from '../services/http';
import { createRecords } from '../services/records';
import { appResumed, networkFound } from './events';
import { areas } from './listeners';
import { rootReducer } from './rootReducer';
import { launch } from './sessionThunks';
import { reportReachable } from './slices/connection';
import { appClosed, sessionEnded } from './slices/session';
import type { AppDispatch, RootState } from './types';

interface Runtime {
  store: Store<RootState> & { dispatch: AppDispatch };
  services: Services;
  /** Restores the session and starts all background work. */
  start(): Unsubscribe;
}

export function createRuntime(device: Device, serverUrl: string): Runtime {
  const services: Services = {
    device,
    serverUrl,
    records: createRecords(device.storage),
    http: createHttp(serverUrl, {
      token: () => store.getState().session.token,
      onReachable: reachable => store.dispatch(reportReachable(reachable)),
      onTokenRefused: () => store.dispatch(sessionEnded('expired')),
    }),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
  });
  const store: Runtime['store'] = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: defaults =>
      // Both checks walk the whole catalogue on every action.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  function start(): Unsubscribe {
    for (const area of areas) {
      area.listen?.(listeners.startListening);
      area.kept?.forEach(kept => kept.saveOnChange?.(listeners.startListening));
    }
    const stopWatchingNetwork = device.onConnectivityChange(connected =>
      connected
        ? store.dispatch(networkFound())
        : store.dispatch(reportReachable(false)),
    );
    const appState = AppState.addEventListener('change', status => {
      if (status === 'active') {
        store.dispatch(appResumed());
      }
    });
    void store.dispatch(launch);
    return () => {
      appState.remove();
      stopWatchingNetwork();
      listeners.clearListeners();
      store.dispatch(appClosed());
      store.dispatch(api.util.resetApiState());
    };
  }

  return { store, services, start };
}
