import { contentOf, type Token } from '../reading/clauses';
import { joiners, pronouns } from '../vocabulary/grammar';
import { ordinals } from '../vocabulary/topics';
import { byComparison } from './comparisons';
import { isDescriptor, isThing } from './names';
import type { Fit } from './fit';
import { inCatalogue, nearSubject, type Search } from './search';

/** A reply lists no more items than this, so a follow-up can mean only those. */
export const MOST_LISTED = 5;

const JOINED_NAME = / (and|with) |[&+,]/i;

/** The items that some words can mean: one, or several to choose from. */
export type Mention = Fit[];

function mentionOf(tokens: Token[], search: Search): Mention {
  const content = contentOf(tokens);
  const [first] = content;
  if (!first || search.subject.length === 0) {
    return inCatalogue(tokens, search);
  }
  const picked = search.subject[ordinals.indexOf(first.text)];
  if (picked && content.length === 1 && search.subject.length > 1) {
    return [picked];
  }
  const before = tokens.slice(0, tokens.indexOf(first));
  const isAboutSubject = before.some(({ text }) => pronouns.has(text));
  const near = nearSubject(tokens, search);
  if (
    content.every(isDescriptor) ||
    (isAboutSubject && search.wants === 'facts')
  ) {
    return near;
  }
  const isChoice =
    search.subject.length > 1 || tokens.some(({ text }) => text === 'one');
  const isNamedNear = near.some(fit => fit.described.length === 0);
  if (isNamedNear && near.length === 1 && (isChoice || near[0]?.option)) {
    return near;
  }
  const anywhere = inCatalogue(tokens, search);
  return anywhere.length > 0 ? anywhere : near;
}

/** "Keyboard and stand" is two items, although Keyboard Stand has both words. */
function joinsTwoItems(tokens: Token[], mention: Mention): boolean {
  const joinsNouns = tokens.some(
    ({ text }, index) =>
      text === 'and' &&
      [tokens[index - 1], tokens[index + 1]].every(
        word => word && isThing(word),
      ),
  );
  return mention.every(({ entry: { item, head }, described }) => {
    const heads = contentOf(tokens).filter(({ key }) => key === head?.key);
    const repeatsHead =
      heads.length > 1 && tokens.some(({ text }) => joiners.has(text));
    return (
      described.length === 0 &&
      (joinsNouns || repeatsHead) &&
      !JOINED_NAME.test(item.name)
    );
  });
}

/**
 * Reads the words as one item if they can be, as in "rice and chicken", and
 * otherwise as a list. Gives nothing unless every part of the list is found.
 */
export function mentionsOf(tokens: Token[], search: Search): Mention[] {
  const cuts = tokens.flatMap(({ text }, index) =>
    joiners.has(text) &&
    contentOf(tokens.slice(0, index)).length > 0 &&
    contentOf(tokens.slice(index + 1)).length > 0
      ? [index]
      : [],
  );
  // A name spans few joiners, so a long list is not tried whole.
  for (const cut of [...cuts, tokens.length].slice(0, 3).reverse()) {
    const part = tokens.slice(0, cut);
    const named = mentionOf(part, search);
    const mention = named.length > 0 ? named : byComparison(part, search);
    if (mention.length > 0 && !joinsTwoItems(part, mention)) {
      if (cut === tokens.length) {
        return [mention];
      }
      const others = mentionsOf(tokens.slice(cut + 1), {
        ...search,
        subject: mention
          .slice(0, MOST_LISTED)
          .map(({ entry }) => ({ entry, described: [] })),
      });
      return others.length > 0 ? [mention, ...others] : [];
    }
  }
  return [];
}
