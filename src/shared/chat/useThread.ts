import { earlierQuery, hasGap, type Message } from '@rumfa/contract';
import { useEffect } from 'react';
import { useAppSelector, useOnline } from '../redux/hooks';
import type { QueryView } from '../redux/keptQueries';
import {
  selectMessages,
  selectUnsent,
  type Outgoing,
} from '../redux/slices/threads';
import { isRefusal } from '../services/apiError';
import {
  useCatchUpQuery,
  useLoadEarlierMutation,
} from '../services/messageService';
import type { ChatAddress } from './address';

const RETRY_MS = 5000;
/** A gap often closes by itself, when a reply has only overtaken an event. */
const GAP_MS = 300;

export interface Thread extends QueryView<Message[]> {
  outbox: Outgoing[];
  /** Null once the thread is held from its first message. */
  earlier: { busy: boolean; load(): void } | null;
}

/** A chat's messages, kept whole and in order while the screen is mounted. */
export function useThread(chat: ChatAddress): Thread {
  const online = useOnline();
  const data = useAppSelector(state => selectMessages(state, chat));
  const outbox = useAppSelector(state => selectUnsent(state, chat).outbox);
  const { error, isFetching, refetch } = useCatchUpQuery(chat);
  const [loadEarlier, { isLoading: busy }] = useLoadEarlierMutation();

  const isBehind = error ? !isRefusal(error) : hasGap(data ?? []);
  useEffect(() => {
    if (isBehind && online && !isFetching) {
      const timer = setTimeout(refetch, error ? RETRY_MS : GAP_MS);
      return () => clearTimeout(timer);
    }
  }, [error, isBehind, isFetching, online, refetch]);

  const query = earlierQuery(data ?? []);
  function load(): void {
    if (query && !busy) {
      void loadEarlier({ chat, query });
    }
  }
  const earlier = query ? { busy, load } : null;
  return { data, error, isFetching, refetch, outbox, earlier };
}
