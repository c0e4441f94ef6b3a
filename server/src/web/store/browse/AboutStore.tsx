import {
  HOW_PROTECTION_WORKS,
  deliveryFacts,
  hoursByDay,
  shopWords,
  type Shop,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import { Facts, Section } from '../../parts/Section';

export function AboutStore({ shop }: { shop: Shop }): VNode {
  const { openingHours } = shop;
  const delivery = deliveryFacts(shop);
  return (
    <div class="about" id="protection">
      <Section title="How protection works">
        <p>{HOW_PROTECTION_WORKS}</p>
        <p class="quiet">{shopWords.protectionAtCheckout}</p>
      </Section>
      {delivery.length > 0 && (
        <Section title="Delivery and pickup">
          <Facts rows={delivery} />
        </Section>
      )}
      {openingHours && (
        <Section title="Opening hours">
          <Facts rows={hoursByDay(openingHours)} />
        </Section>
      )}
    </div>
  );
}
