import type { Feature } from '../../feature';
import { rooms } from '../../realtime';
import { addBuyerRoutes } from './buyerRoutes';
import { returnSilentChats } from './handOver';
import { addSellerRoutes } from './sellerRoutes';

export { countUnreadChats } from './events';

export const chatFeature: Feature = {
  routes: addBuyerRoutes,
  sellerRoutes: addSellerRoutes,
  async rooms(ctx, { chatToken }) {
    const chat =
      chatToken &&
      (await ctx.db
        .selectFrom('conversations')
        .select('id')
        .where('chatToken', '=', chatToken)
        .executeTakeFirst());
    return chat ? [rooms.conversation(chat.id)] : [];
  },
  sweeps: [{ name: 'silent chats', everySeconds: 15, run: returnSilentChats }],
};
