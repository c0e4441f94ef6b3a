import { createAction } from '@reduxjs/toolkit';
import {
  loadMissed,
  messageSchema,
  pageSchema,
  type NewMessage,
} from '@rumfa/contract';
import type { AxiosRequestConfig } from 'axios';
import { ownerIdIn } from '../redux/keptState';
import {
  messagesReceived,
  selectMessages,
  sendFailed,
} from '../redux/slices/threads';
import type { AppThunk } from '../redux/types';
import { problemOf } from '../services/apiError';
import type { Cursor } from '../services/paging';
import { ownerOf, type ChatAddress } from './address';

export const messageDelivered = createAction('threads/messageDelivered');

const messagePageSchema = pageSchema(messageSchema);

/** Merges the messages that a request answers with into their thread. */
function exchange(
  chat: ChatAddress,
  request: AxiosRequestConfig,
): AppThunk<Promise<Cursor>> {
  return async (dispatch, getState, { http }) => {
    const ownerId = (): unknown => ownerIdIn(getState(), ownerOf[chat.side]);
    const askedBy = ownerId();
    const page = messagePageSchema.parse((await http.request(request)).data);
    if (ownerId() !== askedBy) {
      return null;
    }
    dispatch(messagesReceived({ chat, messages: page.data }));
    return page.nextCursor;
  };
}

export function loadPage(
  chat: ChatAddress,
  query: string,
): AppThunk<Promise<Cursor>> {
  return exchange(chat, { url: `${chat.path}/messages?${query}` });
}

export function catchUp(chat: ChatAddress): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    loadMissed(selectMessages(getState(), chat) ?? [], query =>
      dispatch(loadPage(chat, query)),
    );
}

export function deliver(
  chat: ChatAddress,
  message: NewMessage,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const url = `${chat.path}/messages`;
    try {
      await dispatch(exchange(chat, { method: 'POST', url, data: message }));
      dispatch(messageDelivered());
    } catch (error) {
      dispatch(sendFailed({ chat, id: message.id, error: problemOf(error) }));
    }
  };
}
