import { z } from 'zod';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

/** The longest side, in pixels, of each size that the server keeps. */
export const photoSides = { thumb: 200, card: 480, full: 1200 } as const;
export type PhotoSize = keyof typeof photoSides;

/** Records hold a photo's `…/full.webp` address; other sizes sit beside it. */
export function sizedPhoto(url: string, size: PhotoSize): string {
  return url.replace(/\/full\.webp(?=$|\?)/, `/${size}.webp`);
}

export const photoUrlSchema = z
  .string('Choose a photo')
  .max(400, 'That photo was not uploaded here');

export const uploadedPhotoSchema = z.object({ url: z.string() });
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;
