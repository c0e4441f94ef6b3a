import type { Clock } from '../../../../server/src/context';
import type { MetaSettings } from '../../../../server/src/gateways/channels/meta';
import { serveOnLoopback } from '../../loopback';
import { revokeTokens } from '../consentPage';
import { wireOf, type ChannelStandIn } from '../wire';
import { addBatches } from './batches';
import { addCatalog, addCatalogs } from './catalogs';
import { DIALOG_PREFIX, addBusiness, addLogin, newDialog } from './login';
import {
  META_APP,
  catalogsOf,
  graphError,
  throttled,
  type Catalog,
  type MetaState,
} from './state';

export interface MetaStandIn extends ChannelStandIn<MetaSettings, MetaState> {
  addBusiness(account: string): string;
  addCatalog(businessId: string, name: string): string;
  catalogsOf(account: string): Catalog[];
}

const WORKING = { rejects: {}, batchEnding: 'finished' } as const;

export async function startMetaStandIn(
  clock: Clock,
  pagesUrl?: string,
): Promise<MetaStandIn> {
  const state: MetaState = {
    clock,
    tokens: new Map(),
    businesses: [],
    catalogs: [],
    batches: new Map(),
    ...WORKING,
  };
  const dialog = newDialog();
  const { api, faults } = wireOf(
    (status, message) =>
      status === 429 ? throttled : graphError(status < 500 ? 100 : 2, message),
    scope => {
      addLogin(scope, state, dialog);
      addCatalogs(scope, state);
      addBatches(scope, state);
    },
  );
  const { url, close } = await serveOnLoopback(dialog.page, async scope => {
    await scope.register(api, { prefix: `/${META_APP.version}` });
  });

  return {
    state,
    faults,
    pages: dialog.page,
    settings: {
      ...META_APP,
      dialogOrigin: (pagesUrl ?? url) + DIALOG_PREFIX,
      graphOrigin: url,
    },
    addBusiness: account => addBusiness(state, account),
    addCatalog: (businessId, name) => addCatalog(state, businessId, name),
    catalogsOf: account => catalogsOf(state, account),
    revoke: account => revokeTokens(state.tokens, account),
    reset() {
      faults.clear();
      Object.assign(state, WORKING);
    },
    close,
  };
}
