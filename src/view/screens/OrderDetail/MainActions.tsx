import { formatDate, fulfilmentWords, type Order } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../../shared/redux/hooks';
import { Button, layout, Text } from '../../elements';
import type { ActionButtonsProps } from './actionProps';

/** The day that a paid booking waits for before it can be marked done. */
function dayAwaited({ actions, bookedFor, status }: Order): string | null {
  return status === 'paid' && !actions.includes('ship') ? bookedFor : null;
}

export function hasMainAction(order: Order): boolean {
  return (
    order.actions.includes('ship') ||
    order.actions.includes('answer') ||
    dayAwaited(order) !== null
  );
}

function DisputeButtons({ order, onChoose }: ActionButtonsProps): ReactElement {
  const look = { disabled: !useOnline(), style: layout.grow };
  return (
    <View style={layout.wrap}>
      {order.actions.includes('refund') && (
        <Button
          {...look}
          kind="outline"
          label="Refund"
          onPress={() => onChoose('refund')}
        />
      )}
      <Button
        {...look}
        label={
          order.dispute?.sellerResponse ? 'Edit your side' : 'Give your side'
        }
        onPress={() => onChoose('answer')}
      />
    </View>
  );
}

export function MainActions({
  order,
  onChoose,
}: ActionButtonsProps): ReactElement {
  const online = useOnline();
  const day = dayAwaited(order);
  const obstacle = day
    ? `You can mark it done from ${formatDate(day)}`
    : !online && 'Connect to act on this order';
  return (
    <>
      {obstacle && (
        <Text variant="caption" centered>
          {obstacle}
        </Text>
      )}
      {order.actions.includes('answer') ? (
        <DisputeButtons order={order} onChoose={onChoose} />
      ) : (
        <Button
          icon={order.fulfilment === 'delivery' ? 'truck' : 'check'}
          label={fulfilmentWords[order.fulfilment].action}
          disabled={Boolean(obstacle)}
          onPress={() => onChoose('ship')}
        />
      )}
    </>
  );
}
