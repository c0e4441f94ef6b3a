import { handleJob } from '../../db/jobs';
import type { Feature } from '../../feature';
import { rooms } from '../../realtime';
import { assistantSwitched } from '../stores';
import { addBuyerRoutes } from './buyerRoutes';
import { announceSwitch, returnSilentChats } from './handOver';
import { addSellerRoutes } from './sellerRoutes';

export { countUnreadChats } from './events';
export { readOrderChat } from './messages';

export const chatFeature: Feature = {
  routes: addBuyerRoutes,
  sellerRoutes: addSellerRoutes,
  async rooms(ctx, { chatToken }) {
    const chat =
      chatToken &&
      (await ctx.db
        .selectFrom('conversations')
        .select(['id', 'storeId'])
        .where('chatToken', '=', chatToken)
        .executeTakeFirst());
    return chat
      ? [rooms.conversation(chat.id), rooms.storeChats(chat.storeId)]
      : [];
  },
  jobs: [
    handleJob(assistantSwitched, (ctx, { storeId }) =>
      announceSwitch(ctx, storeId),
    ),
  ],
  sweeps: [{ name: 'silent chats', everySeconds: 15, run: returnSilentChats }],
};
