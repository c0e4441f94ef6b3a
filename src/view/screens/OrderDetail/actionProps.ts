import type { Order, SellerAction } from '@rumfa/contract';
import type { OrderAct } from '../../../shared/services/orderService';

export interface ActionButtonsProps {
  order: Order;
  onChoose(action: SellerAction): void;
}

export interface ActionSheetProps {
  order: Order;
  visible: boolean;
  /** Sends it now, says `done` if it worked, and rejects if not. */
  perform(act: OrderAct, done: string): Promise<void>;
  onClose(): void;
}
