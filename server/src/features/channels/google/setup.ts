import { randomUUID } from 'node:crypto';
import type { GoogleDetails } from '@rumfa/contract';
import type { Tx } from '../../../db/transaction';
import { conflict, type Refusal } from '../../../http/refusal';
import { hurryLink } from '../links/waking';
import {
  changeProfile,
  findProfile,
  resumeProfile,
  showStep,
} from './profiles';

export function stepHasPassed(): Refusal {
  return conflict(
    'step_passed',
    'Your Google profile is at another step. Check it and try again',
  );
}

export async function submitDetails(
  tx: Tx,
  storeId: string,
  details: GoogleDetails,
): Promise<void> {
  await hurryLink(tx, storeId, 'google');
  const earlier = await findProfile(tx, storeId);
  if (earlier?.listingId) {
    throw stepHasPassed();
  }
  const request = {
    step: 'creating' as const,
    details,
    // A create that may be under way keeps its id, so it cannot happen twice.
    requestId: earlier?.step === 'creating' ? earlier.requestId : randomUUID(),
    problem: null,
    checkAt: tx.now,
  };
  await tx.db
    .insertInto('googleProfiles')
    .values({ storeId, ...request })
    .onConflict(known => known.column('storeId').doUpdateSet(request))
    .execute();
  await showStep(tx, storeId, request.step);
}

/** A null `listingId` says that none of the matches is this store. */
export async function chooseListing(
  tx: Tx,
  storeId: string,
  listingId: string | null,
): Promise<void> {
  await hurryLink(tx, storeId, 'google');
  const profile = await findProfile(tx, storeId);
  if (profile?.step !== 'choose_listing' && profile?.step !== 'claimed') {
    throw stepHasPassed();
  }
  const { matches, passedOver } = profile;
  if (listingId && !matches.some(m => m.id === listingId && !m.accessUrl)) {
    throw stepHasPassed();
  }
  await changeProfile(tx, profile, {
    step: 'creating',
    listingId,
    matches: [],
    passedOver: [...passedOver, ...matches.map(match => match.id)],
  });
}

/** Retries a failed sync, and looks again for what the seller did at Google. */
export async function retryGoogle(tx: Tx, storeId: string): Promise<void> {
  await hurryLink(tx, storeId, 'google');
  await resumeProfile(tx, storeId);
}
