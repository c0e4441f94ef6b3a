import type { RefusalBody } from '@rumfa/contract';
import { fetchInTime } from '../enhance/fetchInTime';

/** The server's own words for why it said no. */
class Refused extends Error {}

/** A GET, or a POST when there is a body. */
export async function callApi<Reply>(
  path: string,
  body?: object,
): Promise<Reply> {
  const response = await fetchInTime(
    `/api${path}`,
    body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    const { error }: RefusalBody = await response.json();
    throw new Refused(error.message);
  }
  return response.json();
}

export function wordsFor(error: unknown): string {
  return error instanceof Refused
    ? error.message
    : 'That did not go through. Check your connection and try again.';
}
