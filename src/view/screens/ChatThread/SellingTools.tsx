import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { messageQueued, type ChatAddress } from '../../../shared/chat';
import { useAppDispatch, useOnline } from '../../../shared/redux/hooks';
import { newId } from '../../../shared/utils/newId';
import { Button, ItemPickerSheet, layout } from '../../elements';
import { styles } from './ChatThreadStyle';

const look = { kind: 'plain', size: 'small', style: styles.tool } as const;

/** They make way for the keyboard, which leaves a small phone little room. */
export function SellingTools({ chat }: { chat: ChatAddress }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const typing = useKeyboardState(keyboard => keyboard.isVisible);
  const [picking, setPicking] = useState(false);
  return (
    <>
      {online && !typing && (
        <View style={layout.wrap}>
          <Button
            {...look}
            icon="tag"
            label="Send an item"
            onPress={() => setPicking(true)}
          />
          <Button
            {...look}
            icon="link"
            label="Pay link"
            onPress={() =>
              navigation.navigate('NewPayLink', { conversationId: chat.id })
            }
          />
        </View>
      )}
      <ItemPickerSheet
        visible={picking}
        title="Send an item"
        onPick={({ id: itemId, name: body }) =>
          dispatch(
            messageQueued({ chat, message: { id: newId(), body, itemId } }),
          )
        }
        onClose={() => setPicking(false)}
      />
    </>
  );
}
