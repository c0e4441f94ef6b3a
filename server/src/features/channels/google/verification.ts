import type { VerificationMethod } from '@rumfa/contract';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/transaction';
import { channelCodes, type GoogleAccount } from '../../../gateways/channels';
import { codeOf } from '../../../gateways/gatewayError';
import { asOutage } from '../../../http/outage';
import { invalid, type Refusal } from '../../../http/refusal';
import { gatewayOf, notLinked } from '../gateways';
import { unseal } from '../links/sealing';
import {
  changeProfile,
  changesFor,
  findProfile,
  type Profile,
  type ProfileChanges,
} from './profiles';
import { retryGoogle, stepHasPassed } from './setup';

async function accountOf(
  ctx: Context,
  storeId: string,
): Promise<GoogleAccount> {
  const link = await ctx.db
    .selectFrom('channelLinks')
    .select('sealedToken')
    .where(eb => eb.and({ storeId, channel: 'google', state: 'linked' }))
    .executeTakeFirst();
  const token = link?.sealedToken && unseal(ctx, storeId, link.sealedToken);
  if (!token) {
    throw notLinked('google');
  }
  return gatewayOf(ctx, 'google').account(token);
}

/**
 * Calls Google while the seller waits. However that ends, the profile is then
 * read again, which settles an unclear outcome and notices a dead token.
 */
async function askGoogle(
  ctx: Context,
  profile: Profile,
  whenRejected: Refusal,
  call: (account: GoogleAccount) => Promise<ProfileChanges>,
): Promise<void> {
  const account = await accountOf(ctx, profile.storeId);
  const changes = await call(account).catch(async error => {
    await inTransaction(ctx, tx => retryGoogle(tx, profile.storeId));
    throw codeOf(error) === channelCodes.rejected
      ? whenRejected
      : asOutage(ctx, error, 'Google did not answer. Try again');
  });
  await inTransaction(ctx, async tx => {
    await retryGoogle(tx, profile.storeId);
    await changeProfile(tx, profile, changes);
  });
}

export async function startVerification(
  ctx: Context,
  storeId: string,
  { kind, to }: VerificationMethod,
): Promise<void> {
  const profile = await findProfile(ctx, storeId);
  const method = profile?.methods.find(m => m.kind === kind && m.to === to);
  if (!profile?.listingId || !method) {
    throw stepHasPassed();
  }
  const { listingId, details } = profile;
  const notOffered = invalid('Google no longer offers that way. Try another');
  await askGoogle(ctx, profile, notOffered, async account => {
    const listing = await account.listing(listingId);
    const standing = await account.startVerification(listing, details, method);
    return { codeSentBy: method, ...changesFor(standing) };
  });
}

export async function enterCode(
  ctx: Context,
  storeId: string,
  code: string,
): Promise<void> {
  const profile = await findProfile(ctx, storeId);
  if (profile?.step !== 'enter_code' || !profile.verificationId) {
    throw stepHasPassed();
  }
  const { verificationId } = profile;
  const wrongCode = invalid('Google says that code is not right', 'code');
  await askGoogle(ctx, profile, wrongCode, async account =>
    changesFor(await account.completeVerification(verificationId, code)),
  );
}
