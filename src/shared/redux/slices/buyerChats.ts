import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { openedChatSchema } from '@rumfa/contract';
import { z } from 'zod';
import { chatApi } from '../../services/chatService';

export const joinedChatSchema = openedChatSchema.extend({
  buyerToken: z.string().optional(),
});
type JoinedChat = z.infer<typeof joinedChatSchema>;

const { endpoints } = chatApi;

/** The chats that this phone has opened as a buyer. Only their tokens reach them. */
export const buyerChatsSlice = createSlice({
  name: 'buyerChats',
  initialState: [] as JoinedChat[],
  reducers: {
    buyerChatsRestored: (_chats, { payload }: PayloadAction<JoinedChat[]>) =>
      payload,
    chatTokenRefused: (chats, { payload }: PayloadAction<string>) =>
      chats.filter(({ chatToken }) => chatToken !== payload),
  },
  extraReducers: builder =>
    builder
      .addMatcher(endpoints.startChat.matchFulfilled, (chats, { payload }) => [
        payload,
        ...chats,
      ])
      .addMatcher(
        endpoints.purchaseChat.matchFulfilled,
        (chats, { payload, meta }) => [
          { ...payload, buyerToken: meta.arg.originalArgs },
          ...chats.filter(({ id }) => id !== payload.id),
        ],
      )
      .addMatcher(endpoints.buyerChat.matchFulfilled, (chats, { payload }) =>
        chats.map(chat =>
          chat.id === payload.id ? { ...chat, ...payload } : chat,
        ),
      ),
  selectors: {
    selectShopChat: (chats, handle: string) =>
      chats.find(chat => chat.storeHandle === handle && !chat.orderRef),
    selectPurchaseChat: (chats, buyerToken: string) =>
      chats.find(chat => chat.buyerToken === buyerToken),
  },
});

export const { buyerChatsRestored, chatTokenRefused } = buyerChatsSlice.actions;
export const { selectPurchaseChat, selectShopChat } = buyerChatsSlice.selectors;
