import {
  fellThrough,
  formatDate,
  formatDateAndTime,
  fulfilmentWords,
  type Order,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Amount, Card, layout, Notice, Text, ValueRow } from '../../elements';
import { ProtectedMark, StatusPill } from '../../elements/order';

export function SummaryCard({ order }: { order: Order }): ReactElement {
  const { bookedFor, shipBy } = order;
  return (
    <Card>
      <View role="group" aria-label="Summary" style={layout.lines}>
        <View style={layout.facing}>
          <Amount kobo={order.totalKobo} variant="total" />
          <StatusPill order={order} />
        </View>
        <View style={layout.wrap}>
          <Text variant="support" typed style={layout.shrink}>
            {order.buyerName}
          </Text>
          {order.protected && !fellThrough(order) && <ProtectedMark />}
        </View>
      </View>
      <Notice
        {...order.money}
        icon={order.money.tone === 'info' ? 'lock' : undefined}
      />
      {bookedFor && (
        <ValueRow label="Booked for" value={formatDateAndTime(bookedFor)} />
      )}
      {!bookedFor && shipBy && order.status === 'paid' && (
        <ValueRow
          label={fulfilmentWords[order.fulfilment].due}
          value={formatDate(shipBy)}
        />
      )}
    </Card>
  );
}
