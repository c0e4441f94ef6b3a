import { fetchInTime } from './fetchInTime';

/** Null when the server could not be reached. */
export async function fetchPage(
  url: string,
  request?: RequestInit,
): Promise<{ url: string; page: Document } | null> {
  try {
    const response = await fetchInTime(url, request);
    const html = await response.text();
    return {
      url: response.url,
      page: new DOMParser().parseFromString(html, 'text/html'),
    };
  } catch {
    return null;
  }
}
