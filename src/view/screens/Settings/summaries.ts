import { countOf, formatClockTime, type Store } from '@rumfa/contract';

export function deliverySummary({
  deliveryAreas,
  pickupAddress,
}: Store): string {
  const parts = [
    deliveryAreas.length > 0
      ? countOf(deliveryAreas.length, 'area')
      : 'No delivery fees',
    pickupAddress ? 'pickup offered' : 'no pickup',
  ];
  return parts.join(', ');
}

export function hoursSummary({ openingHours }: Store): string {
  if (!openingHours) {
    return 'Always open';
  }
  const days =
    openingHours.length === 7
      ? 'Every day'
      : `${countOf(openingHours.length, 'day')} a week`;
  const spans = new Set(
    openingHours.map(({ opens, closes }) =>
      opens === closes
        ? '24 hours'
        : `${formatClockTime(opens)} to ${formatClockTime(closes)}`,
    ),
  );
  return [days, ...(spans.size === 1 ? spans : ['hours vary'])].join(', ');
}
