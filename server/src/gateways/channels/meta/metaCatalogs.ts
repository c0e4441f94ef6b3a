import { z } from 'zod';
import type { Graph, MetaSettings } from './graph';
import type { MetaGateway } from './metaGateway';

const identified = z.object({ id: z.string() });
const named = identified.extend({ name: z.string() });
const systemUser = z.object({ client_business_id: z.string().optional() });

export function metaCatalogs(
  settings: MetaSettings,
  graph: Graph,
): Pick<MetaGateway, 'findOrCreateCatalog'> {
  async function businessIdsOf(token: string): Promise<string[]> {
    if (!settings.loginConfigId) {
      const businesses = await graph.list('me/businesses', token, identified);
      return businesses.map(business => business.id);
    }
    const { client_business_id: businessId } = await graph.call({
      method: 'GET',
      path: 'me',
      token,
      query: { fields: 'client_business_id' },
      reply: systemUser,
    });
    return businessId ? [businessId] : [];
  }

  return {
    async findOrCreateCatalog(token, { name, tag }) {
      const edges = (await businessIdsOf(token)).map(
        businessId => `${businessId}/owned_product_catalogs`,
      );
      // Creating takes no idempotency key, so an earlier try is looked for first.
      for (const edge of edges) {
        const catalogs = await graph.list(edge, token, named);
        const found = catalogs.find(catalog => catalog.name.includes(tag));
        if (found) {
          return found;
        }
      }
      if (!edges[0]) {
        return null;
      }
      const { id } = await graph.call({
        method: 'POST',
        path: edges[0],
        token,
        json: { name, vertical: 'commerce' },
        reply: identified,
      });
      return { id, name };
    },
  };
}
