import {
  createAction,
  createSlice,
  type PayloadAction,
  type Slice,
} from '@reduxjs/toolkit';
import { mergeMessages, type Message, type NewMessage } from '@rumfa/contract';
import type { ChatAddress, Side } from '../../chat/address';
import { isRefusal, type ApiError } from '../../services/apiError';

export interface Outgoing {
  message: NewMessage;
  /** Why it was not sent. Null while it is on its way, or waits its turn. */
  problem: string | null;
}

export interface Unsent {
  draft: string;
  outbox: Outgoing[];
}

/** Both by conversation. */
export interface Threads {
  messages: Record<string, Message[]>;
  unsent: Record<string, Unsent>;
}

type InChat<Rest> = Rest & { chat: ChatAddress };

export const draftChanged = createAction<InChat<{ draft: string }>>(
  'threads/draftChanged',
);
/** Queued again under its id, a message that did arrive is not doubled. */
export const messageQueued = createAction<InChat<{ message: NewMessage }>>(
  'threads/messageQueued',
);
export const sendFailed =
  createAction<InChat<{ id: string; error: ApiError }>>('threads/sendFailed');
export const messageDropped = createAction<InChat<{ id: string }>>(
  'threads/messageDropped',
);
export const messagesReceived = createAction<InChat<{ messages: Message[] }>>(
  'threads/messagesReceived',
);

const NOTHING_UNSENT: Unsent = { draft: '', outbox: [] };

function without(outbox: Outgoing[], gone: { id: string }[]): Outgoing[] {
  return outbox.filter(({ message }) =>
    gone.every(({ id }) => id !== message.id),
  );
}

/** Unless the fault is the message's own, those behind it stop too, to stay in order. */
function afterFailure(
  outbox: Outgoing[],
  id: string,
  error: ApiError,
): Outgoing[] {
  const hasArrived = outbox.every(({ message }) => message.id !== id);
  const stopsAll = !hasArrived && !isRefusal(error);
  return outbox.map(({ message, problem }) => ({
    message,
    problem: problem ?? (stopsAll || message.id === id ? error.message : null),
  }));
}

const restorers = {
  messagesRestored(
    state: Threads,
    { payload }: PayloadAction<Threads['messages']>,
  ): void {
    state.messages = payload;
  },
  unsentRestored(
    state: Threads,
    { payload }: PayloadAction<Threads['unsent']>,
  ): void {
    state.unsent = payload;
  },
};

function createThreadsSlice<Of extends Side>(
  side: Of,
): Slice<Threads, typeof restorers, `${Of}Threads`> {
  function changeUnsent(
    { unsent }: Threads,
    chat: ChatAddress,
    change: (outbox: Outgoing[]) => Partial<Unsent>,
  ): void {
    if (chat.side !== side) {
      return;
    }
    const before = unsent[chat.id] ?? NOTHING_UNSENT;
    const after = { ...before, ...change(before.outbox) };
    if (after.draft || after.outbox.length > 0) {
      unsent[chat.id] = after;
    } else {
      delete unsent[chat.id];
    }
  }

  return createSlice({
    name: `${side}Threads` as const,
    initialState: { messages: {}, unsent: {} } as Threads,
    reducers: restorers,
    extraReducers: builder =>
      builder
        .addCase(draftChanged, (state, { payload: { chat, draft } }) =>
          changeUnsent(state, chat, () => ({ draft })),
        )
        .addCase(messageQueued, (state, { payload: { chat, message } }) =>
          changeUnsent(state, chat, outbox => ({
            outbox: [...without(outbox, [message]), { message, problem: null }],
          })),
        )
        .addCase(sendFailed, (state, { payload: { chat, id, error } }) =>
          changeUnsent(state, chat, outbox => ({
            outbox: afterFailure(outbox, id, error),
          })),
        )
        .addCase(messageDropped, (state, { payload: { chat, id } }) =>
          changeUnsent(state, chat, outbox => ({
            outbox: without(outbox, [{ id }]),
          })),
        )
        .addCase(messagesReceived, (state, { payload: { chat, messages } }) => {
          if (chat.side === side) {
            state.messages[chat.id] = mergeMessages(
              state.messages[chat.id] ?? [],
              messages,
            );
          }
          changeUnsent(state, chat, outbox => ({
            outbox: without(outbox, messages),
          }));
        }),
  });
}

// A seller who previews their own store holds both sides of one conversation.
export const threadsSlices = {
  seller: createThreadsSlice('seller'),
  buyer: createThreadsSlice('buyer'),
};

type BothSides = Record<`${Side}Threads`, Threads>;

/** Undefined until the thread has been loaded once. */
export function selectMessages(
  state: BothSides,
  { side, id }: ChatAddress,
): Message[] | undefined {
  return state[`${side}Threads`].messages[id];
}

export function selectUnsent(
  state: BothSides,
  { side, id }: ChatAddress,
): Unsent {
  return state[`${side}Threads`].unsent[id] ?? NOTHING_UNSENT;
}
