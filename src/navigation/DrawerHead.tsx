import { formatCount, lagosDay } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMyStore } from '../shared/redux/hooks';
import { useHome } from '../shared/services/homeService';
import { useClock } from '../shared/utils/useClock';
import { useSellerContact } from '../shared/utils/useSellerContact';
import { Avatar, Ornament, Text, layout } from '../view/elements';
import { styles } from './DrawerMenuStyle';

function Tile({
  label,
  count,
}: {
  label: string;
  count?: number;
}): ReactElement {
  return (
    <View accessible style={styles.tile}>
      <Text
        variant="header"
        color="white"
        typed
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {count === undefined ? '–' : formatCount(count)}
      </Text>
      <Text variant="tiny" color="white" centered maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

export function DrawerHead(): ReactElement {
  const store = useMyStore();
  const contact = useSellerContact();
  const { data: home } = useHome();
  const today = useClock(lagosDay);
  const paidToday = home && home.date >= today ? home.ordersToday : undefined;
  return (
    <View style={styles.head}>
      <View style={layout.row}>
        <Ornament>
          <Avatar name={store.name} uri={store.logoUrl} size={64} />
        </Ornament>
        <View style={layout.fill}>
          <Text variant="cardTitle" color="white" typed numberOfLines={2}>
            {store.name}
          </Text>
          <Text variant="support" color="white" typed numberOfLines={1}>
            {contact}
          </Text>
        </View>
      </View>
      <Ornament>
        <View style={styles.tiles}>
          <Tile label="Paid today" count={paidToday} />
          <Tile label="To handle" count={home?.needsActionCount} />
          <Tile label="Completed" count={store.completedOrders} />
        </View>
      </Ornament>
    </View>
  );
}
