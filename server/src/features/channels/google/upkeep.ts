import { DAY_MS, HOUR_MS, later } from '@rumfa/contract';
import {
  channelCodes,
  type GoogleAccount,
  type GoogleListing,
} from '../../../gateways/channels';
import { codeOf } from '../../../gateways/gatewayError';
import { gatewayOf } from '../gateways';
import { getListedStore, type ListedStore } from '../listedStore';
import { markOf } from '../listings';
import { PUSH_GAP_MS, duringTurn, type Turn, type TurnEnd } from '../turn';
import { placeListing } from './placement';
import {
  changeProfile,
  changesFor,
  findProfile,
  type Profile,
  type ProfileChanges,
} from './profiles';
import { pushServices, pushWebsite, servicesOf } from './pushing';

interface ProfileTurn extends Turn {
  account: GoogleAccount;
  store: ListedStore;
}

async function save(
  turn: Turn,
  profile: Profile,
  changes: ProfileChanges,
): Promise<Profile> {
  await duringTurn(turn, tx => changeProfile(tx, profile, changes));
  return { ...profile, ...changes };
}

async function readStanding(
  { ctx, account }: ProfileTurn,
  profile: Profile,
  listing: GoogleListing,
): Promise<ProfileChanges> {
  const standing = await account.standing(listing.id);
  const { state } = standing;
  const mustVerify = state === 'unverified' || state === 'verification_failed';
  return {
    ...changesFor(standing),
    mapsUrl: listing.mapsUrl,
    methods: mustVerify
      ? await account.verificationMethods(listing, profile.details)
      : profile.methods,
    checkAt: later(ctx.clock.now(), state === 'in_review' ? HOUR_MS : DAY_MS),
  };
}

async function tendListing(
  turn: ProfileTurn,
  saved: Profile,
  listingId: string,
): Promise<TurnEnd> {
  const { ctx, account, store } = turn;
  const services = store.withdrawn ? [] : await servicesOf(ctx, store.id);
  const syncedMark = markOf([store.url, services]);
  const isCheckDue = saved.checkAt <= ctx.clock.now();
  if (!isCheckDue && syncedMark === saved.syncedMark) {
    return { dueAt: saved.checkAt };
  }

  const listing = await account.listing(listingId);
  const profile = isCheckDue
    ? await save(turn, saved, await readStanding(turn, saved, listing))
    : saved;
  const hasOpenedUp = listing.takesServices && profile.services === null;
  if (syncedMark === profile.syncedMark && !hasOpenedUp) {
    return { dueAt: profile.checkAt };
  }

  // Cleared first, since a push that seems to fail may have changed the listing.
  await save(turn, profile, { syncedMark: null });
  await pushWebsite(ctx, account, listing, store.url);
  if (listing.takesServices) {
    await pushServices(turn, account.services(listingId), services);
  }
  await save(turn, profile, {
    syncedMark,
    services: listing.takesServices ? services.length : null,
  });
  const pausedUntil = later(
    ctx.clock.now(),
    saved.syncedMark ? PUSH_GAP_MS : 0,
  );
  return { dueAt: profile.checkAt, pausedUntil };
}

export async function tendProfile(turn: Turn, token: string): Promise<TurnEnd> {
  const { ctx, storeId } = turn;
  const profile = await findProfile(ctx, storeId);
  if (!profile || (!profile.listingId && profile.step !== 'creating')) {
    return { dueAt: null };
  }
  const account = gatewayOf(ctx, 'google').account(token);
  const store = await getListedStore(ctx, storeId);
  if (!profile.listingId) {
    await save(turn, profile, await placeListing(account, store, profile));
    return { dueAt: ctx.clock.now() };
  }
  try {
    const profileTurn = { ...turn, account, store };
    return await tendListing(profileTurn, profile, profile.listingId);
  } catch (error) {
    if (codeOf(error) !== channelCodes.gone) {
      throw error;
    }
    await save(turn, profile, {
      step: 'removed',
      listingId: null,
      mapsUrl: null,
      syncedMark: null,
      services: null,
    });
    return { dueAt: null };
  }
}
