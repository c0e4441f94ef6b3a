import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChatAddress } from '../../../shared/chat';
import { useAppDispatch, useOnline } from '../../../shared/redux/hooks';
import {
  messageDropped,
  messageQueued,
  type Outgoing,
} from '../../../shared/redux/slices/threads';
import { layout } from '../../assets/styles/layout';
import { Button } from '../Button';
import { useLargeText } from '../largeText';
import { Text } from '../Text';
import { bubbleStyles as styles } from './bubbleStyles';

/** A message that the server has not confirmed. */
export function OutgoingBubble({
  chat,
  message,
  problem,
}: Outgoing & { chat: ChatAddress }): ReactElement {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const frame = [styles.bubble, styles.ours, useLargeText() && styles.whole];
  if (!problem) {
    return (
      <View role="article" style={[frame, styles.own]}>
        <Text typed color="white">
          {message.body}
        </Text>
        <Text variant="tiny" color="tint" style={styles.atEnd}>
          Sending…
        </Text>
      </View>
    );
  }
  return (
    <View role="article" style={[frame, styles.failed]}>
      <Text typed selectable>
        {message.body}
      </Text>
      <Text variant="caption" role="alert">
        <Text variant="caption" weight="Bold" color="red">
          Not sent.
        </Text>{' '}
        {problem}
      </Text>
      <View style={[layout.wrap, styles.atEnd]}>
        <Button
          kind="plain"
          size="small"
          label="Delete"
          onPress={() => dispatch(messageDropped({ chat, id: message.id }))}
        />
        <Button
          size="small"
          label="Try again"
          disabled={!online}
          onPress={() => dispatch(messageQueued({ chat, message }))}
        />
      </View>
    </View>
  );
}
