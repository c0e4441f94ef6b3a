import type { Message } from '@rumfa/contract';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type {
  FlatList,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';
import type { Thread } from '../../../shared/chat';
import { useOnScreen } from '../../../shared/utils/useOnScreen';

/** Within this many points of the latest message, the list follows new ones. */
export const FOLLOW_WITHIN = 80;

interface LatestInView {
  list: RefObject<FlatList<Message> | null>;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  atLatest: boolean;
  showLatest(): void;
  /** The position of the latest message that has been on screen. */
  seen: number;
}

/** For an inverted list, whose start is the thread's end. */
export function useLatestInView({ data, outbox }: Thread): LatestInView {
  const list = useRef<FlatList<Message>>(null);
  const [atLatest, setAtLatest] = useState(true);
  const [seen, setSeen] = useState(0);
  const latest = data?.at(-1)?.position ?? 0;
  if (useOnScreen() && atLatest && latest > seen) {
    setSeen(latest);
  }

  const showLatest = useCallback(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [],
  );
  const lastWritten = outbox.at(-1)?.message.id;
  useEffect(() => {
    if (lastWritten) {
      showLatest();
    }
  }, [lastWritten, showLatest]);

  return {
    list,
    onScroll: ({ nativeEvent }) =>
      setAtLatest(nativeEvent.contentOffset.y < FOLLOW_WITHIN),
    atLatest,
    showLatest,
    seen,
  };
}
