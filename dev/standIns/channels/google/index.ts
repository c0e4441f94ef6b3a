import type { Clock } from '../../../../server/src/context';
import type { GoogleSettings } from '../../../../server/src/gateways/channels/google';
import { serveOnLoopback } from '../../loopback';
import { revokeTokens } from '../consentPage';
import { wireOf, type ChannelStandIn } from '../wire';
import type { LocationFields } from './bodies';
import { addLocation, addLocations } from './locations';
import { CONSENT_PATH, addLogin, newConsent } from './login';
import {
  GOOGLE_CLIENT,
  apiError,
  type GoogleState,
  type Location,
} from './state';
import { addVerifications } from './verifications';

export interface GoogleStandIn
  extends ChannelStandIn<GoogleSettings, GoogleState> {
  /** A listing made on Google's own site. */
  addLocation(account: string, fields: LocationFields): Location;
}

const WORKING: Pick<GoogleState, 'methods' | 'afterCode'> = {
  methods: ['SMS', 'PHONE_CALL', 'EMAIL', 'ADDRESS'],
  afterCode: 'verified',
};

export async function startGoogleStandIn(
  clock: Clock,
  pagesUrl?: string,
): Promise<GoogleStandIn> {
  const state: GoogleState = {
    clock,
    refreshTokens: new Map(),
    accessTokens: new Map(),
    locations: [],
    ...WORKING,
  };
  const consent = newConsent();
  const { api, faults } = wireOf(apiError, scope => {
    addLogin(scope, state, consent);
    addLocations(scope, state);
    addVerifications(scope, state);
  });
  const { url, close } = await serveOnLoopback(consent.page, api);

  return {
    state,
    faults,
    pages: consent.page,
    settings: {
      ...GOOGLE_CLIENT,
      urls: {
        consent: (pagesUrl ?? url) + CONSENT_PATH,
        oauth: `${url}/oauth`,
        accounts: `${url}/accounts/v1`,
        information: `${url}/information/v1`,
        verifications: `${url}/verifications/v1`,
      },
    },
    addLocation: (account, fields) => addLocation(state, account, fields),
    revoke: account => revokeTokens(state.refreshTokens, account),
    reset() {
      faults.clear();
      Object.assign(state, WORKING);
    },
    close,
  };
}
