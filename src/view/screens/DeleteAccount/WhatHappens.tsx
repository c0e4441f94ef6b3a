import type { ReactElement } from 'react';
import { MenuGroup, MenuEntry } from '../../elements';

export function WhatHappens(): ReactElement {
  return (
    <MenuGroup label="What happens">
      <MenuEntry
        icon="stall"
        tone="waiting"
        title="Your store closes at once"
        detail="It takes no new orders. You can finish the open ones."
      />
      <MenuEntry
        icon="shield"
        tone="good"
        title="Nobody loses money"
        detail="We wait until nothing is held in escrow, then pay your balance to your bank."
      />
      <MenuEntry
        icon="trash"
        tone="bad"
        title="Then it is erased for good"
        detail="Your details, items, photos and chats go. Amounts stay in our books, without names."
      />
    </MenuGroup>
  );
}
