import type { PhotoSize } from '@rumfa/contract';
import type { FileStorage } from '../../gateways/fileStorage';
import { framedJpeg, jpegFrames, photoSizes, type JpegFrame } from './images';

/** Evidence sits apart, where the public route cannot name it. */
export type Shelf = 'photos' | 'evidence';

export function webpKey(shelf: Shelf, id: string, size: PhotoSize): string {
  return `${shelf}/${id.slice(0, 2)}/${id}.${size}.webp`;
}

function jpegKey(id: string, frame: string): string {
  return `photos/${id.slice(0, 2)}/${id}.${frame}.jpg`;
}

/** Few photos are ever shared, so a JPEG is made when first asked for. */
export async function readJpeg(
  files: FileStorage,
  id: string,
  frame: JpegFrame,
): Promise<Buffer | null> {
  const kept = await files.get(jpegKey(id, frame));
  if (kept) {
    return kept;
  }
  const full = await files.get(webpKey('photos', id, 'full'));
  if (!full) {
    return null;
  }
  const jpeg = await framedJpeg(full, frame);
  await files.put(jpegKey(id, frame), jpeg);
  return jpeg;
}

export async function removeFiles(
  files: FileStorage,
  shelf: Shelf,
  id: string,
): Promise<void> {
  const keys = [
    ...photoSizes.map(size => webpKey(shelf, id, size)),
    ...Object.keys(jpegFrames).map(frame => jpegKey(id, frame)),
  ];
  await Promise.all(keys.map(key => files.remove(key)));
}
