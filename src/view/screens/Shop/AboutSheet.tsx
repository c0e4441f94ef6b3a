import {
  HOW_PROTECTION_WORKS,
  deliveryFacts,
  hoursByDay,
  shopWords,
  type Shop,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { SectionCard, Sheet, Text } from '../../elements';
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
      <SectionCard title="How protection works">
        <Text>{HOW_PROTECTION_WORKS}</Text>
        <Text variant="support">{shopWords.protectionAtCheckout}</Text>
      </SectionCard>
      {delivery.length > 0 && (
        <SectionCard title="Delivery and pickup">
          <Facts rows={delivery} />
        </SectionCard>
      )}
      {shop.openingHours && (
        <SectionCard title="Opening hours">
          <Facts rows={hoursByDay(shop.openingHours)} />
        </SectionCard>
      )}
    </Sheet>
  );
}
