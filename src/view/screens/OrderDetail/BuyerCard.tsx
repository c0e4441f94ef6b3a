import { useNavigation } from '@react-navigation/native';
import { formatPhone, type Order } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  Divider,
  IconButton,
  Ornament,
  SectionPanel,
  Text,
  layout,
  useCopy,
  useOpenLink,
} from '../../elements';

function Address({ order }: { order: Order }): ReactElement {
  const copy = useCopy('Name, number and address');
  const forRider = [
    order.buyerName,
    formatPhone(order.buyerPhone),
    order.address,
  ];
  const delivered = order.fulfilment === 'delivery';
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Text variant="label">{delivered ? 'Deliver to' : "Buyer's note"}</Text>
        <Text typed selectable>
          {order.address}
        </Text>
      </View>
      {delivered && (
        <IconButton
          kind="soft"
          icon="copy"
          label="Copy delivery details"
          onPress={() => copy(forRider.join('\n'))}
        />
      )}
    </View>
  );
}

export function BuyerCard({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const open = useOpenLink();
  const look = {
    kind: 'outline',
    size: 'small',
    style: layout.grow,
  } as const;
  return (
    <SectionPanel title="Buyer">
      <View style={layout.row}>
        <Ornament>
          <Avatar name={order.buyerName} size={44} />
        </Ornament>
        <View style={layout.fill}>
          <Text variant="cardTitle" typed>
            {order.buyerName}
          </Text>
          <Text typed selectable color="deepPink">
            {formatPhone(order.buyerPhone)}
          </Text>
        </View>
      </View>
      {order.fulfilment === 'pickup' && (
        <Text color="grey">Collects the order from you</Text>
      )}
      {order.address ? <Address order={order} /> : null}
      <Divider />
      <View style={layout.wrap}>
        <Button
          {...look}
          icon="call"
          label="Call"
          onPress={() => open(`tel:${order.buyerPhone}`)}
        />
        <Button
          {...look}
          icon="send"
          label="WhatsApp"
          onPress={() => open(`https://wa.me/${order.buyerPhone.slice(1)}`)}
        />
        <Button
          {...look}
          icon="chat"
          label="Open chat"
          onPress={() =>
            navigation.navigate('ChatThread', { orderRef: order.ref })
          }
        />
      </View>
    </SectionPanel>
  );
}
