import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useDevice } from '../../../shared/context/ServicesContext';
import { IconButton, toast } from '../../elements';

/** An order's own screen has the ways to reach its buyer. */
export function BuyerAction({
  conversation: { orderRef, buyerPhone },
}: {
  conversation: Conversation;
}): ReactElement {
  const navigation = useNavigation();
  const { links } = useDevice();
  return orderRef ? (
    <IconButton
      icon="receipt"
      label="Open the order"
      onPress={() =>
        navigation.navigate('OrderDetail', { ref: orderRef }, { pop: true })
      }
    />
  ) : (
    <IconButton
      icon="phone"
      label="Call this number"
      onPress={() => links.open(`tel:${buyerPhone}`).catch(toast.failed)}
    />
  );
}
