// Some in-app browsers refuse storage. The chat then lasts as long as the page.

export function readChatToken(handle: string): string | null {
  try {
    return localStorage.getItem(`chat:${handle}`);
  } catch {
    return null;
  }
}

export function keepChatToken(handle: string, token: string | null): void {
  try {
    localStorage.setItem(`chat:${handle}`, token ?? '');
  } catch {}
}
