import { z } from 'zod';
import { GatewayError } from '../../gatewayError';
import { channelCodes } from '../channelSync';
import type { GoogleApi } from './googleApi';
import type { GoogleAccount } from './googleGateway';
import {
  LOCATION_MASK,
  listingOf,
  locationOf,
  locationSchema,
} from './locations';

const searchReply = z.object({
  googleLocations: z
    .array(
      z.object({
        name: z.string(),
        location: locationSchema,
        requestAdminRightsUri: z.string().optional(),
      }),
    )
    .default([]),
});

type ListingCalls = Pick<
  GoogleAccount,
  'ownListings' | 'claimedListings' | 'createListing' | 'listing' | 'setWebsite'
>;

export function googleListings(api: GoogleApi): ListingCalls {
  const listAccounts = (): Promise<{ name: string }[]> =>
    api.list({
      service: 'accounts',
      path: 'accounts',
      query: { pageSize: '20' },
      row: z.object({ name: z.string() }),
    });

  return {
    async ownListings() {
      const locations = await api.list({
        service: 'information',
        // The dash takes in the listings of every group the person belongs to.
        path: 'accounts/-/locations',
        query: { readMask: LOCATION_MASK, pageSize: '100' },
        row: locationSchema,
      });
      return locations.map(listingOf);
    },

    async claimedListings(business) {
      const { googleLocations } = await api.call({
        service: 'information',
        method: 'POST',
        path: 'googleLocations:search',
        // Searched for as a shop, so that Google has an address to match.
        json: {
          location: locationOf({ ...business, premises: 'shop' }),
          pageSize: 10,
        },
        reply: searchReply,
      });
      return googleLocations.flatMap(
        ({ name, location, requestAdminRightsUri: accessUrl }) =>
          accessUrl ? [{ ...listingOf(location), id: name, accessUrl }] : [],
      );
    },

    async createListing(business, requestId) {
      const [personal] = await listAccounts();
      if (!personal) {
        throw new GatewayError(
          'refused',
          'This Google account cannot hold a Business Profile',
          channelCodes.rejected,
        );
      }
      const location = await api.call({
        service: 'information',
        method: 'POST',
        path: `${personal.name}/locations`,
        query: { requestId },
        json: locationOf(business),
        reply: locationSchema,
      });
      return listingOf(location);
    },

    async listing(listingId) {
      const location = await api.call({
        service: 'information',
        method: 'GET',
        path: listingId,
        query: { readMask: LOCATION_MASK },
        reply: locationSchema,
      });
      return listingOf(location);
    },

    async setWebsite(listingId, websiteUri) {
      await api.call({
        service: 'information',
        method: 'PATCH',
        path: listingId,
        query: { updateMask: 'websiteUri' },
        json: { websiteUri },
        reply: z.unknown(),
      });
    },
  };
}
