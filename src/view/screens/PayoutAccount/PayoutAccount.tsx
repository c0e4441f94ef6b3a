import { useState, type ReactElement } from 'react';
import { ChangeAccount } from './ChangeAccount';
import { CurrentAccount } from './CurrentAccount';

export function PayoutAccountScreen(): ReactElement {
  const [changing, setChanging] = useState(false);
  return changing ? (
    <ChangeAccount onDone={() => setChanging(false)} />
  ) : (
    <CurrentAccount onChange={() => setChanging(true)} />
  );
}
