import type { Feature } from '../../feature';
import { forgetOldCodes } from './codes';
import { codeRoutes, sessionRoutes } from './routes';
import { endIdleSessions, sellerRooms } from './sessions';

export { checkCode, sendCode } from './codes';
export { contactOf, getSeller, signIn } from './sellers';
export { endSessionsOf, joinStoreRoom, requireSeller } from './sessions';

export const accountsFeature: Feature = {
  routes: codeRoutes,
  sellerRoutes: sessionRoutes,
  rooms: sellerRooms,
  sweeps: [
    { name: 'old codes', everySeconds: 3600, run: forgetOldCodes },
    { name: 'idle sessions', everySeconds: 3600, run: endIdleSessions },
  ],
};
