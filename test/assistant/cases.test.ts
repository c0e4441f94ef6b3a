import { describe, expect, test } from 'vitest';
import { caseFiles, play } from './caseFiles';

describe.each(caseFiles)('the chats in %s', file => {
  const chats = play(file);
  const answerable = chats.filter(chat => chat.expect.startsWith('answer'));
  const failed = chats.filter(chat => chat.verdict !== 'right');

  test('draw no wrong claim', () => {
    expect(failed.filter(chat => chat.verdict === 'wrong')).toEqual([]);
  });

  test('reach the seller whenever the records cannot answer', () => {
    expect(failed.filter(chat => chat.expect === 'defer')).toEqual([]);
  });

  test('are answered at least 95% of the time when they can', () => {
    const missed = answerable.filter(chat => chat.verdict !== 'right');
    expect(missed.length).toBeLessThanOrEqual(answerable.length * 0.05);
  });
});
