import { readFileSync, readdirSync } from 'node:fs';
import { DEFERRAL_LINE } from '@rumfa/contract';
import { assistantFor } from './conversation';

const folder = new URL('./cases/', import.meta.url);
const listIn = (cell = '') =>
  cell
    .split(';')
    .map(part => part.trim())
    .filter(Boolean);

function itemFrom([name, naira, stock, description]: string[]) {
  return {
    name,
    description,
    priceKobo: Number(naira) * 100,
    stock: stock === 'service' ? null : Number(stock),
    active: stock !== 'hidden',
  };
}

function chatsOfStore(section: string) {
  const [[, name, city, neverSaid], ...rows] = section
    .trim()
    .split('\n')
    .map(line => line.split('|').map(cell => cell.trim()));
  const items = rows
    .filter(([kind]) => kind === 'item')
    .map(row => itemFrom(row.slice(1)));
  const ask = assistantFor({ name, city, items });
  return rows
    .filter(([kind]) => kind !== 'item')
    .map(([expect, turns, includes, excludes]) => ({
      ask,
      expect,
      turns: turns.split(' >> '),
      includes: listIn(includes),
      excludes: [...listIn(excludes), ...listIn(neverSaid)],
    }));
}

export const caseFiles = readdirSync(folder).filter(name =>
  name.endsWith('.txt'),
);

/** Plays every chat of a file. `wrong` says what it must not; `missed` falls short. */
export function play(file: string) {
  const sections = readFileSync(new URL(file, folder), 'utf8').split('\n\n');
  return sections.flatMap(chatsOfStore).map(({ ask, ...chat }) => {
    const { body } = ask(chat.turns);
    const has = (text: string) =>
      body.toLowerCase().includes(text.toLowerCase());
    const isRight =
      chat.expect === 'no-claim' ||
      (has(DEFERRAL_LINE) === chat.expect.includes('defer') &&
        chat.includes.every(has));
    const verdict = chat.excludes.some(has)
      ? 'wrong'
      : isRight
      ? 'right'
      : 'missed';
    return { ...chat, body, verdict };
  });
}
