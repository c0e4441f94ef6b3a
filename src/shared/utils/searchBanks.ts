import { foldText, type Bank } from '@rumfa/contract';

/** Finds banks by part of the name, or by initials as in "UBA" and "GTBank". */
export function searchBanks(banks: Bank[], typed: string): Bank[] {
  const wanted = foldText(typed).replaceAll(' ', '');
  return banks.filter(({ name }) => {
    const words = foldText(name).split(' ');
    const spoken = words.filter(word => !['and', 'for', 'of'].includes(word));
    const shortNames = [
      spoken.map(word => word[0]),
      spoken.map(word => (word === 'bank' ? word : word[0])),
    ];
    return (
      words.join('').includes(wanted) ||
      shortNames.some(parts => parts.join('').startsWith(wanted))
    );
  });
}
