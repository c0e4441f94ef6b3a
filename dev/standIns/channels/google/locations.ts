import { randomInt } from 'node:crypto';
import { foldText } from '@rumfa/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { NO_SHOP, locationFields, type LocationFields } from './bodies';
import {
  accountOf,
  apiError,
  listReply,
  locationOf,
  type GoogleState,
  type Location,
} from './state';

const BASE = '/information/v1';
const FIELDS = ['name', 'metadata', ...Object.keys(locationFields.shape)];

const mask = z
  .string()
  .transform(text => text.split(','))
  .pipe(z.array(z.enum(FIELDS)));

const search = z.strictObject({
  location: locationFields,
  pageSize: z.int().max(10).default(3),
});

export function addLocation(
  state: GoogleState,
  account: string,
  fields: LocationFields,
): Location {
  const location: Location = {
    name: `locations/${randomInt(1e13, 1e14)}`,
    account,
    fields,
    standing: 'unverified',
    verifications: [],
    pin: null,
  };
  state.locations.push(location);
  return location;
}

function pageUrl(request: FastifyRequest, { name }: Location): string {
  return `${request.protocol}://${request.host}/maps/${name}`;
}

function shown(
  request: FastifyRequest,
  location: Location,
  fields = FIELDS,
): object {
  const isLive = location.standing === 'verified';
  const whole: Record<string, unknown> = {
    ...location.fields,
    name: location.name,
    metadata: {
      canModifyServiceList: true,
      ...(isLive && { mapsUri: pageUrl(request, location) }),
    },
  };
  return Object.fromEntries(fields.map(field => [field, whole[field]]));
}

function checkAddress({
  storefrontAddress,
  serviceArea,
}: LocationFields): void {
  if (!storefrontAddress && serviceArea?.businessType !== NO_SHOP) {
    throw apiError(400, 'Invalid argument', 'MISSING_ADDRESS_COMPONENTS');
  }
  if (/nowhere/i.test(String(storefrontAddress?.addressLines))) {
    throw apiError(400, 'Invalid argument', 'PIN_DROP_REQUIRED');
  }
}

export function addLocations(app: FastifyInstance, state: GoogleState): void {
  function ownedBy(request: FastifyRequest): Location[] {
    const account = accountOf(state, request);
    return state.locations.filter(location => location.account === account);
  }

  app.get('/accounts/v1/accounts', request => {
    const accountName = accountOf(state, request);
    const personal = { name: 'accounts/1', accountName, type: 'PERSONAL' };
    return listReply(request, 'accounts', [personal], 20);
  });

  app.get(`${BASE}/accounts/:id/locations`, request => {
    const { readMask } = z.object({ readMask: mask }).parse(request.query);
    const rows = ownedBy(request).map(own => shown(request, own, readMask));
    return listReply(request, 'locations', rows, 100);
  });

  app.post(`${BASE}/accounts/1/locations`, request => {
    const { requestId } = z
      .object({ requestId: z.string().max(50) })
      .parse(request.query);
    const fields = locationFields.parse(request.body);
    checkAddress(fields);
    const isRepeat = ownedBy(request).some(
      own =>
        own.requestId === requestId ||
        own.fields.storeCode === fields.storeCode,
    );
    if (isRepeat) {
      throw apiError(409, 'The location already exists');
    }
    const created = addLocation(state, accountOf(state, request), fields);
    created.requestId = requestId;
    return shown(request, created);
  });

  app.post(`${BASE}/googleLocations::search`, request => {
    accountOf(state, request);
    const { location, pageSize } = search.parse(request.body);
    const [firstWord = ''] = foldText(location.title).split(' ');
    const googleLocations = state.locations
      .filter(({ fields }) => foldText(fields.title).startsWith(firstWord))
      .slice(0, pageSize)
      .map(found => ({
        name: found.name.replace('locations', 'googleLocations'),
        location: shown(request, found, [
          'title',
          'phoneNumbers',
          'storefrontAddress',
        ]),
        requestAdminRightsUri: pageUrl(request, found),
      }));
    return googleLocations.length > 0 ? { googleLocations } : {};
  });

  app.get(`${BASE}/locations/:id`, request => {
    const { readMask } = z.object({ readMask: mask }).parse(request.query);
    return shown(request, locationOf(state, request), readMask);
  });

  app.patch(`${BASE}/locations/:id`, request => {
    const location = locationOf(state, request);
    const { updateMask } = z.object({ updateMask: mask }).parse(request.query);
    const sent: Record<string, unknown> = locationFields
      .partial()
      .parse(request.body);
    for (const field of updateMask) {
      Object.assign(location.fields, { [field]: sent[field] });
    }
    return shown(request, location);
  });

  app.get('/maps/locations/:id', request =>
    state.locations
      .filter(({ name }) => request.url.endsWith(name))
      .map(({ fields }) => fields),
  );
}
