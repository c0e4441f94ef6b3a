import { contentOf, type Token } from '../reading/clauses';
import type { Word } from '../reading/words';
import { largest, smallest } from '../vocabulary/goods';
import { definites, joiners, pronouns } from '../vocabulary/smallTalk';
import { ordinals } from '../vocabulary/topics';
import { isDescriptor, type Catalogue, type Entry } from './catalogue';
import { fitOf, namedBy, unnamed, type Fit } from './fit';
import { isLookAlike, onlyDescribes } from './lookAlikes';

/** The items that some words can mean: one, or several to choose from. */
export type Mention = Fit[];

export interface Search {
  catalogue: Catalogue;
  /** What was last talked about. */
  subject: Fit[];
  /** `facts` asks what a description says; `range` wants every match. */
  wants: 'item' | 'facts' | 'range';
}

/** Descriptions and options are read only when the name leaves this few items. */
const MOST_READ = 30;

function withMost<Value>(
  values: Value[],
  scoreOf: (value: Value) => number,
): Value[] {
  const scores = values.map(scoreOf);
  const most = Math.max(...scores);
  return values.filter((_value, index) => scores[index] === most);
}

function fitsAmong(entries: Entry[], tokens: Token[], search: Search): Fit[] {
  const closest = withMost(entries, entry => -unnamed(entry, tokens).length);
  const needsReading = closest[0] && unnamed(closest[0], tokens).length > 0;
  if (needsReading && closest.length > MOST_READ) {
    return [];
  }
  const fits = closest
    .flatMap(entry => fitOf(entry, tokens) ?? [])
    .filter(fit => search.wants === 'facts' || onlyDescribes(fit, tokens));
  return withMost(fits, fit => -fit.described.length);
}

function sharedWords(one: Entry, other: Entry): number {
  return one.words.filter(({ key }) =>
    other.words.some(word => word.key === key),
  ).length;
}

function familyOf(search: Search): Entry[] {
  const subjects = search.subject.map(({ entry }) => entry);
  const siblings = subjects.flatMap(({ head }) =>
    (search.catalogue.byKey.get(head?.key ?? '') ?? []).filter(
      entry => entry.head?.key === head?.key,
    ),
  );
  return [...new Set([...subjects, ...siblings])];
}

/** Looks among the subject's siblings, for "the red one" or "5L nko". */
function nearSubject(tokens: Token[], search: Search): Fit[] {
  const subjects = search.subject.map(({ entry }) => entry);
  const closest = withMost(
    familyOf(search),
    entry => -unnamed(entry, tokens).length,
  );
  const nearest = withMost(closest, entry =>
    subjects.includes(entry)
      ? Infinity
      : Math.max(...subjects.map(subject => sharedWords(entry, subject))),
  );
  return fitsAmong(nearest, tokens, search).map(fit => {
    const earlier = search.subject.find(({ entry }) => entry === fit.entry);
    const wasUndecided =
      search.subject.length > 1 || (fit.option && !earlier?.option);
    return {
      ...fit,
      option: fit.option ?? earlier?.option,
      quantity: fit.quantity ?? (wasUndecided ? earlier?.quantity : undefined),
    };
  });
}

function inCatalogue(tokens: Token[], search: Search): Fit[] {
  const named = contentOf(tokens).flatMap(token =>
    token.value === undefined || token.unit
      ? search.catalogue.byKey.get(token.key) ?? []
      : [],
  );
  const closest = withMost(
    [...new Set(named)],
    entry => -unnamed(entry, tokens).length,
  );
  const fits = fitsAmong(
    closest.filter(entry => !isLookAlike(entry, tokens)),
    tokens,
    search,
  );
  if (search.wants === 'range') {
    return fits;
  }
  const isDefinite = tokens.some(({ text }) => definites.has(text));
  return withMost(fits, ({ entry }) => {
    const said = new Set(namedBy(entry.words, tokens).map(({ key }) => key));
    const isWholeName = entry.words.every(({ key }) => said.has(key));
    const isSubject = search.subject.some(fit => fit.entry === entry);
    return (
      said.size + 2 * Number(isWholeName) + Number(isDefinite && isSubject)
    );
  });
}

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

/** "The big shea butter" is the one whose name has the largest measure. */
function bySize(tokens: Token[], search: Search): Mention {
  const size = tokens.find(
    ({ text }) => smallest.has(text) || largest.has(text),
  );
  if (!size) {
    return [];
  }
  const rest = tokens.filter(token => token !== size);
  const fits: Fit[] =
    contentOf(rest).length > 0
      ? inCatalogue(rest, { ...search, wants: 'range' })
      : familyOf(search).map(entry => ({ entry, described: [] }));
  const measureOf = ({ entry }: Fit): Word | undefined =>
    entry.words.find(word => word.unit);
  const apartFromMeasure = ({ entry }: Fit): string =>
    entry.words.map(word => word.unit ?? word.key).join(' ');
  const sign = largest.has(size.text) ? 1 : -1;
  return fits.length > 1 && new Set(fits.map(apartFromMeasure)).size === 1
    ? withMost(fits, fit => sign * (measureOf(fit)?.value ?? 0))
    : [];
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
    const mention = named.length > 0 ? named : bySize(part, search);
    if (mention.length > 0) {
      if (cut === tokens.length) {
        return [mention];
      }
      const others = mentionsOf(tokens.slice(cut + 1), {
        ...search,
        subject: mention.map(({ entry }) => ({ entry, described: [] })),
      });
      return others.length > 0 ? [mention, ...others] : [];
    }
  }
  return [];
}
