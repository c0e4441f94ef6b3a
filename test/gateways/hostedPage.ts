/** Presses a button on a stand-in's page, as a browser without scripts does. */
export function choose(url: string, choice: string) {
  return fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ choice }),
    redirect: 'manual',
  });
}
