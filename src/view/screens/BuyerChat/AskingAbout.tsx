import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShopItemQuery } from '../../../shared/services/shopService';
import { layout, Text, Thumbnail } from '../../elements';

/** The item that "how much?" will be taken to mean. */
export function AskingAbout(viewed: {
  handle: string;
  itemId: string;
}): ReactElement | null {
  const item = useShopItemQuery(viewed).currentData;
  if (!item) {
    return null;
  }
  return (
    <View style={layout.row}>
      <Thumbnail uri={item.photos[0]} size={36} />
      <View style={layout.fill}>
        <Text variant="label">Asking about</Text>
        <Text typed weight="Medium" numberOfLines={1}>
          {item.name}
        </Text>
      </View>
    </View>
  );
}
