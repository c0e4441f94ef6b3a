import type { Feature } from '../../feature';
import { codeJob, endLapsedSessions } from './reviewers';

export { deskActionSchema, isPaidByHand, type DeskAction } from './actions';
export { decide, rulingSchema } from './deciding';
export {
  eraseDecisionWords,
  findDecision,
  listDecisions,
  type Decision,
} from './log';
export { AlreadySettled, getMatter, type Matter } from './matters';
export { getOrderFile, type OrderFile } from './orderFile';
export { searchOrders, type FoundOrder, type FoundOrders } from './orderSearch';
export {
  closeSession,
  openSession,
  requestReviewerCode,
  reviewerOf,
} from './reviewers';
export { getStoreFile, type StoreFile } from './storeFile';
export { searchStores, type StoreCard } from './storeSearch';

export const deskFeature: Feature = {
  jobs: [codeJob],
  sweeps: [
    { name: 'reviewer sessions', everySeconds: 600, run: endLapsedSessions },
  ],
};
