import { accountSchema, type Account } from '@rumfa/contract';
import { THIS_PHONE, type RecordSpec } from '../../services/records';
import { sessionEnded } from '../slices/session';
import type { Area } from '../types';

/** Who is signed in, so that the app can launch without the server. */
export const accountRecord: RecordSpec<Account | null> = {
  name: 'account',
  version: 1,
  schema: accountSchema.nullable(),
};

export const sessionArea: Area = {
  listen(listen) {
    listen({
      predicate: (_action, state, before) =>
        state.session.account !== before.session.account,
      effect: (_action, { extra, getState }) =>
        extra.records.write(
          THIS_PHONE,
          accountRecord,
          getState().session.account,
        ),
    });
    listen({
      actionCreator: sessionEnded,
      effect: (_action, { extra }) => extra.device.keychain.clear(),
    });
  },
};
