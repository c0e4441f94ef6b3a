import { lagosDay, space, type Message } from '@rumfa/contract';
import { useEffect, useMemo, type ReactElement } from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { useThread, type ChatAddress } from '../../../shared/chat';
import { useOnline } from '../../../shared/redux/hooks';
import { layout } from '../../assets/styles/layout';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Bubble } from './Bubble';
import { DayBreak } from './DayBreak';
import { OutgoingBubble } from './OutgoingBubble';
import { PendingThread } from './PendingThread';
import { FOLLOW_WITHIN, useLatestInView } from './useLatestInView';

const holdPlace = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: FOLLOW_WITHIN,
};

interface MessageListProps {
  chat: ChatAddress;
  /** The store whose items the cards open. */
  handle: string;
  empty: ReactElement;
  /** Told the position of the latest message that has been on screen. */
  onSeen?(position: number): void;
}

/** Goes in a `fixed` screen. Inverted, so the latest message stays above the keyboard. */
export function MessageList({
  chat,
  handle,
  empty,
  onSeen,
}: MessageListProps): ReactElement {
  const online = useOnline();
  const thread = useThread(chat);
  const { data, outbox, earlier } = thread;
  const { list, onScroll, atLatest, showLatest, seen } =
    useLatestInView(thread);
  const rows = useMemo(() => [...(data ?? [])].reverse(), [data]);
  useEffect(() => onSeen?.(seen), [onSeen, seen]);

  function renderRow({
    item,
    index,
  }: ListRenderItemInfo<Message>): ReactElement {
    const before = rows[index + 1];
    const startsDay =
      !before || lagosDay(before.createdAt) !== lagosDay(item.createdAt);
    const inRun = !startsDay && before.author === item.author;
    return (
      <View>
        {startsDay && <DayBreak at={item.createdAt} />}
        <Bubble message={item} side={chat.side} handle={handle} inRun={inRun} />
      </View>
    );
  }

  if (rows.length + outbox.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={layout.grow}>
        {data ? (
          <View style={layout.page}>{empty}</View>
        ) : (
          <PendingThread query={thread} />
        )}
      </ScrollView>
    );
  }
  return (
    <View style={layout.fill}>
      <FlatList
        ref={list}
        inverted
        role="log"
        aria-label="Messages"
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        initialNumToRender={12}
        windowSize={9}
        // Android cannot select text in a list that clips its rows.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={holdPlace}
        onScroll={onScroll}
        onEndReached={earlier?.load}
        onEndReachedThreshold={1}
        contentContainerStyle={[layout.column, styles.content]}
        ListHeaderComponent={
          <View>
            {outbox.map(outgoing => (
              <OutgoingBubble
                key={outgoing.message.id}
                chat={chat}
                {...outgoing}
              />
            ))}
          </View>
        }
        ListFooterComponent={
          earlier && (
            <Button
              kind="plain"
              size="small"
              label="Earlier messages"
              busy={earlier.busy}
              disabled={!online}
              onPress={earlier.load}
            />
          )
        }
      />
      {!atLatest && (
        <IconButton
          kind="filled"
          icon="down"
          label="Latest messages"
          count={rows.filter(({ position }) => position > seen).length}
          onPress={showLatest}
          style={styles.toLatest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
  toLatest: { position: 'absolute', right: space.lg, bottom: space.sm },
});
