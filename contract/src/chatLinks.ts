import type { IconName } from './icons';

/** The card that stands for one of Rumfa's own addresses in a chat. */
export interface OwnLink {
  url: string;
  icon: IconName;
  title: string;
  detail: string;
}

function describeLink(url: string, origin: string): OwnLink {
  const path = url.slice(origin.length);
  return /^\/p\/[\w-]+$/.test(path)
    ? { url, icon: 'card', title: 'Pay link', detail: 'See the bill' }
    : { url, icon: 'link', title: 'Rumfa link', detail: path };
}

/**
 * A message as blocks of text, with Rumfa's own links between them. Any other
 * address stays text, so that it cannot be tapped.
 */
export function messageBlocks(
  body: string,
  origin: string,
): (string | OwnLink)[] {
  const blocks: (string | OwnLink)[] = [];
  let text = '';
  for (const [index, piece] of body.split(/(https?:\/\/\S*[\w-])/).entries()) {
    if (index % 2 === 1 && piece.startsWith(`${origin}/`)) {
      blocks.push(text.trim(), describeLink(piece, origin));
      text = '';
    } else {
      text += piece;
    }
  }
  return [...blocks, text.trim()].filter(block => block !== '');
}

/** For a list of chats: each link is named, not spelled out. */
export function messagePreview(body: string, origin: string): string {
  return messageBlocks(body, origin)
    .map(block => (typeof block === 'string' ? block : block.title))
    .join(' ');
}
