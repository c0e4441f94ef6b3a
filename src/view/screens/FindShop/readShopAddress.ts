import { foldText, handleSchema } from '@rumfa/contract';
import { APP_LINK_PREFIX } from '../../../config';
import {
  destinationOfLink,
  type Destination,
} from '../../../navigation/destinations';

type Reading =
  | { destination: Destination }
  | { payLink: string }
  | { problem: string };

const LINK_START = /^(?:https?:\/\/)?(?:www\.)?/i;
const LOOKS_LIKE_A_SITE = /:\/\/|\w\.[a-z]{2}/i;

/** The path of the first word that is one of our links, with or without its `https://`. */
function ownPathIn(typed: string, serverUrl: string): string | undefined {
  const site = `${serverUrl.replace(LINK_START, '').toLowerCase()}/`;
  for (const word of typed.split(/[\s<>()"“”*]+/)) {
    const link = word
      .replace(/^.*(?=https?:\/\/)/i, '')
      .replace(LINK_START, '');
    const start = [APP_LINK_PREFIX, site].find(prefix =>
      link.toLowerCase().startsWith(prefix),
    );
    const [, kind, rest] =
      /^\/?([sop])(\/[\w/-]+)/i.exec(link.slice(start?.length)) ?? [];
    if (kind) {
      return `${kind.toLowerCase()}${rest}`;
    }
  }
}

/** Reads a handle, a store's name, or a link alone or inside a pasted message. */
export function readShopAddress(text: string, serverUrl: string): Reading {
  const typed = text.replace(/\p{Cf}/gu, '').trim();
  const path = ownPathIn(typed, serverUrl);
  if (path?.startsWith('p/')) {
    return { payLink: `${serverUrl}/${path}` };
  }
  if (path) {
    const destination = destinationOfLink(APP_LINK_PREFIX + path, serverUrl);
    return destination
      ? { destination }
      : { problem: 'That link is cut short. Copy all of it and try again' };
  }
  if (LOOKS_LIKE_A_SITE.test(typed)) {
    return {
      problem: 'That is not a Rumfa store link. Ask the seller for theirs',
    };
  }
  const handle = [typed.replace(/^@/, ''), foldText(typed).replace(/ /g, '-')]
    .map(guess => handleSchema.safeParse(guess).data)
    .find(Boolean);
  return handle
    ? { destination: { name: 'Shop', params: { handle } } }
    : { problem: 'Paste the store’s link, or type its handle' };
}
