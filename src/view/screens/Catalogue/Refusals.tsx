import { useNavigation } from '@react-navigation/native';
import { countOf } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Refusal } from '../../../shared/catalogue';
import { Button, Notice, Text, layout } from '../../elements';

const MOST_SHOWN = 3;

export function Refusals({ refusals }: { refusals: Refusal[] }): ReactElement {
  const navigation = useNavigation();
  const more = refusals.length - MOST_SHOWN;
  return (
    <View style={layout.stack}>
      {refusals.slice(0, MOST_SHOWN).map(({ itemId, itemName, message }) => (
        <Notice
          key={itemId}
          tone="bad"
          title={`Not saved: ${itemName}`}
          detail={message}
        >
          <Button
            size="small"
            icon="edit"
            label="Fix it"
            spokenLabel={`Fix it: ${itemName}`}
            onPress={() => navigation.navigate('ItemEdit', { itemId })}
          />
        </Notice>
      ))}
      {more > 0 && (
        <Text variant="support" centered>
          {countOf(more, 'more item')} to fix after these
        </Text>
      )}
    </View>
  );
}
