import type { Page, PayoutsPage } from '@rumfa/contract';
import type { Context } from '../../context';
import { listStaffTasks, type StaffTask } from '../casework';
import { listPayouts } from '../payouts';
import { listDecisions, type Decision } from './log';
import { getStoreCard, type StoreCard } from './storeSearch';

const LATEST = { limit: 5 };

export interface StoreFile {
  store: StoreCard;
  money: PayoutsPage;
  tasks: StaffTask[];
  decisions: Page<Decision>;
}

export async function getStoreFile(
  ctx: Context,
  storeId: string,
): Promise<StoreFile> {
  const store = await getStoreCard(ctx, storeId);
  const [money, tasks, decisions] = await Promise.all([
    listPayouts(ctx, storeId, LATEST),
    listStaffTasks(ctx, { storeId }),
    listDecisions(ctx, { storeId }, LATEST),
  ]);
  return { store, money, tasks, decisions };
}
