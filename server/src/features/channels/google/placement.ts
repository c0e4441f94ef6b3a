import { foldText, parsePhone, type ListingMatch } from '@rumfa/contract';
import {
  channelCodes,
  type Business,
  type GoogleAccount,
  type GoogleListing,
} from '../../../gateways/channels';
import { GatewayError } from '../../../gateways/gatewayError';
import type { ListedStore } from '../listedStore';
import type { Profile, ProfileChanges } from './profiles';

function matchOf(
  listing: GoogleListing & { accessUrl?: string },
): ListingMatch {
  const { id, title, address, accessUrl = null } = listing;
  return { id, title, address, accessUrl };
}

function isSame(listing: GoogleListing, business: Business): boolean {
  return (
    foldText(listing.title) === foldText(business.title) &&
    (parsePhone(listing.phone) === business.phone ||
      foldText(listing.city) === foldText(business.city))
  );
}

async function adoptOrCreate(
  account: GoogleAccount,
  business: Business,
  { passedOver, requestId }: Profile,
): Promise<ProfileChanges> {
  const isOpen = ({ id }: GoogleListing): boolean => !passedOver.includes(id);

  const listings = await account.ownListings();
  const made = listings.find(
    ({ storeCode }) => storeCode === business.storeCode,
  );
  const own = listings.filter(isOpen);
  const alike = own.filter(listing => isSame(listing, business));
  const adopted = made ?? (alike.length === 1 ? alike[0] : undefined);
  if (adopted) {
    return { listingId: adopted.id };
  }
  if (own.length > 0) {
    return { step: 'choose_listing', matches: own.map(matchOf) };
  }

  const claimed = (await account.claimedListings(business)).filter(
    listing => isOpen(listing) && isSame(listing, business),
  );
  if (claimed.length > 0) {
    return { step: 'claimed', matches: claimed.map(matchOf) };
  }
  const created = await account.createListing(business, requestId);
  return { listingId: created.id };
}

/**
 * Finds the store's listing or makes it, and asks the seller where in doubt.
 * A create whose reply was lost is found by its store code the next time.
 */
export async function placeListing(
  account: GoogleAccount,
  store: ListedStore,
  profile: Profile,
): Promise<ProfileChanges> {
  const business = {
    ...profile.details,
    storeCode: store.id,
    title: store.name,
    category: store.category,
    website: store.url,
  };
  try {
    return await adoptOrCreate(account, business, profile);
  } catch (error) {
    if (error instanceof GatewayError && error.code === channelCodes.rejected) {
      return { step: 'fix_details', problem: error.message };
    }
    throw error;
  }
}
