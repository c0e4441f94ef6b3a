import { StackActions, useNavigation } from '@react-navigation/native';
import { purchaseFacts, purchaseWords } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../../shared/redux/hooks';
import {
  Avatar,
  Button,
  HelpEntry,
  MenuGroup,
  MenuEntry,
  SectionPanel,
  Text,
  useCopy,
} from '../../elements';
import { Facts } from '../../elements/buyer';
import { OrderBill } from '../../elements/order';
import type { OpensSheets } from './purchaseProps';
import { styles } from './PurchaseStyle';

function OrderLink({ url }: { url: string }): ReactElement {
  const copy = useCopy();
  return (
    <SectionPanel title="Your order link">
      <View style={styles.link}>
        <Text variant="support" color="ink" selectable typed>
          {url}
        </Text>
      </View>
      <Text variant="support">{purchaseWords.keepLinkPrivate}</Text>
      <Button
        kind="outline"
        size="small"
        icon="copy"
        label="Copy link"
        onPress={() => copy(url)}
      />
    </SectionPanel>
  );
}

export function Particulars({ purchase, onOpen }: OpensSheets): ReactElement {
  const { handle, name, logoUrl } = purchase.store;
  const navigation = useNavigation();
  const online = useOnline();
  return (
    <>
      <OrderBill order={purchase} />
      <SectionPanel title="Details">
        <Facts rows={purchaseFacts(purchase)} />
      </SectionPanel>
      <MenuGroup>
        {purchase.paidAt !== null && (
          <MenuEntry
            icon="receipt"
            title="Receipt"
            detail="Save it or share it"
            onPress={() => onOpen('receipt')}
          />
        )}
        <MenuEntry
          typed
          left={<Avatar name={name} uri={logoUrl} size={42} />}
          title="Go to the store"
          detail={name}
          onPress={() =>
            navigation.dispatch(StackActions.popTo('Shop', { handle }))
          }
        />
        <HelpEntry />
      </MenuGroup>
      <OrderLink url={purchase.url} />
      {purchase.actions.includes('drop') && (
        <MenuGroup>
          <MenuEntry
            icon="trash"
            tone="bad"
            title="Drop this order"
            disabled={!online}
            onPress={() => onOpen('drop')}
          />
        </MenuGroup>
      )}
    </>
  );
}
