const TIME_LIMIT_MS = 20_000;

/** A phone with no data left looks online, and its requests never end. */
export function fetchInTime(
  url: string,
  request?: RequestInit,
): Promise<Response> {
  const limit = new AbortController();
  setTimeout(() => limit.abort(), TIME_LIMIT_MS);
  return fetch(url, { ...request, signal: limit.signal });
}
