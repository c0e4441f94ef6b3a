import { contentOf, type Token } from '../reading/clauses';
import { definites } from '../vocabulary/grammar';
import type { Catalogue } from './catalogue';
import { isDescriptor, isThing, type Entry } from './names';
import { fitOf, namedBy, unnamed, type Fit } from './fit';
import { isLookAlike } from './lookAlikes';
import { onlyDescribes } from './qualifiers';

export interface Search {
  catalogue: Catalogue;
  /** What was last talked about. */
  subject: Fit[];
  /** `facts` asks what a description says; `range` wants every match. */
  wants: 'item' | 'facts' | 'range';
}

/** Descriptions and options are read only when the name leaves this few items. */
const MOST_READ = 30;

export function withMost<Value>(
  values: Value[],
  scoreOf: (value: Value) => number,
): Value[] {
  const scores = values.map(scoreOf);
  const most = Math.max(...new Set(scores));
  return values.filter((_value, index) => scores[index] === most);
}

function bestNamed(entries: Entry[], tokens: Token[]): Entry[] {
  return withMost(entries, entry => -unnamed(entry, tokens).length);
}

function fitsAmong(closest: Entry[], tokens: Token[], search: Search): Fit[] {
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

export function familyOf({ subject, catalogue }: Search): Entry[] {
  const family = new Set(subject.map(({ entry }) => entry));
  for (const key of new Set([...family].map(({ head }) => head?.key ?? ''))) {
    catalogue.byKey
      .get(key)
      ?.filter(({ head }) => head?.key === key)
      .forEach(sibling => family.add(sibling));
  }
  return [...family];
}

/** Chicken added to Fried Rice does not make Jollof Rice and Chicken. */
function addsToAnother(
  sibling: Entry,
  subjects: Entry[],
  tokens: Token[],
): boolean {
  const { words, head } = sibling;
  const additions = words.slice(
    words.findIndex(({ key }) => key === head?.key) + 1,
  );
  const named = contentOf(namedBy(words, tokens));
  return (
    named.some(isThing) &&
    named.every(({ key }) => additions.some(word => word.key === key)) &&
    subjects.every(
      subject =>
        sharedWords(subject, sibling) < words.length - additions.length,
    )
  );
}

/** After a Phone Stand, "laptop nko" means a stand, but "do you sell laptops" does not. */
function asksAfresh(entry: Entry, tokens: Token[], { wants }: Search): boolean {
  const last = contentOf(tokens).at(-1);
  return (
    wants === 'item' &&
    last !== undefined &&
    (isThing(last) ||
      (!isDescriptor(last) &&
        entry.words.some(({ key }) => key === last.key))) &&
    tokens.some(({ role }) => role === 'phrase') &&
    !tokens
      .slice(0, tokens.indexOf(last))
      .some(({ text }) => ['for', 'with', 'in'].includes(text))
  );
}

/** Looks among the subject's siblings, for "the red one" or "5L nko". */
export function nearSubject(tokens: Token[], search: Search): Fit[] {
  const subjects = search.subject.map(({ entry }) => entry);
  const nearest = withMost(bestNamed(familyOf(search), tokens), entry =>
    subjects.includes(entry)
      ? Infinity
      : Math.max(...subjects.map(subject => sharedWords(entry, subject))),
  ).filter(
    entry =>
      !addsToAnother(entry, subjects, tokens) &&
      !(
        asksAfresh(entry, tokens, search) && isLookAlike(entry, tokens, search)
      ),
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

/** A quick first cut, lenient about numbers, as a shared one may be a quantity. */
function sharingMostWords(tokens: Token[], { byKey }: Catalogue): Entry[] {
  const naming = contentOf(tokens).filter(
    ({ value, unit }) => value === undefined || unit,
  );
  const shared = new Map<Entry, number>();
  const keys = new Set(naming.map(token => token.key));
  for (const key of keys) {
    byKey
      .get(key)
      ?.forEach(entry => shared.set(entry, (shared.get(entry) ?? 0) + 1));
  }
  const numbers = tokens.filter(({ value }) => value !== undefined).length;
  const most = Math.max(...new Set(shared.values()));
  const closest = [...shared.keys()].filter(
    entry => (shared.get(entry) ?? 0) >= most - numbers,
  );
  const isTooManyToRead =
    numbers === 0 && most < keys.size && closest.length > MOST_READ;
  return isTooManyToRead ? [] : closest;
}

export function inCatalogue(tokens: Token[], search: Search): Fit[] {
  const closest = bestNamed(sharingMostWords(tokens, search.catalogue), tokens);
  const fits = fitsAmong(
    closest.filter(entry => !isLookAlike(entry, tokens, search)),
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
