import type { Deletion } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { MenuGroup, MenuEntry } from '../../elements';

export function WaitingFor({
  requestedAt,
  waitingFor,
}: Deletion): ReactElement {
  return (
    <MenuGroup label={requestedAt ? 'Waiting for' : 'It would wait for'}>
      {waitingFor.map(words => (
        <MenuEntry
          key={words}
          icon="clock"
          tone="waiting"
          typed
          title={words}
        />
      ))}
      {waitingFor.length === 0 && (
        <MenuEntry
          icon="check"
          tone="good"
          title="Nothing"
          detail="No order is open and no money is held, so erasing takes only a minute or two."
        />
      )}
    </MenuGroup>
  );
}
