import { MAX_DELIVERY_AREAS, feeLabel } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { useMyStore } from '../../../shared/redux/hooks';
import { MenuGroup, MenuEntry, Notice, Screen } from '../../elements';
import { AreaEditor } from './AreaEditor';
import { PickupEditor } from './PickupEditor';

const NEW_AREA = 'new';
const PICKUP = 'pickup';

export function DeliveryScreen(): ReactElement {
  const { deliveryAreas, pickupAddress } = useMyStore();
  const [editing, setEditing] = useState<string | null>(null);
  const rowIds = [NEW_AREA, PICKUP, ...deliveryAreas.map(area => area.id)];
  const busy = rowIds.some(id => id === editing);
  const full = deliveryAreas.length >= MAX_DELIVERY_AREAS;
  const close = (): void => setEditing(null);

  return (
    <Screen title="Delivery and pickup">
      <Notice
        tone="info"
        icon="truck"
        detail={
          deliveryAreas.length > 0
            ? 'Buyers choose one of your areas at checkout, and its fee is added to their order.'
            : 'For now, buyers can give any address and pay no delivery fee. Add areas to say where you deliver and what it costs.'
        }
      />
      <MenuGroup label="Delivery areas">
        {deliveryAreas.map(area =>
          editing === area.id ? (
            <AreaEditor key={area.id} area={area} onDone={close} />
          ) : (
            <MenuEntry
              key={area.id}
              icon="pin"
              tone="info"
              typed
              title={area.name}
              detail={feeLabel(area.feeKobo)}
              disabled={busy}
              onPress={() => setEditing(area.id)}
            />
          ),
        )}
        {editing === NEW_AREA ? (
          <AreaEditor onDone={close} />
        ) : (
          <MenuEntry
            icon="plus"
            title="Add an area"
            detail={
              full ? `You can list ${MAX_DELIVERY_AREAS} at most` : undefined
            }
            disabled={busy || full}
            onPress={() => setEditing(NEW_AREA)}
          />
        )}
      </MenuGroup>
      <MenuGroup label="Pickup">
        {editing === PICKUP ? (
          <PickupEditor onDone={close} />
        ) : (
          <MenuEntry
            {...(pickupAddress
              ? {
                  icon: 'stall',
                  tone: 'info',
                  typed: true,
                  title: pickupAddress,
                }
              : { icon: 'plus', title: 'Offer pickup' })}
            detail="Buyers collect, with no fee"
            disabled={busy}
            onPress={() => setEditing(PICKUP)}
          />
        )}
      </MenuGroup>
    </Screen>
  );
}
