import type {
  BuyerChat,
  Conversation,
  OpenedChat,
  Page,
} from '@rumfa/contract';
import type { StackParams } from '../../constants/routes';
import { api } from './api';
import { byCursor, type Cursor } from './paging';

interface ChatAct {
  id: string;
  action: 'read' | 'return-to-assistant';
}

export const chatApi = api.injectEndpoints({
  endpoints: build => ({
    conversations: build.infiniteQuery<Page<Conversation>, string, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: search, pageParam: cursor }) => ({
        url: '/api/conversations',
        params: { q: search || undefined, cursor },
      }),
      providesTags: ['Conversations'],
    }),
    conversation: build.query<Conversation, StackParams['ChatThread']>({
      query: key =>
        'orderRef' in key
          ? { method: 'POST', url: `/api/orders/${key.orderRef}/chat` }
          : `/api/conversations/${key.conversationId}`,
      providesTags: ['Conversations'],
    }),
    actOnChat: build.mutation<Conversation, ChatAct>({
      query: ({ id, action }) => ({
        method: 'POST',
        url: `/api/conversations/${id}/${action}`,
      }),
      invalidatesTags: (_result, error) =>
        error ? [] : ['Conversations', 'Home', 'Alerts'],
    }),

    startChat: build.mutation<
      OpenedChat,
      { handle: string; buyerPhone: string }
    >({
      query: ({ handle, ...data }) => ({
        method: 'POST',
        url: `/api/shops/${handle}/chats`,
        data,
      }),
    }),
    purchaseChat: build.query<OpenedChat, string>({
      query: buyerToken => ({
        method: 'POST',
        url: `/api/purchases/${buyerToken}/chat`,
      }),
    }),
    buyerChat: build.query<BuyerChat, string>({
      query: chatToken => `/api/chats/${chatToken}`,
      providesTags: ['Conversations'],
    }),
  }),
});

export const {
  useActOnChatMutation,
  useBuyerChatQuery,
  useConversationQuery,
  useConversationsInfiniteQuery,
  usePurchaseChatQuery,
  useStartChatMutation,
} = chatApi;
