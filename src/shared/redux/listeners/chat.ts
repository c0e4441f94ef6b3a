import { isAnyOf } from '@reduxjs/toolkit';
import { caughtUpTo, type NewMessage } from '@rumfa/contract';
import { sellerChat, type ChatAddress } from '../../chat/address';
import { catchUp, deliver, messageDelivered } from '../../chat/requests';
import { keptChats } from '../../chat/storage';
import { accountApi } from '../../services/accountService';
import { chatApi } from '../../services/chatService';
import {
  messageArrived,
  modeChanged,
  socketConnected,
  unreadChanged,
} from '../events';
import {
  messageQueued,
  messagesReceived,
  selectMessages,
  selectUnsent,
  sendFailed,
} from '../slices/threads';
import type { Area, Listen, RootState } from '../types';
import { refetchOn } from './refetchOn';

const THREADS_FETCHED_AHEAD = 10;

const { conversations } = chatApi.endpoints;
const movesOutbox = isAnyOf(messageQueued, messagesReceived, sendFailed);
const storeChanged = accountApi.endpoints.changeStore.matchFulfilled;

function nextToSend(
  state: RootState,
  chat: ChatAddress,
): NewMessage | undefined {
  return selectUnsent(state, chat).outbox.find(({ problem }) => !problem)
    ?.message;
}

/** A message leaves when it reaches the front of its chat's outbox. */
function sendInTurn(listen: Listen): void {
  listen({
    matcher: movesOutbox,
    async effect(
      { payload: { chat } },
      { dispatch, getOriginalState, getState },
    ) {
      const message = nextToSend(getState(), chat);
      if (message && message.id !== nextToSend(getOriginalState(), chat)?.id) {
        await dispatch(deliver(chat, message));
      }
    },
  });
}

/** The latest chats can then be read offline without having been opened. */
function fetchAhead(listen: Listen): void {
  listen({
    actionCreator: socketConnected,
    async effect(_action, { condition, dispatch }) {
      const { unsubscribe } = dispatch(conversations.initiate(''));
      await condition(socketConnected.match).finally(unsubscribe);
    },
  });
  listen({
    matcher: conversations.matchFulfilled,
    async effect({ payload, meta }, listener) {
      if (meta.arg.originalArgs !== '') {
        return;
      }
      listener.cancelActiveListeners();
      const latest = payload.pages[0]?.data.slice(0, THREADS_FETCHED_AHEAD);
      for (const { id, lastMessage } of latest ?? []) {
        const chat = sellerChat(id);
        const held = selectMessages(listener.getState(), chat) ?? [];
        if (lastMessage && lastMessage.position > caughtUpTo(held)) {
          await listener.pause(
            listener.dispatch(catchUp(chat)).catch(() => null),
          );
        }
      }
    },
  });
}

function hearBuyers(listen: Listen): void {
  listen({
    actionCreator: messageArrived,
    effect({ payload: message }, { dispatch }) {
      const chat = sellerChat(message.conversationId);
      dispatch(messagesReceived({ chat, messages: [message] }));
    },
  });
  listen({
    actionCreator: unreadChanged,
    async effect({ payload: { alert, conversationId } }, { extra, getState }) {
      if (alert && conversationId !== getState().knownChats.openId) {
        await extra.device.push.raise({ ...alert, about: { conversationId } });
      }
    },
  });
}

export const chatArea: Area = {
  kept: keptChats,
  listen(listen) {
    sendInTurn(listen);
    fetchAhead(listen);
    hearBuyers(listen);
    refetchOn(listen, [socketConnected], ['Messages']);
    refetchOn(
      listen,
      [
        socketConnected,
        modeChanged,
        unreadChanged,
        messageDelivered,
        storeChanged,
      ],
      ['Conversations'],
    );
  },
};
