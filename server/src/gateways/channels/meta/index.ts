import { graphOf, type MetaSettings } from './graph';
import { metaBatches } from './metaBatches';
import { metaCatalogs } from './metaCatalogs';
import type { MetaGateway } from './metaGateway';
import { checkAccess, metaLogin } from './metaLogin';

export type { MetaSettings };

export function createMetaGateway(settings: MetaSettings): MetaGateway {
  const graph = graphOf(settings);
  return {
    ...metaLogin(settings, graph),
    ...metaCatalogs(settings, graph),
    ...metaBatches(graph),
    checkAccess: token => checkAccess(graph, token),
  };
}
