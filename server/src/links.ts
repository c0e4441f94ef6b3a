import type { Context } from './context';

type Located = Pick<Context, 'settings'>;

export const links = {
  store: ({ settings }: Located, handle: string): string =>
    `${settings.publicUrl}/s/${handle}`,
  item: ({ settings }: Located, handle: string, itemId: string): string =>
    `${settings.publicUrl}/s/${handle}/i/${itemId}`,
  order: ({ settings }: Located, buyerToken: string): string =>
    `${settings.publicUrl}/o/${buyerToken}`,
  payLink: ({ settings }: Located, token: string): string =>
    `${settings.publicUrl}/p/${token}`,
  help: ({ settings }: Located): string => `${settings.publicUrl}/help`,
};

/** For a buyer's words: with an order's link, a seller could confirm its receipt. */
export function hideOrderLinks(text: string): string {
  return text.replace(/\/o\/[\w-]{22}/g, '/o/(hidden)');
}
