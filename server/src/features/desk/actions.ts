import { z } from 'zod';
import type { Tx } from '../../db/transaction';
import type { StaffAction } from '../casework';
import {
  decideOrder,
  dismissPayment,
  recordCryptoFunding,
  refundParkedPayment,
} from '../orders';
import { recordPayoutByHand, retryPayout } from '../payouts';
import { recordRefundByHand, retryRefund } from '../refunds';
import { dismissStrayEvent } from '../webhooks';
import { setStanding } from './suspension';

export type DeskAction = StaffAction | 'suspendStore' | 'reinstateStore';

type Operation = (
  tx: Tx,
  id: string,
  ruling: { reason: string; paidKobo: number },
) => Promise<void>;

export const operations: Record<DeskAction, Operation> = {
  releaseOrder: (tx, id, { reason }) => decideOrder(tx, id, 'release', reason),
  refundOrder: (tx, id, { reason }) => decideOrder(tx, id, 'refund', reason),
  refundParkedPayment,
  dismissPayment,
  retryRefund,
  recordRefundByHand,
  retryPayout,
  recordPayoutByHand: (tx, id, { paidKobo }) =>
    recordPayoutByHand(tx, id, paidKobo),
  recordCryptoFunding,
  dismissStrayEvent,
  suspendStore: (tx, id) => setStanding(tx, id, 'suspended'),
  reinstateStore: (tx, id) => setStanding(tx, id, 'reinstated'),
};

export const deskActionSchema = z.enum(Object.keys(operations) as DeskAction[]);

/** Whether it records money that staff moved outside Rumfa. */
export function isPaidByHand(action: DeskAction): boolean {
  return (
    action === 'recordRefundByHand' ||
    action === 'recordPayoutByHand' ||
    action === 'recordCryptoFunding'
  );
}
