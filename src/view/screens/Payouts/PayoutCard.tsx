import { useNavigation } from '@react-navigation/native';
import { formatDateAndTime, payoutLooks, type Payout } from '@rumfa/contract';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Amount,
  Card,
  Divider,
  layout,
  Pill,
  Text,
  Touchable,
} from '../../elements';
import { styles } from './PayoutsStyle';

const FIRST_ORDERS = 3;
const MORE_ORDERS = 30;

function OrderLinks({ refs }: { refs: string[] }): ReactElement {
  const navigation = useNavigation();
  const [shown, setShown] = useState(FIRST_ORDERS);
  return (
    <View style={[layout.wrap, styles.orderLinks]}>
      {refs.slice(0, shown).map(ref => (
        <Touchable
          key={ref}
          aria-label={`Order ${ref}`}
          onPress={() => navigation.navigate('OrderDetail', { ref })}
          style={styles.orderLink}
        >
          <Pill typed tone="accent" label={ref} />
        </Touchable>
      ))}
      {refs.length > shown && (
        <Touchable
          onPress={() => setShown(shown + MORE_ORDERS)}
          style={styles.orderLink}
        >
          <Pill label={`+${refs.length - shown} more`} />
        </Touchable>
      )}
    </View>
  );
}

export const PayoutCard = memo(
  ({ payout }: { payout: Payout }): ReactElement => (
    <Card>
      <View style={layout.lines}>
        <View style={layout.facing}>
          <Amount kobo={payout.amountKobo} variant="header" />
          <Pill dot {...payoutLooks[payout.status]} />
        </View>
        <Text variant="caption">
          {formatDateAndTime(payout.sentAt ?? payout.createdAt)}
        </Text>
      </View>
      <Text variant="support" color="ink" typed>
        {payout.note}
      </Text>
      {payout.orderRefs.length > 0 && (
        <>
          <Divider />
          <OrderLinks refs={payout.orderRefs} />
        </>
      )}
    </Card>
  ),
);
