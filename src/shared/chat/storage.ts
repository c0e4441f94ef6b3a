import { createSelector } from '@reduxjs/toolkit';
import {
  conversationSchema,
  messageSchema,
  newMessageSchema,
  type Message,
} from '@rumfa/contract';
import { z } from 'zod';
import { keptState } from '../redux/keptState';
import {
  buyerChatsRestored,
  joinedChatSchema,
} from '../redux/slices/buyerChats';
import { conversationsRestored } from '../redux/slices/knownChats';
import { threadsSlices, type Threads } from '../redux/slices/threads';
import type { KeptState, RootState } from '../redux/types';
import { ownerOf, type Side } from './address';

const MOST_THREADS = 30;
const MOST_MESSAGES = 50;

const outgoingSchema = z.object({
  message: newMessageSchema,
  problem: z
    .string()
    .nullable()
    .transform(problem => problem ?? 'The app closed before it went'),
});

function lastActive(thread: Message[]): string {
  return thread.at(-1)?.createdAt ?? '';
}

function latestOf(threads: Threads['messages']): Threads['messages'] {
  return Object.fromEntries(
    Object.entries(threads)
      .sort(([, a], [, b]) => (lastActive(a) < lastActive(b) ? 1 : -1))
      .slice(0, MOST_THREADS)
      .map(([id, thread]) => [id, thread.slice(-MOST_MESSAGES)]),
  );
}

/** What a person typed is stored apart from the copies of what the server has. */
function keptThreads(side: Side): KeptState[] {
  const { actions, name } = threadsSlices[side];
  const common = { version: 1, owner: ownerOf[side] };
  return [
    keptState({
      ...common,
      name: 'chat-messages',
      schema: z.record(z.string(), z.array(messageSchema)),
      select: createSelector(
        (state: RootState) => state[name].messages,
        latestOf,
      ),
      restored: actions.messagesRestored,
      gatherMs: 500,
    }),
    keptState<Threads['unsent']>({
      ...common,
      name: 'chat-unsent',
      schema: z.record(
        z.string(),
        z.object({ draft: z.string(), outbox: z.array(outgoingSchema) }),
      ),
      select: state => state[name].unsent,
      restored: actions.unsentRestored,
      gatherMs: 200,
    }),
  ];
}

export const keptChats: KeptState[] = [
  ...keptThreads('seller'),
  ...keptThreads('buyer'),
  keptState({
    name: 'conversations',
    version: 1,
    owner: 'seller',
    schema: z.array(conversationSchema),
    select: state => state.knownChats.conversations,
    restored: conversationsRestored,
    gatherMs: 500,
  }),
  keptState({
    name: 'chat-tokens',
    version: 1,
    owner: 'phone',
    schema: z.array(joinedChatSchema),
    select: state => state.buyerChats,
    restored: buyerChatsRestored,
  }),
];
