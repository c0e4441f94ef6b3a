import type { Account, SignedIn } from '@rumfa/contract';
import { api } from '../services/api';
import { bearer } from '../services/http';
import { THIS_PHONE } from '../services/records';
import { areas } from './listeners';
import { accountRecord } from './listeners/session';
import {
  launchedSignedOut,
  sessionEnded,
  sessionOpened,
  sessionOpening,
} from './slices/session';
import type { AppThunk, Owner } from './types';

function restoreKept(
  owner: Owner,
  ownerId: string,
): AppThunk<Promise<unknown>> {
  return dispatch =>
    Promise.all(
      areas
        .flatMap(area => area.kept ?? [])
        .filter(kept => kept.owner === owner)
        .map(kept => dispatch(kept.restore(ownerId))),
    );
}

/** Makes a sign-in outlast the app being closed. */
export function saveSession({
  token,
  ...account
}: SignedIn): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { device, records }) => {
    // Cut short, this must not leave an earlier seller's token beside the account.
    await device.keychain.clear();
    await records.write(THIS_PHONE, accountRecord, account);
    await device.keychain.write(token);
  };
}

export function openSession(signedIn: SignedIn): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(sessionOpening());
    // Not at sign-out, when the screens sliding away would all fetch again.
    dispatch(api.util.resetApiState());
    await dispatch(restoreKept('seller', signedIn.seller.id));
    dispatch(sessionOpened(signedIn));
  };
}

const resumeSession: AppThunk<Promise<boolean>> = async (
  dispatch,
  _getState,
  { device, http, records },
) => {
  const [token, cached] = await Promise.all([
    device.keychain.read(),
    records.read(THIS_PHONE, accountRecord),
    dispatch(restoreKept('phone', THIS_PHONE)),
  ]);
  if (!token) {
    return false;
  }
  const account =
    cached ??
    (await http.get<Account>('/api/account', { headers: bearer(token) })).data;
  await dispatch(openSession({ ...account, token }));
  return true;
};

/** Whatever stops a session from resuming, signing in again mends it and loses nothing. */
export const launch: AppThunk<Promise<void>> = async dispatch => {
  if (!(await dispatch(resumeSession).catch(() => false))) {
    dispatch(launchedSignedOut());
  }
};

export const signOut: AppThunk<Promise<void>> = async (
  dispatch,
  getState,
  { http, records },
) => {
  const { token, account } = getState().session;
  if (!token || !account) {
    return;
  }
  await Promise.allSettled(
    areas.map(({ beforeSignOut }) => beforeSignOut && dispatch(beforeSignOut)),
  );
  dispatch(sessionEnded('signedOut'));
  // Offline the server cannot be told, but the only copy of the token is gone.
  http.post('/auth/sign-out', {}, { headers: bearer(token) }).catch(() => null);
  await records.clear(account.seller.id);
};
