/** The longest side, in pixels, of each size that the server keeps. */
export const photoSides = { thumb: 200, card: 480, full: 1200 } as const;
export type PhotoSize = keyof typeof photoSides;

/** Records hold a photo's `…/full.webp` address; other sizes sit beside it. */
export function sizedPhoto(url: string, size: PhotoSize): string {
  return url.replace(/\/full\.webp(?=$|\?)/, `/${size}.webp`);
}
