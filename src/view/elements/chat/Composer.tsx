import {
  MAX_MESSAGE_LENGTH,
  MIN_TOUCH_TARGET,
  colors,
  newMessageSchema,
  space,
} from '@rumfa/contract';
import { useContext, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { ChatAddress } from '../../../shared/chat';
import {
  useAppDispatch,
  useAppSelector,
  useOnline,
} from '../../../shared/redux/hooks';
import {
  draftChanged,
  messageQueued,
  selectUnsent,
} from '../../../shared/redux/slices/threads';
import { newId } from '../../../shared/utils/newId';
import { fieldStyles } from '../form/fieldStyles';
import { IconButton } from '../IconButton';
import { TextScaleLimit } from '../largeText';
import { Text } from '../Text';

interface ComposerProps {
  chat: ChatAddress;
  /** The item that a buyer is asking about. */
  itemId?: string;
}

/** Goes in a screen's footer. What is typed outlasts the screen and the app. */
export function Composer({ chat, itemId }: ComposerProps): ReactElement {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const draft = useAppSelector(state => selectUnsent(state, chat).draft);
  const scaleLimit = useContext(TextScaleLimit);
  const [focused, setFocused] = useState(false);
  const body = newMessageSchema.shape.body.safeParse(draft).data;
  const excess = body ? 0 : draft.trim().length - MAX_MESSAGE_LENGTH;

  function send(): void {
    if (body) {
      dispatch(messageQueued({ chat, message: { id: newId(), body, itemId } }));
      dispatch(draftChanged({ chat, draft: '' }));
    }
  }

  return (
    <>
      {!online && (
        <Text variant="caption" color="amber" centered>
          You can send when you are back online
        </Text>
      )}
      {excess > 0 && (
        <Text variant="caption" color="red" role="alert" centered>
          Too long by {excess}. Shorten it, or send it in parts
        </Text>
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          maxFontSizeMultiplier={scaleLimit}
          aria-label="Message"
          aria-disabled={!online}
          readOnly={!online}
          placeholder="Type a message"
          placeholderTextColor={colors.grey}
          value={draft}
          onChangeText={text => dispatch(draftChanged({ chat, draft: text }))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            fieldStyles.input,
            styles.box,
            online ? focused && fieldStyles.focused : styles.off,
          ]}
        />
        <IconButton
          kind="filled"
          icon="send"
          label="Send"
          disabled={!online || !body}
          onPress={send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  box: {
    minHeight: MIN_TOUCH_TARGET,
    maxHeight: 124,
    paddingVertical: 11,
    lineHeight: 20,
    borderRadius: MIN_TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.disabled,
    backgroundColor: colors.inset,
  },
  off: { borderStyle: 'dashed' },
});
