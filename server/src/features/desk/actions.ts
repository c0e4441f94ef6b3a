import { z } from 'zod';
import type { Tx } from '../../db/transaction';
import type { StaffAction } from '../casework';
import {
  checkChargeback,
  decideOrder,
  dismissPayment,
  recordCryptoFunding,
  refundParkedPayment,
} from '../orders';
import {
  handBackPayout,
  recordPayoutByHand,
  retryPayout,
  takeOverPayout,
} from '../payouts';
import { recordRefundByHand, retryRefund } from '../refunds';
import { dismissStrayEvent } from '../webhooks';
import { setStanding } from './suspension';

export type DeskAction = StaffAction | 'suspendStore' | 'reinstateStore';

type Operation = (
  tx: Tx,
  id: string,
  ruling: { reason: string },
) => Promise<void>;

export const operations: Record<DeskAction, Operation> = {
  releaseOrder: (tx, id, { reason }) => decideOrder(tx, id, 'release', reason),
  refundOrder: (tx, id, { reason }) => decideOrder(tx, id, 'refund', reason),
  refundParkedPayment,
  dismissPayment,
  retryRefund,
  recordRefundByHand,
  retryPayout,
  takeOverPayout,
  handBackPayout,
  recordPayoutByHand,
  recordCryptoFunding,
  checkChargeback,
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
