import type { ReactElement } from 'react';
import { MenuGroup, MenuRow } from '../../elements';

export function WhatHappens(): ReactElement {
  return (
    <MenuGroup label="What happens">
      <MenuRow
        icon="stall"
        tone="waiting"
        title="Your store closes at once"
        detail="It takes no new orders. You can finish the open ones."
      />
      <MenuRow
        icon="shield"
        tone="good"
        title="Nobody loses money"
        detail="We wait until nothing is held in escrow, then pay your balance to your bank."
      />
      <MenuRow
        icon="trash"
        tone="bad"
        title="Then it is erased for good"
        detail="Your details, items, photos and chats go. Amounts stay in our books, without names."
      />
    </MenuGroup>
  );
}
