import { z } from 'zod';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export const photoUrlSchema = z
  .string('Choose a photo')
  .max(400, 'That photo was not uploaded here');

export const uploadedPhotoSchema = z.object({ url: z.string() });
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;
