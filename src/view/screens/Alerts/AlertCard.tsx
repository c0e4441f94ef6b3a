import { useNavigation } from '@react-navigation/native';
import {
  formatDateAndTime,
  type Alert,
  type AlertKind,
  type IconName,
  type Tone,
} from '@rumfa/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, IconTile, Text, layout } from '../../elements';
import { styles } from './AlertsStyle';

const looks: Record<AlertKind, { name: IconName; tone: Tone }> = {
  order_paid: { name: 'wallet', tone: 'good' },
  dispute: { name: 'alert', tone: 'bad' },
  order: { name: 'receipt', tone: 'info' },
  chat: { name: 'chat', tone: 'accent' },
  low_stock: { name: 'box', tone: 'waiting' },
  payout: { name: 'bank', tone: 'waiting' },
  account: { name: 'person', tone: 'info' },
};

/** Opens what the alert is about. Undefined when it is only there to be read. */
function useOpener(alert: Alert): (() => void) | undefined {
  const { navigate } = useNavigation();
  const { conversationId, orderRef, itemId } = alert;
  if (conversationId) {
    return () => navigate('ChatThread', { conversationId });
  }
  if (orderRef) {
    return () => navigate('OrderDetail', { ref: orderRef });
  }
  if (itemId) {
    return () => navigate('ItemEdit', { itemId });
  }
  return alert.kind === 'payout' ? () => navigate('Payouts') : undefined;
}

export const AlertCard = memo(
  ({ alert, isNew }: { alert: Alert; isNew: boolean }): ReactElement => (
    <Card onPress={useOpener(alert)} style={styles.card}>
      <IconTile {...looks[alert.kind]} />
      <View style={styles.words}>
        <Text typed weight={isNew ? 'Bold' : 'Medium'}>
          {alert.title}
        </Text>
        <Text typed variant="support">
          {alert.body}
        </Text>
        <View style={styles.foot}>
          <Text variant="caption" style={layout.fill}>
            {formatDateAndTime(alert.createdAt)}
          </Text>
          {isNew && (
            <>
              <View style={styles.dot} />
              <Text variant="caption" weight="Bold" color="deepPink">
                New
              </Text>
            </>
          )}
        </View>
      </View>
    </Card>
  ),
);
