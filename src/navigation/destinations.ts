import { handleSchema, idSchema, linkTokenSchema } from '@rumfa/contract';
import { APP_LINK_PREFIX } from '../config';
import type { StackParams } from '../constants/routes';
import type { PushMessage } from '../shared/device';

export type Destination = {
  [Name in keyof StackParams]: {
    name: Name;
    params: StackParams[Name];
    forSeller?: true;
  };
}[keyof StackParams];

/** The screen for a `rumfa://` link or one of the server's own pages. */
export function destinationOfLink(
  url: string,
  serverUrl: string,
): Destination | null {
  const prefix = [APP_LINK_PREFIX, `${serverUrl}/`].find(start =>
    url.toLowerCase().startsWith(start),
  );
  if (!prefix) {
    return null;
  }
  const [kind, key, , item] = url
    .slice(prefix.length)
    .replace(/[?#].*/, '')
    .split('/');
  if (kind === 's') {
    const handle = handleSchema.safeParse(key).data;
    return handle
      ? {
          name: 'Shop',
          params: { handle, itemId: idSchema.safeParse(item).data },
        }
      : null;
  }
  if (kind === 'o') {
    const buyerToken = linkTokenSchema.safeParse(key).data;
    return buyerToken ? { name: 'Purchase', params: { buyerToken } } : null;
  }
  const ticket = /[?&]ticket=([\w-]+)/.exec(url)?.[1];
  return kind === 'channels'
    ? { name: 'Share', params: { ticket }, forSeller: true }
    : null;
}

export function destinationOfMessage({ about }: PushMessage): Destination {
  return 'orderRef' in about
    ? { name: 'OrderDetail', params: { ref: about.orderRef }, forSeller: true }
    : { name: 'ChatThread', params: about, forSeller: true };
}
