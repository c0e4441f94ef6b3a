import type { ReactElement } from 'react';
import { Screen } from '../../elements';

export function DeleteAccountScreen(): ReactElement {
  return <Screen title="Delete account" />;
}
