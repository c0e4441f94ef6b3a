import type { VNode } from 'preact';
import type { Context } from '../../context';
import { previewPhotoUrl } from '../../features/photos';
import { PLAIN_PREVIEW_PATH, PREVIEW_SIZE } from '../brandImages';

export interface Preview {
  title: string;
  description: string;
  url: string;
  image: string;
}

/** The first of these photos at preview size, or else Rumfa's own picture. */
export function previewImage(
  ctx: Context,
  photoUrls: (string | null | undefined)[],
): string {
  const photoId = photoUrls.find(Boolean)?.split('/').at(-2);
  return photoId
    ? previewPhotoUrl(ctx, photoId)
    : ctx.settings.publicUrl + PLAIN_PREVIEW_PATH;
}

/** What WhatsApp, Facebook and search engines show for a link to the page. */
export function LinkPreview({
  title,
  description,
  url,
  image,
}: Preview): VNode {
  const tags = {
    type: 'website',
    site_name: 'Rumfa',
    title,
    description,
    url,
    image,
    'image:type': 'image/jpeg',
    'image:width': String(PREVIEW_SIZE.width),
    'image:height': String(PREVIEW_SIZE.height),
  };
  return (
    <>
      <link rel="canonical" href={url} />
      <meta name="description" content={description} />
      <meta name="twitter:card" content="summary_large_image" />
      {Object.entries(tags).map(([name, content]) => (
        <meta property={`og:${name}`} content={content} />
      ))}
    </>
  );
}
