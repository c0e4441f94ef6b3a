import type {
  Actor,
  Dispute,
  Escrow,
  Fulfilment,
  OrderLine,
  OrderStatus,
  PayLinkStatus,
  PaymentMethod,
} from '@rumfa/contract';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

/** A line with the listing as it was when the buyer chose it. */
export interface LineSnapshot extends Omit<OrderLine, 'photoUrl'> {
  descriptionSnapshot: string;
  photoIds: string[];
}

export interface OrdersTables {
  payLinks: {
    id: string;
    seq: GeneratedAlways<number>;
    storeId: string;
    token: string;
    lines: JSONColumnType<LineSnapshot[]>;
    protected: boolean;
    status: Generated<PayLinkStatus>;
    orderRef: string | null;
    createdAt: Date;
  };
  orders: {
    id: string;
    seq: GeneratedAlways<number>;
    storeId: string;
    ref: string;
    buyerToken: string;
    buyerName: string;
    buyerPhone: string;
    buyerEmail: string | null;
    searchText: Generated<string>;
    viewerKey: string | null;
    address: string | null;
    totalKobo: number;
    feeKobo: number;
    protected: boolean;
    method: PaymentMethod;
    status: Generated<OrderStatus>;
    escrow: Generated<Escrow>;
    /** A payment came that does not match the order. */
    flagged: Generated<boolean>;
    /** The processor has the money, but its signed webhook has not come. */
    unconfirmed: Generated<boolean>;
    /** A bank chargeback is open. */
    frozen: Generated<boolean>;
    /** Paid in crypto, and staff have not yet recorded the naira for it. */
    unfunded: Generated<boolean>;
    /** The one reminder that its present status earns has been sent. */
    reminded: Generated<boolean>;
    fulfilment: Fulfilment;
    daysToShip: number;
    trackingNote: string | null;
    payLinkId: string | null;
    idempotencyHash: string | null;
    requestHash: string | null;
    bookedFor: Date | null;
    paidAt: Date | null;
    shipBy: Date | null;
    shippedAt: Date | null;
    autoReleaseAt: Date | null;
    confirmedAt: Date | null;
    checkAt: Date | null;
    expiresAt: Date;
    createdAt: Date;
    updatedAt: Date;
  };
  orderLines: LineSnapshot & { orderId: string; position: number };
  orderEvents: {
    orderId: string;
    seq: GeneratedAlways<number>;
    status: OrderStatus;
    actor: Actor;
    title: string;
    note: string | null;
    at: Date;
  };
  stockClaims: {
    orderId: string;
    itemId: string;
    optionId: string | null;
    qty: number;
    /** The order, or its pay link: a link's orders share one claim. */
    holderId: string;
    /** The units have left the item's stock. */
    taken: Generated<boolean>;
    expiresAt: Date;
  };
  disputes: {
    id: Generated<string>;
    orderId: string;
    reason: string;
    buyerEvidence: string[];
    sellerResponse: string | null;
    sellerEvidence: Generated<string[]>;
    outcome: Generated<Dispute['outcome']>;
    openedAt: Date;
  };
}
