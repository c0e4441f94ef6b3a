import {
  WHAT_PROTECTING_DOES,
  type IconName,
  type Order,
  type SellerAction,
  type Tone,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { useOnline } from '../../../shared/redux/hooks';
import { MenuGroup, MenuEntry } from '../../elements';
import type { ActionButtonsProps } from './actionProps';

interface ActionRow {
  action: SellerAction;
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

function rowsOf({ actions, bookedFor, status }: Order): ActionRow[] {
  const rows: ActionRow[] = [
    {
      action: 'protect',
      icon: 'shield',
      tone: 'good',
      title: 'Protect this order',
      detail: WHAT_PROTECTING_DOES,
    },
    {
      action: 'refund',
      icon: 'refund',
      tone: 'bad',
      title:
        bookedFor && status === 'paid'
          ? 'Decline and refund'
          : 'Refund the buyer',
      detail: 'Sends all of their money back',
    },
    {
      action: 'cancel',
      icon: 'close',
      tone: 'bad',
      title: 'Cancel order',
      detail: 'The buyer can no longer pay for it',
    },
  ];
  // In a dispute, the refund is in the footer beside the answer.
  return rows.filter(
    ({ action }) => actions.includes(action) && !actions.includes('answer'),
  );
}

export function OtherActions({
  order,
  onChoose,
}: ActionButtonsProps): ReactElement | null {
  const online = useOnline();
  const rows = rowsOf(order);
  return rows.length === 0 ? null : (
    <MenuGroup>
      {rows.map(({ action, ...row }) => (
        <MenuEntry
          key={action}
          {...row}
          disabled={!online}
          onPress={() => onChoose(action)}
        />
      ))}
    </MenuGroup>
  );
}
