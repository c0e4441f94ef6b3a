import { googleApiOf } from './googleApi';
import type { GoogleGateway } from './googleGateway';
import { googleListings } from './googleListings';
import { googleLogin, type GoogleSettings } from './googleLogin';
import { googleServices } from './googleServices';
import { googleVerification } from './googleVerification';

export type { GoogleSettings };

export function createGoogleGateway(settings: GoogleSettings): GoogleGateway {
  return {
    ...googleLogin(settings),
    account(refreshToken) {
      const api = googleApiOf(settings, refreshToken);
      return {
        ...googleListings(api),
        ...googleVerification(api),
        services: listingId => googleServices(api, listingId),
      };
    },
  };
}
