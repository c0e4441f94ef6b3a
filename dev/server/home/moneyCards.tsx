import {
  formatNaira,
  statusLooks,
  type OrderStatus,
  type Tone,
} from '@rumfa/contract';
import type { VNode } from 'preact';
import type { Statement } from '../../standIns/paystack/books';
import { isOpenRefund } from '../../standIns/paystack/refunds';
import { endingsOf } from '../../standIns/paystack/transfers';
import { Card, Control, List, Row, inWords } from './parts';

export interface RecentOrder {
  ref: string;
  store: string;
  status: OrderStatus;
  totalKobo: number;
  paidAt: Date | null;
}

const MOVES_SHOWN = 4;

const STATUS_TONES: Record<string, Tone> = {
  success: 'good',
  processed: 'good',
  failed: 'bad',
  reversed: 'bad',
};

const ENDING_LABELS = {
  success: 'Complete',
  processed: 'Complete',
  failed: 'Fail',
  reversed: 'Reverse',
};

type Action = [label: string, control: string, fields?: object];

function actionsFor(order: RecentOrder): Action[] {
  const half = { amountKobo: Math.floor(order.totalKobo / 2) };
  return order.paidAt
    ? [
        ['Open a chargeback', 'chargeback', { step: 'open' }],
        ['Win it', 'chargeback', { step: 'won' }],
        ['Lose it', 'chargeback', { step: 'lost' }],
        ['Refund at the dashboard', 'dashboard-refund'],
        ['Resend webhooks', 'resend'],
      ]
    : [
        ['Pay', 'pay'],
        ['Pay half', 'pay', half],
        ['Pay, losing the webhook', 'pay', { deliveries: 0 }],
        ['Reject a transfer', 'reject-transfer', half],
        ['Resend webhooks', 'resend'],
      ];
}

export function OrdersCard({ orders }: { orders: RecentOrder[] }): VNode {
  return (
    <Card
      id="orders"
      title="Newest orders"
      hint="Play the buyer's bank without opening a checkout page."
    >
      <List empty="No orders yet. Place one in a web store.">
        {orders.map(order => (
          <Row
            key={order.ref}
            title={`${order.ref} · ${formatNaira(order.totalKobo)}`}
            detail={order.store}
            pill={statusLooks[order.status]}
          >
            <details open={order.status === 'awaiting_payment'}>
              <summary>Payment actions</summary>
              <div class="row">
                {actionsFor(order).map(([label, name, fields]) => (
                  <Control
                    key={label}
                    name={name}
                    card="orders"
                    label={label}
                    fields={{ ref: order.ref, ...fields }}
                  />
                ))}
              </div>
            </details>
          </Row>
        ))}
      </List>
    </Card>
  );
}

interface MoveProps {
  row: { amountKobo: number; status: string };
  detail: string;
  control: string;
  fields: object;
  endings: readonly (keyof typeof ENDING_LABELS)[];
}

function Move({ row, detail, control, fields, endings }: MoveProps): VNode {
  const tone = STATUS_TONES[row.status] ?? 'waiting';
  return (
    <Row
      title={formatNaira(row.amountKobo)}
      detail={detail}
      pill={{ label: inWords(row.status), tone }}
    >
      <div class="row">
        {endings.map(ending => (
          <Control
            key={ending}
            name={control}
            card="sent"
            label={ENDING_LABELS[ending]}
            fields={{ ...fields, ending }}
          />
        ))}
      </div>
    </Row>
  );
}

export function SentCard({ statement }: { statement: Statement }): VNode {
  const refunds = statement.refunds
    .slice(-MOVES_SHOWN)
    .map(row => (
      <Move
        key={row.id}
        row={row}
        detail="Refund to the buyer"
        control="end-refund"
        fields={{ id: row.id }}
        endings={isOpenRefund(row) ? ['processed', 'failed'] : []}
      />
    ));
  const transfers = statement.transfers
    .slice(-MOVES_SHOWN)
    .map(row => (
      <Move
        key={row.id}
        row={row}
        detail={`Payout to account ${row.accountNumber}`}
        control="end-transfer"
        fields={{ reference: row.reference }}
        endings={endingsOf(row)}
      />
    ));
  return (
    <Card
      id="sent"
      title="Money sent"
      hint="The newest payouts and refunds, as the processor has them."
    >
      <List empty="Nothing yet. Complete an order, then move the clock 10 minutes.">
        {[...refunds, ...transfers].reverse()}
      </List>
      <a class="button" href="/dev/processor">
        Every record, as JSON
      </a>
    </Card>
  );
}
