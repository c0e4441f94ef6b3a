import {
  VIEWED_ITEM_LABEL,
  colors,
  formatTime,
  isOnlyCard,
  messageBlocks,
  type Message,
} from '@rumfa/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Side } from '../../../shared/chat';
import { useServices } from '../../../shared/context/ServicesContext';
import { Icon } from '../Icon';
import { useLargeText } from '../largeText';
import { Text } from '../Text';
import { bubbleStyles as styles } from './bubbleStyles';
import { ItemCard, LinkCard } from './Cards';

const inks = {
  own: { body: 'white', time: 'tint' },
  other: { body: 'ink', time: 'grey' },
  assistant: { body: 'ink', time: 'indigo' },
} as const;

interface BubbleProps {
  message: Message;
  /** Who is looking. */
  side: Side;
  handle: string;
  /** Set when the message before it has the same author. */
  inRun: boolean;
}

export const Bubble = memo(function MessageBubble({
  message,
  side,
  handle,
  inRun,
}: BubbleProps): ReactElement {
  const { author, body, items, createdAt } = message;
  const byPerson = author === side ? 'own' : 'other';
  const look = author === 'assistant' ? author : byPerson;
  // The assistant speaks for the store, so it sits on the seller's side.
  const isOurs = (author === 'buyer') === (side === 'buyer');
  const { serverUrl } = useServices();
  const blocks = isOnlyCard(message) ? [] : messageBlocks(body, serverUrl);
  const hasCards =
    items.length > 0 || blocks.some(block => typeof block !== 'string');
  const largeText = useLargeText();
  const time = formatTime(createdAt);
  return (
    <View
      role="article"
      style={[
        styles.bubble,
        styles[look],
        isOurs ? styles.ours : styles.theirs,
        inRun && styles.inRun,
        hasCards && styles.wide,
        largeText && styles.whole,
      ]}
    >
      {author === 'assistant' && (
        <View style={styles.byline}>
          <Icon name="assistant" size={14} color={colors.indigo} />
          <Text variant="label" color="indigo">
            Assistant
          </Text>
        </View>
      )}
      {blocks.map((block, index) =>
        typeof block === 'string' ? (
          <Text key={index} typed selectable color={inks[look].body}>
            {block}
          </Text>
        ) : (
          <LinkCard key={index} {...block} />
        ),
      )}
      {author === 'buyer' && items.length > 0 && (
        <Text variant="label" color={inks[look].time}>
          {VIEWED_ITEM_LABEL}
        </Text>
      )}
      {items.map(item => (
        <ItemCard key={item.id} item={item} handle={handle} />
      ))}
      <View
        accessible
        role="note"
        aria-label={`From ${
          author === side ? 'you' : `the ${author}`
        }, ${time}`}
        style={styles.atEnd}
      >
        <Text variant="tiny" color={inks[look].time}>
          {time}
        </Text>
      </View>
    </View>
  );
});
