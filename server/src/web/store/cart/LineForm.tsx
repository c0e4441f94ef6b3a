import { MAX_LINE_QTY, type CartLine } from '@rumfa/contract';
import type { ComponentChildren, VNode } from 'preact';
import { Icon } from '../../parts/Icon';

interface LineFormProps {
  action: string;
  line: Omit<CartLine, 'qty'>;
  children: ComponentChildren;
}

/** Changes one cart line, to the quantity on whichever button is pressed. */
export function LineForm({ action, line, children }: LineFormProps): VNode {
  const { itemId, optionId, note, unitKoboSeen } = line;
  return (
    <form method="post" action={action} data-in-place>
      {Object.entries({ itemId, optionId, note, unitKoboSeen }).map(
        ([name, value]) =>
          value && <input type="hidden" name={name} value={value} />,
      )}
      {children}
    </form>
  );
}

interface StepperProps {
  name: string;
  qty: number;
  atMost: boolean;
}

export function Stepper({ name, qty, atMost }: StepperProps): VNode {
  return (
    <div class="stepper">
      <button name="qty" value={qty - 1} aria-label={`One less ${name}`}>
        <Icon name="minus" />
      </button>
      <b class="amount">{qty}</b>
      <button
        name="qty"
        value={qty + 1}
        aria-label={`One more ${name}`}
        disabled={atMost || qty >= MAX_LINE_QTY}
      >
        <Icon name="plus" />
      </button>
    </div>
  );
}
