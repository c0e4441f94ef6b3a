import type { ReactElement } from 'react';
import { useOnline } from '../../../shared/redux/hooks';
import { Notice } from '../Notice';

/** Says why a sheet's button is off, since the sheet covers the offline banner. */
export function OfflineNotice(): ReactElement | null {
  return useOnline() ? null : (
    <Notice
      tone="waiting"
      icon="offline"
      detail="You are offline. This needs a connection."
    />
  );
}
