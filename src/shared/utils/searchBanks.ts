import { foldText, type Bank } from '@rumfa/contract';

function spellingsOf(name: string): string[] {
  const words = foldText(name).split(' ');
  const spoken = words.filter(word => !['and', 'for', 'of'].includes(word));
  return [
    words,
    spoken.map(word => word[0]),
    spoken.map(word => (word === 'bank' ? word : word[0])),
  ].map(parts => parts.join(''));
}

/** Finds banks by part of the name or by initials ("UBA"), and failing that as in "GTBank". */
export function searchBanks(banks: Bank[], typed: string): Bank[] {
  const wanted = foldText(typed).replaceAll(' ', '');
  const found = banks.filter(({ name }) => {
    const [whole, initials] = spellingsOf(name);
    return whole?.includes(wanted) || initials?.startsWith(wanted);
  });
  return found.length > 0
    ? found
    : banks.filter(({ name }) =>
        spellingsOf(name).some(spelling => spelling.startsWith(wanted)),
      );
}
