import type { Category, GoogleDetails } from '@rumfa/contract';
import { z } from 'zod';
import type { Business, GoogleListing } from './googleGateway';

export const LANGUAGE = 'en';
const REGION = 'NG';
const NO_SHOP = 'CUSTOMER_LOCATION_ONLY';

const CATEGORY_IDS: Record<Category, string> = {
  fashion: 'fashion_designer',
  food: 'catering_service',
  beauty: 'beauty_salon',
  consulting: 'consultant',
  trading: 'general_store',
  other: 'general_store',
};

export const postalAddressSchema = z.object({
  addressLines: z.array(z.string()).default([]),
  locality: z.string().default(''),
});

export const locationSchema = z.object({
  name: z.string().default(''),
  title: z.string().default(''),
  storeCode: z.string().optional(),
  websiteUri: z.string().optional(),
  phoneNumbers: z.object({ primaryPhone: z.string().optional() }).optional(),
  storefrontAddress: postalAddressSchema.optional(),
  serviceArea: z.object({ businessType: z.string().optional() }).optional(),
  metadata: z
    .object({
      mapsUri: z.string().optional(),
      canModifyServiceList: z.boolean().optional(),
    })
    .optional(),
});

export const LOCATION_MASK = Object.keys(locationSchema.shape).join(',');

export function addressText(
  address?: z.infer<typeof postalAddressSchema>,
): string {
  return [...(address?.addressLines ?? []), address?.locality]
    .filter(Boolean)
    .join(', ');
}

export function listingOf(
  location: z.infer<typeof locationSchema>,
): GoogleListing {
  return {
    id: location.name,
    title: location.title,
    address: addressText(location.storefrontAddress),
    city: location.storefrontAddress?.locality ?? '',
    phone: location.phoneNumbers?.primaryPhone ?? '',
    storeCode: location.storeCode ?? null,
    website: location.websiteUri ?? null,
    mapsUrl: location.metadata?.mapsUri ?? null,
    hidesAddress: location.serviceArea?.businessType === NO_SHOP,
    takesServices: location.metadata?.canModifyServiceList ?? false,
  };
}

export function postalAddressOf(details: GoogleDetails): object {
  return {
    regionCode: REGION,
    addressLines: [details.street],
    locality: details.city,
    administrativeArea: details.state,
    postalCode: details.postalCode || undefined,
  };
}

export function locationOf(business: Business): object {
  const categoryId = CATEGORY_IDS[business.category];
  return {
    title: business.title,
    languageCode: LANGUAGE,
    storeCode: business.storeCode,
    websiteUri: business.website,
    phoneNumbers: { primaryPhone: business.phone },
    categories: { primaryCategory: { name: `categories/gcid:${categoryId}` } },
    profile: { description: business.description },
    ...(business.premises === 'shop'
      ? { storefrontAddress: postalAddressOf(business) }
      : { serviceArea: { businessType: NO_SHOP, regionCode: REGION } }),
  };
}
