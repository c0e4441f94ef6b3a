import { useNavigation } from '@react-navigation/native';
import {
  chatModeWords,
  colors,
  formatTime,
  lagosDay,
  type Conversation,
} from '@rumfa/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { buyerOf, dayInWords, standingOf } from '../../../shared/chat/wording';
import { useClock } from '../../../shared/utils/useClock';
import {
  Avatar,
  Bone,
  Card,
  CountBadge,
  IconDisc,
  Ornament,
  Pill,
  Text,
  layout,
  useLargeText,
} from '../../elements';
import { styles } from './ChatsStyle';
import { Preview } from './Preview';

const FACE = 44;

export const ChatRow = memo(function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { id, buyerName, lastMessage, mode, unread } = conversation;
  const navigation = useNavigation();
  const today = useClock(lagosDay);
  const at = lastMessage?.createdAt;
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('ChatThread', { conversationId: id })}
    >
      <Ornament>
        <View>
          {buyerName ? (
            <Avatar name={buyerName} size={FACE} />
          ) : (
            <IconDisc
              name="person"
              size={FACE}
              color={colors.grey}
              fill={colors.line}
            />
          )}
        </View>
      </Ornament>
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text
            typed
            weight={unread ? 'Bold' : 'Medium'}
            numberOfLines={1}
            style={[layout.fill, useLargeText() && layout.wholeLine]}
          >
            {buyerOf(conversation)}
          </Text>
          <Text variant="tiny" color={unread ? 'deepPink' : 'grey'}>
            {at &&
              (lagosDay(at) === today ? formatTime(at) : dayInWords(at, today))}
          </Text>
        </View>
        <View style={styles.line}>
          <Preview conversation={conversation} />
          {unread > 0 && (
            <View role="img" aria-label={`${unread} unread`}>
              <CountBadge count={unread} />
            </View>
          )}
        </View>
        <View style={[layout.facing, styles.marks]}>
          <Text variant="caption">{standingOf(conversation)}</Text>
          {mode === 'assistant' && (
            <Pill tone="info" label={chatModeWords.assistant.status} />
          )}
        </View>
      </View>
    </Card>
  );
});

export function ChatBones(): ReactElement[] {
  return [1, 2, 3, 4, 5].map(row => (
    <Card key={row} style={styles.card}>
      <Bone width={FACE} height={FACE} />
      <View style={[layout.fill, layout.stack]}>
        <Bone width="50%" />
        <Bone width="85%" />
        <Bone width="35%" />
      </View>
    </Card>
  ));
}
