import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import {
  orderSearchText,
  orderSearchWords,
  type Conversation,
} from '@rumfa/contract';
import { chatApi } from '../../services/chatService';

const MOST_KNOWN = 100;

interface KnownChats {
  /** Those last seen: what shows offline and until the server answers. */
  conversations: Conversation[];
  /** The conversation that the seller has in front of them. */
  openId: string | null;
}

function learn(state: KnownChats, arrived: Conversation[]): void {
  const ids = new Set(arrived.map(({ id }) => id));
  state.conversations = [
    ...arrived,
    ...state.conversations.filter(({ id }) => !ids.has(id)),
  ].slice(0, MOST_KNOWN);
}

const { endpoints } = chatApi;

export const knownChatsSlice = createSlice({
  name: 'knownChats',
  initialState: { conversations: [], openId: null } as KnownChats,
  reducers: {
    conversationsRestored(state, { payload }: PayloadAction<Conversation[]>) {
      state.conversations = payload;
    },
    chatShown(state, { payload }: PayloadAction<string>) {
      state.openId = payload;
    },
    chatHidden(state, { payload }: PayloadAction<string>) {
      if (state.openId === payload) {
        state.openId = null;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(
        endpoints.conversations.matchFulfilled,
        (state, { payload }) =>
          learn(
            state,
            payload.pages.flatMap(page => page.data),
          ),
      )
      .addMatcher(
        isAnyOf(
          endpoints.conversation.matchFulfilled,
          endpoints.actOnChat.matchFulfilled,
        ),
        (state, { payload }) => learn(state, [payload]),
      ),
});

export const { chatHidden, chatShown, conversationsRestored } =
  knownChatsSlice.actions;

function lastActive({ lastMessage }: Conversation): number {
  return lastMessage ? Date.parse(lastMessage.createdAt) : 0;
}

/** The list that the server would give, from the conversations on the phone. */
export function listChats(
  known: Conversation[],
  search: string,
): Conversation[] {
  const words = orderSearchWords(search);
  return known
    .filter(({ lastMessage, orderRef, buyerName, buyerPhone }) => {
      const text = orderSearchText({
        ref: orderRef ?? '',
        buyerName: buyerName ?? '',
        buyerPhone,
      });
      return lastMessage && words.every(word => text.includes(word));
    })
    .sort((a, b) => lastActive(b) - lastActive(a));
}
