import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../constants/routes';
import { useAppSelector } from '../../../shared/redux/hooks';
import {
  selectPurchaseChat,
  selectShopChat,
} from '../../../shared/redux/slices/buyerChats';
import { usePurchaseChatQuery } from '../../../shared/services/chatService';
import { Screen } from '../../elements';
import { PendingThread } from '../../elements/chat';
import { BuyerThread } from './BuyerThread';
import { StartChat } from './StartChat';

function OpeningPurchaseChat({
  buyerToken,
}: {
  buyerToken: string;
}): ReactElement {
  const query = usePurchaseChatQuery(buyerToken);
  return (
    <Screen fixed title="Chat">
      <PendingThread query={query} />
    </Screen>
  );
}

export function BuyerChatScreen({
  route,
}: ScreenProps<'BuyerChat'>): ReactElement {
  const { handle, buyerToken, itemId } = route.params;
  const opened = useAppSelector(state =>
    buyerToken
      ? selectPurchaseChat(state, buyerToken)
      : selectShopChat(state, handle),
  );
  if (opened) {
    return <BuyerThread key={opened.id} opened={opened} itemId={itemId} />;
  }
  return buyerToken ? (
    <OpeningPurchaseChat buyerToken={buyerToken} />
  ) : (
    <StartChat handle={handle} />
  );
}
