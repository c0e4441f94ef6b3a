import { photoSides, type PhotoSize } from '@rumfa/contract';
import sharp, { type OutputInfo } from 'sharp';
import { invalid, type Refusal } from '../../http/refusal';

const MAX_MEGAPIXELS = 65;
const JPEG_PNG_OR_WEBP = /^(?:\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC = /^.{4}ftyp(?:hei[cxms]|hev[cxms]|m[is]f1)/s;

// Each photo is worked on once, so libvips would cache only to fill memory.
sharp.cache(false);

export const jpegFrames = {
  preview: { width: 1200, height: 630 },
  square: { width: 1024, height: 1024 },
} as const;
export type JpegFrame = keyof typeof jpegFrames;

export const photoSizes = Object.keys(photoSides) as PhotoSize[];

function refusePhoto(message: string): Refusal {
  return invalid(message, 'photos');
}

function refuseDamaged(): never {
  throw refusePhoto('That photo is damaged or incomplete. Choose it again');
}

/** Looks at the first bytes, so that no other kind of file reaches a decoder. */
function checkKind(bytes: Buffer): void {
  const opening = bytes.toString('latin1', 0, 12);
  if (HEIC.test(opening)) {
    throw refusePhoto(
      'That photo is in HEIC format. Save it as JPEG, or send a screenshot of it',
    );
  }
  if (!JPEG_PNG_OR_WEBP.test(opening)) {
    throw refusePhoto('That file is not a photo. Choose a JPEG, PNG or WebP');
  }
}

async function uprightPixels(
  bytes: Buffer,
): Promise<{ data: Buffer; info: OutputInfo }> {
  checkKind(bytes);
  // Some phone cameras write JPEGs that decode well but raise warnings.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseDamaged);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw refusePhoto(
      `That photo is over ${MAX_MEGAPIXELS} megapixels. Choose a smaller one`,
    );
  }
  return image
    .autoOrient()
    .resize(photoSides.full, photoSides.full, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseDamaged);
}

/** Each size is made from bare pixels, so no location or other tag survives. */
export async function sizesOf(bytes: Buffer): Promise<[PhotoSize, Buffer][]> {
  const { data, info } = await uprightPixels(bytes);
  const { width, height, channels } = info;
  return Promise.all(
    photoSizes.map(async size => [
      size,
      await sharp(data, { raw: { width, height, channels } })
        .resize(photoSides[size], photoSides[size], {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .webp({ quality: 78, effort: 2 })
        .toBuffer(),
    ]),
  );
}

/** The whole photo on white, as cropping could cut the product off. */
export function framedJpeg(photo: Buffer, frame: JpegFrame): Promise<Buffer> {
  return sharp(photo)
    .flatten({ background: 'white' })
    .resize({ ...jpegFrames[frame], fit: 'contain', background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();
}
