import type { Order, SellerAction } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { problemOf } from '../../../shared/services/apiError';
import {
  useActOnOrderMutation,
  type OrderAct,
} from '../../../shared/services/orderService';
import { toast } from '../../elements';
import { AnswerSheet } from './AnswerSheet';
import { ConfirmAction } from './ConfirmAction';

// These refusals take the sheet away, so a toast says why. Others show in the sheet.
const MOVED_ON = ['moved_on', 'not_allowed'];

interface ActionSheetsProps {
  order: Order;
  chosen: SellerAction | null;
  onClose(): void;
}

/** A sheet lives from its first opening, keeping what was typed, until the order rules it out. */
export function ActionSheets({
  order,
  chosen,
  onClose,
}: ActionSheetsProps): ReactElement[] {
  const [actOnOrder] = useActOnOrderMutation();
  const [opened, setOpened] = useState<SellerAction[]>([]);
  if (chosen && !opened.includes(chosen)) {
    setOpened([...opened, chosen]);
  }

  async function perform(act: OrderAct, done: string): Promise<void> {
    const { error } = await actOnOrder({ ...act, ref: order.ref });
    if (error && !MOVED_ON.includes(problemOf(error).code)) {
      throw error;
    }
    onClose();
    if (error) {
      toast.failed(error);
    } else {
      toast.done(done);
    }
  }

  return opened
    .filter(action => order.actions.includes(action))
    .map(action => {
      const sheet = { order, perform, onClose, visible: action === chosen };
      return action === 'answer' ? (
        <AnswerSheet key={action} {...sheet} />
      ) : (
        <ConfirmAction key={action} action={action} {...sheet} />
      );
    });
}
