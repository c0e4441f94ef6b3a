import { z } from 'zod';
import type { ChannelSync } from '../channelSync';
import type { GoogleApi } from './googleApi';
import type { GoogleService } from './googleGateway';
import { LANGUAGE } from './locations';

const MAX_DESCRIPTION = 250;
const NANOS_PER_KOBO = 10_000_000;

// Loose, because the seller's own services are sent back with every field.
const serviceItem = z.looseObject({
  freeFormServiceItem: z
    .looseObject({ label: z.looseObject({ displayName: z.string() }) })
    .optional(),
});

const serviceList = z.object({
  categories: z.object({ primaryCategory: z.object({ name: z.string() }) }),
  serviceItems: z.array(serviceItem).default([]),
});

function serviceItemOf(service: GoogleService, category: string): object {
  const description = [...service.description].slice(0, MAX_DESCRIPTION);
  return {
    freeFormServiceItem: {
      category,
      label: {
        displayName: service.id,
        description: description.join('') || undefined,
        languageCode: LANGUAGE,
      },
    },
    price: {
      currencyCode: 'NGN',
      units: String(Math.floor(service.priceKobo / 100)),
      nanos: (service.priceKobo % 100) * NANOS_PER_KOBO,
    },
  };
}

/** Google only replaces a whole list, so each push reads it and edits it. */
export function googleServices(
  api: GoogleApi,
  listingId: string,
): ChannelSync<GoogleService, void> {
  const listing = { service: 'information', path: listingId } as const;
  return {
    async push(...items) {
      const { categories, serviceItems } = await api.call({
        ...listing,
        method: 'GET',
        query: { readMask: Object.keys(serviceList.shape).join(',') },
        reply: serviceList,
      });
      const changed = new Set<string | undefined>(
        items.map(item => ('removeId' in item ? item.removeId : item.id)),
      );
      const kept = serviceItems.filter(
        item => !changed.has(item.freeFormServiceItem?.label.displayName),
      );
      const added = items.flatMap(item =>
        'removeId' in item
          ? []
          : [serviceItemOf(item, categories.primaryCategory.name)],
      );
      await api.call({
        ...listing,
        method: 'PATCH',
        query: { updateMask: 'serviceItems' },
        json: { serviceItems: [...kept, ...added] },
        reply: z.unknown(),
      });
    },
  };
}
