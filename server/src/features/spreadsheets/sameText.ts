/**
 * Ignores case, and the quotes and dashes that phones and Excel swap in.
 * Accents and signs stay, since they tell ọkọ̀ from ọkọ́ and A+ from A.
 */
export function matchKey(text: string): string {
  return text
    .replace(/[‘’ʼ′]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/\p{Pd}/gu, '-')
    .replace(/\p{Cf}/gu, '')
    .normalize('NFKC')
    .toLowerCase();
}

export function sameText(one: unknown, other: unknown): boolean {
  return (
    one === other ||
    matchKey(String(one ?? '')) === matchKey(String(other ?? ''))
  );
}
