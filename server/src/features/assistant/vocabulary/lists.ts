/** Splits a list of single words at white space. */
export function wordList(list: string): Set<string> {
  return new Set(list.trim().split(/\s+/));
}

/**
 * Splits a list of phrases at commas. A phrase is a regular expression over
 * respelt, lower-case words, in which `#` is a number and `₦` an amount.
 */
export function phraseList(list: string): string[] {
  return list
    .split(',')
    .map(phrase => phrase.trim().replace(/\|\n\s*/g, '|'))
    .map(phrase => phrase.replace(/\s+/g, ' '));
}

/** Reads `usual: other other, …` into a map from each other form to the usual. */
export function formList(list: string): Map<string, string> {
  return new Map(
    list.split(',').flatMap(group => {
      const [usual = '', others = ''] = group.split(':');
      return [...wordList(others)].map(other => [other, usual.trim()] as const);
    }),
  );
}

export function anyOf(words: Iterable<string>): string {
  return `(${[...words].join('|')})`;
}
