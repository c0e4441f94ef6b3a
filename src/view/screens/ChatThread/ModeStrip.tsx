import {
  SELLER_SILENCE_MS,
  chatModeWords,
  colors,
  formatTime,
  type Conversation,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../../shared/redux/hooks';
import { useActOnChatMutation } from '../../../shared/services/chatService';
import { Button, Icon, Text, toast } from '../../elements';
import { styles } from './ChatThreadStyle';

/** Who answers the buyer now, and how that changes. */
export function ModeStrip({
  conversation: { id, mode, lastSellerMessageAt },
}: {
  conversation: Conversation;
}): ReactElement {
  const online = useOnline();
  const [act, { isLoading }] = useActOnChatMutation();

  if (mode === 'assistant' || !lastSellerMessageAt) {
    return (
      <View style={[styles.strip, styles.assistantStrip]}>
        <Icon name="assistant" color={colors.indigo} />
        <View aria-live="polite" style={styles.stripWords}>
          <Text variant="support" weight="Bold" color="indigo">
            {chatModeWords.assistant.status}
          </Text>
          <Text variant="caption" color="ink">
            Send a message to take over
          </Text>
        </View>
      </View>
    );
  }
  const returnsAt = Date.parse(lastSellerMessageAt) + SELLER_SILENCE_MS;
  return (
    <View style={styles.strip}>
      <View aria-live="polite" style={styles.stripWords}>
        <Text variant="support" weight="Bold" color="ink">
          Assistant paused
        </Text>
        <Text variant="caption">Returns at {formatTime(returnsAt)}</Text>
      </View>
      <Button
        kind="outline"
        size="small"
        label="Return to assistant"
        busy={isLoading}
        disabled={!online}
        onPress={() =>
          act({ id, action: 'return-to-assistant' })
            .unwrap()
            .catch(toast.failed)
        }
      />
    </View>
  );
}
