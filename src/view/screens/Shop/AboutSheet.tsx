import {
  HOW_PROTECTION_WORKS,
  deliveryFacts,
  hoursByDay,
  shopWords,
  type Shop,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { SectionPanel, Sheet, Text } from '../../elements';
import { Facts } from '../../elements/buyer';

interface AboutSheetProps {
  shop: Shop;
  visible: boolean;
  onClose(): void;
}

export function AboutSheet({ shop, ...sheet }: AboutSheetProps): ReactElement {
  const delivery = deliveryFacts(shop);
  return (
    <Sheet {...sheet} title="About this store">
      <SectionPanel title="How protection works">
        <Text>{HOW_PROTECTION_WORKS}</Text>
        <Text variant="support">{shopWords.protectionAtCheckout}</Text>
      </SectionPanel>
      {delivery.length > 0 && (
        <SectionPanel title="Delivery and pickup">
          <Facts rows={delivery} />
        </SectionPanel>
      )}
      {shop.openingHours && (
        <SectionPanel title="Opening hours">
          <Facts rows={hoursByDay(shop.openingHours)} />
        </SectionPanel>
      )}
    </Sheet>
  );
}
