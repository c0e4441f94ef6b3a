import { listenToServer, type SocketHandlers } from '../../services/socket';
import {
  messageArrived,
  modeChanged,
  orderUpdated,
  payoutUpdated,
  socketConnected,
  unreadChanged,
} from '../events';
import { selectOnline } from '../slices/connection';
import { selectStore, sessionEnded } from '../slices/session';
import type { AppDispatch, Area, RootState } from '../types';

/** Null while offline, so that coming back connects at once and not after a backoff. */
function socketToken(state: RootState): string | null {
  return selectOnline(state) && selectStore(state) ? state.session.token : null;
}

function handlersFor(dispatch: AppDispatch): SocketHandlers {
  return {
    connected: () => dispatch(socketConnected()),
    refused: () => dispatch(sessionEnded('expired')),
    'order:update': update => dispatch(orderUpdated(update)),
    'payout:update': () => dispatch(payoutUpdated()),
    'message:new': message => dispatch(messageArrived(message)),
    'conversation:mode': update => dispatch(modeChanged(update)),
    unread: update => dispatch(unreadChanged(update)),
  };
}

export const socketArea: Area = {
  listen(listen) {
    listen({
      predicate: (_action, state, before) =>
        socketToken(state) !== socketToken(before),
      async effect(
        _action,
        { cancelActiveListeners, condition, dispatch, extra, getState },
      ) {
        cancelActiveListeners();
        const token = socketToken(getState());
        if (token) {
          const stop = listenToServer(extra.serverUrl, { token }, () =>
            handlersFor(dispatch),
          );
          await condition(
            (_next, state) => socketToken(state) !== token,
          ).finally(stop);
        }
      },
    });
    listen({
      actionCreator: orderUpdated,
      effect: ({ payload: { alert, ref } }, { extra }) =>
        alert &&
        extra.device.push.raise({ ...alert, about: { orderRef: ref } }),
    });
  },
};
