import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@rumfa/contract';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../constants/routes';
import { IconButton, useOpenLink } from '../../elements';

/** An order's own screen has the ways to reach its buyer. */
export function BuyerAction({
  conversation: { orderRef, buyerPhone },
}: {
  conversation: Conversation;
}): ReactElement {
  const navigation = useNavigation<ScreenProps<'ChatThread'>['navigation']>();
  const openLink = useOpenLink();

  function openOrder(ref: string): void {
    const before = navigation.getState().routes.at(-2);
    if (before?.params && 'ref' in before.params && before.params.ref === ref) {
      navigation.goBack();
    } else {
      navigation.navigate('OrderDetail', { ref });
    }
  }

  return orderRef ? (
    <IconButton
      icon="receipt"
      label="Open the order"
      onPress={() => openOrder(orderRef)}
    />
  ) : (
    <IconButton
      icon="call"
      label="Call this number"
      onPress={() => openLink(`tel:${buyerPhone}`)}
    />
  );
}
