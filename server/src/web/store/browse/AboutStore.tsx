import {
  HOW_PROTECTION_WORKS,
  formatClockTime,
  weekdays,
  type OpeningHours,
  type Shop,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import { Facts, Section } from '../../parts/Section';
import { feeLabel } from '../checkout/DeliveryChoice';

function hoursByDay(hours: OpeningHours): [string, string][] {
  const days = weekdays.map((name, weekday): [string, string] => {
    const day = hours.find(listed => listed.weekday === weekday);
    return [
      name,
      day
        ? `${formatClockTime(day.opens)} – ${formatClockTime(day.closes)}`
        : 'Closed',
    ];
  });
  return [...days.slice(1), ...days.slice(0, 1)];
}

export function AboutStore({ shop }: { shop: Shop }): VNode {
  const { openingHours, deliveryAreas, pickupAddress } = shop;
  const fees = deliveryAreas.map((area): [string, string] => [
    area.name,
    feeLabel(area.feeKobo),
  ]);
  return (
    <div class="about" id="protection">
      <Section title="How protection works">
        <p>{HOW_PROTECTION_WORKS}</p>
        <p class="quiet">
          Checkout tells you whether your order is protected, before you pay.
        </p>
      </Section>
      {(fees.length > 0 || pickupAddress) && (
        <Section title="Delivery and pickup">
          <Facts rows={[...fees, ['Pickup', pickupAddress]]} />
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
