import { StackActions, useNavigation } from '@react-navigation/native';
import { closedNote, openOrderTitle, type Shop } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { selectOpenOrder, usePurchase } from '../../../shared/buyer';
import { useAppSelector } from '../../../shared/redux/hooks';
import { layout } from '../../assets/styles/layout';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { DropSheet } from './DropSheet';

function OpenOrderNotice({
  buyerToken,
}: {
  buyerToken: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const purchase = usePurchase(buyerToken).data;
  const [dropping, setDropping] = useState(false);
  if (purchase?.status !== 'awaiting_payment') {
    return null;
  }
  const { actions } = purchase;
  return (
    <Notice tone="info" icon="clock" title={openOrderTitle(purchase)}>
      <View style={layout.wrap}>
        <Button
          size="small"
          label={actions.includes('pay') ? 'Pay for it' : 'See the order'}
          onPress={() =>
            navigation.dispatch(StackActions.push('Purchase', { buyerToken }))
          }
        />
        {actions.includes('drop') && (
          <Button
            size="small"
            kind="outline"
            label="Drop it"
            onPress={() => setDropping(true)}
          />
        )}
      </View>
      <DropSheet
        buyerToken={buyerToken}
        purchase={purchase}
        visible={dropping}
        onClose={() => setDropping(false)}
      />
    </Notice>
  );
}

export function ShopNotices({ shop }: { shop: Shop }): ReactElement {
  const openOrder = useAppSelector(state =>
    selectOpenOrder(state, shop.handle),
  );
  const closed = closedNote(shop);
  return (
    <>
      {closed && <Notice {...closed} />}
      {openOrder !== undefined && (
        <OpenOrderNotice key={openOrder} buyerToken={openOrder} />
      )}
    </>
  );
}
