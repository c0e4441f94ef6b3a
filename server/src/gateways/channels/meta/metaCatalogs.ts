import { z } from 'zod';
import { codeOf } from '../../gatewayError';
import { channelCodes } from '../channelSync';
import type { Graph, MetaSettings } from './graph';
import type { MetaGateway } from './metaGateway';
import { checkAccess } from './metaLogin';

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

  /** Null where the token is sound but its owner's role in a business is not. */
  function ifAllowed<Reply>(
    token: string,
    call: Promise<Reply>,
  ): Promise<Reply | null> {
    return call.catch(async error => {
      if (codeOf(error) !== channelCodes.revoked) {
        throw error;
      }
      await checkAccess(graph, token);
      return null;
    });
  }

  return {
    async findOrCreateCatalog(token, { name, tag }) {
      const paths = (await businessIdsOf(token)).map(
        businessId => `${businessId}/owned_product_catalogs`,
      );
      // Creating takes no idempotency key, so an earlier try is looked for first.
      for (const path of paths) {
        const catalogs = await ifAllowed(token, graph.list(path, token, named));
        const found = catalogs?.find(catalog => catalog.name.includes(tag));
        if (found) {
          return found;
        }
      }
      const json = { name, vertical: 'commerce' };
      for (const path of paths) {
        const made = await ifAllowed(
          token,
          graph.call({ method: 'POST', path, token, json, reply: identified }),
        );
        if (made) {
          return { id: made.id, name };
        }
      }
      return null;
    },
  };
}
