import type {
  Category,
  GoogleDetails,
  VerificationMethod,
} from '@rumfa/contract';
import type { ChannelSync, Linkable } from '../channelSync';

export interface Business extends GoogleDetails {
  storeCode: string;
  title: string;
  category: Category;
  website: string;
}

export interface GoogleListing {
  /** Google's resource name, such as `locations/123`. */
  id: string;
  title: string;
  address: string;
  city: string;
  phone: string;
  storeCode: string | null;
  website: string | null;
  mapsUrl: string | null;
  hidesAddress: boolean;
  takesServices: boolean;
}

interface ClaimedListing extends GoogleListing {
  accessUrl: string;
}

/** Google gives a service no id, so its name serves as one. */
export interface GoogleService {
  id: string;
  description: string;
  priceKobo: number;
}

export type Standing =
  | {
      state:
        | 'verified'
        | 'suspended'
        | 'duplicate'
        | 'in_review'
        | 'verification_failed'
        | 'unverified';
    }
  | { state: 'enter_code'; verificationId: string };

/** What one seller's grant can do. */
export interface GoogleAccount {
  ownListings(): Promise<GoogleListing[]>;
  /** Listings like this business that somebody already manages. */
  claimedListings(business: Business): Promise<ClaimedListing[]>;
  /** Google makes one listing for a `requestId`, however often it is sent. */
  createListing(business: Business, requestId: string): Promise<GoogleListing>;
  listing(listingId: string): Promise<GoogleListing>;
  setWebsite(listingId: string, website: string): Promise<void>;
  /** Leaves the services that the seller added at Google as they are. */
  services(listingId: string): ChannelSync<GoogleService, void>;
  standing(listingId: string): Promise<Standing>;
  verificationMethods(
    listing: GoogleListing,
    details: GoogleDetails,
  ): Promise<VerificationMethod[]>;
  startVerification(
    listing: GoogleListing,
    details: GoogleDetails,
    method: VerificationMethod,
  ): Promise<Standing>;
  completeVerification(verificationId: string, code: string): Promise<Standing>;
}

export interface GoogleGateway extends Linkable {
  account(refreshToken: string): GoogleAccount;
}
