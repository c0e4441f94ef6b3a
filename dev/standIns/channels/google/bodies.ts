import { z } from 'zod';

export const NO_SHOP = 'CUSTOMER_LOCATION_ONLY';

export const postalAddress = z.strictObject({
  regionCode: z.literal('NG'),
  addressLines: z.array(z.string().min(1)).min(1).max(5),
  locality: z.string().min(1),
  administrativeArea: z.string().optional(),
  postalCode: z.string().length(6).optional(),
});

const category = z.string().regex(/^categories\/gcid:[a-z_]+$/);

const serviceItem = z.strictObject({
  freeFormServiceItem: z
    .strictObject({
      category,
      label: z.strictObject({
        displayName: z.string().min(1).max(140),
        description: z.string().optional(),
        languageCode: z.string().optional(),
      }),
    })
    .optional(),
  structuredServiceItem: z
    .strictObject({ serviceTypeId: z.string() })
    .optional(),
  price: z
    .strictObject({
      currencyCode: z.string().length(3),
      units: z.string().regex(/^\d+$/),
      nanos: z.int().min(0).max(999_999_999).optional(),
    })
    .optional(),
});

export const locationFields = z.strictObject({
  title: z.string().min(1),
  languageCode: z.string().optional(),
  storeCode: z.string().optional(),
  websiteUri: z.url().optional(),
  phoneNumbers: z.strictObject({ primaryPhone: z.string() }).optional(),
  categories: z.strictObject({
    primaryCategory: z.strictObject({ name: category }),
  }),
  profile: z
    .strictObject({ description: z.string().min(1).max(750) })
    .optional(),
  storefrontAddress: postalAddress.optional(),
  serviceArea: z
    .strictObject({
      businessType: z.enum([NO_SHOP, 'CUSTOMER_AND_BUSINESS_LOCATION']),
      regionCode: z.literal('NG'),
    })
    .optional(),
  serviceItems: z.array(serviceItem).optional(),
});
export type LocationFields = z.infer<typeof locationFields>;
