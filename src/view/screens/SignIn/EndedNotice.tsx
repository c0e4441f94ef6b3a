import type { ReactElement } from 'react';
import { useAppSelector } from '../../../shared/redux/hooks';
import { Notice } from '../../elements';

/** Why a seller who did not sign out is back at Sign-in. */
export function EndedNotice(): ReactElement | null {
  const { expired, deleted } = useAppSelector(({ session }) => session);
  if (deleted) {
    return (
      <Notice
        tone="info"
        title="Your account is closed"
        detail="You asked us to delete it, so its records are off this phone too. Thank you for selling with Rumfa."
      />
    );
  }
  return expired ? (
    <Notice
      tone="waiting"
      title="Your sign-in has ended"
      detail="Sign in again. Any unsent changes are still on this phone."
    />
  ) : null;
}
