import { fetchInTime } from './fetchInTime';

/** Null when the server could not be reached. */
export async function fetchPage(
  url: string,
  request?: RequestInit,
): Promise<Document | null> {
  try {
    const response = await fetchInTime(url, request);
    return new DOMParser().parseFromString(await response.text(), 'text/html');
  } catch {
    return null;
  }
}
