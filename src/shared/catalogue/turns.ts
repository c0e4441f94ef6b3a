import type { UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../context/ServicesContext';
import type { AppDispatch, AppThunk } from '../redux/types';

type Task = AppThunk<Promise<void>>;

interface Turn {
  token: string | null;
  done: Promise<void>;
}

/**
 * Makes tasks run one at a time. Each belongs to the sign-in that started it:
 * after that ends its `dispatch` throws, so nothing reaches the next seller.
 */
export function takingTurns(): (task: Task) => Task {
  const lastTurns = new WeakMap<Services, Turn>();
  return task => (dispatch, getState, services) => {
    const { token } = getState().session;
    const ownDispatch = ((action: UnknownAction) => {
      if (!token || token !== getState().session.token) {
        throw new Error('The sign-in has ended');
      }
      return dispatch(action);
    }) as AppDispatch;
    const run = (): Promise<void> =>
      ownDispatch(() => task(ownDispatch, getState, services));

    const last = lastTurns.get(services);
    const before = last?.token === token ? last.done : Promise.resolve();
    const done = before.then(run, run);
    lastTurns.set(services, { token, done });
    return done;
  };
}
