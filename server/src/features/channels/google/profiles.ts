import { googleSteps, type GoogleStep } from '@rumfa/contract';
import type { Selectable } from 'kysely';
import type { Context } from '../../../context';
import type { GoogleProfilesTable } from '../../../db/tables/channels';
import type { Tx } from '../../../db/transaction';
import type { Standing } from '../../../gateways/channels';
import { alertSeller } from '../../notices';

export type Profile = Selectable<GoogleProfilesTable>;
export type ProfileChanges = Partial<Profile>;

const ALERTS: Partial<Record<GoogleStep, { title: string; body: string }>> = {
  verified: {
    title: 'Your Google profile is verified',
    body: 'People can now find your store on Google Search and Maps.',
  },
  suspended: {
    title: 'Google has suspended your profile',
    body: 'Open Share to see what you can do about it.',
  },
};

export function findProfile(
  ctx: Context,
  storeId: string,
): Promise<Profile | undefined> {
  return ctx.db
    .selectFrom('googleProfiles')
    .selectAll()
    .where('storeId', '=', storeId)
    .executeTakeFirst();
}

export async function showStep(
  tx: Tx,
  storeId: string,
  step: GoogleStep = 'give_details',
): Promise<void> {
  await tx.db
    .updateTable('stores')
    .set({ googleProfileStatus: googleSteps[step] })
    .where('id', '=', storeId)
    .where('googleProfileStatus', '!=', googleSteps[step])
    .execute();
}

/** Does nothing if the profile has moved to another step since it was read. */
export async function changeProfile(
  tx: Tx,
  { storeId, step: stepRead }: Profile,
  { matches, methods, ...changes }: ProfileChanges,
): Promise<void> {
  const saved = await tx.db
    .updateTable('googleProfiles')
    .set({
      ...changes,
      matches: JSON.stringify(matches),
      methods: JSON.stringify(methods),
    })
    .where(eb => eb.and({ storeId, step: stepRead }))
    .returning('step')
    .executeTakeFirst();
  if (saved && saved.step !== stepRead) {
    await showStep(tx, storeId, saved.step);
    const alert = ALERTS[saved.step];
    if (alert) {
      await alertSeller(tx, { storeId, kind: 'account', ...alert });
    }
  }
}

export function changesFor(standing: Standing): ProfileChanges {
  return standing.state === 'enter_code'
    ? { step: standing.state, verificationId: standing.verificationId }
    : { step: standing.state, verificationId: null, codeSentBy: null };
}

/** Has the profile read again from Google on the link's next turn. */
export async function resumeProfile(tx: Tx, storeId: string): Promise<void> {
  const profile = await tx.db
    .updateTable('googleProfiles')
    .set({ checkAt: tx.now })
    .where('storeId', '=', storeId)
    .returning('step')
    .executeTakeFirst();
  await showStep(tx, storeId, profile?.step);
}

export function hideProfile(tx: Tx, storeId: string): Promise<void> {
  return showStep(tx, storeId);
}
