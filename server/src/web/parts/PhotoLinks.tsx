import { sizedPhoto } from '@rumfa/contract';
import type { VNode } from 'preact';

/** Small photos, each opening at full size. */
export function PhotoLinks({
  of,
  urls,
}: {
  of: string;
  urls: string[];
}): VNode {
  return (
    <div class="evidence">
      {urls.map((url, index) => (
        <a class="thumb" href={url} target="_blank">
          <img
            src={sizedPhoto(url, 'thumb')}
            alt={`${of}: photo ${index + 1}`}
          />
        </a>
      ))}
    </div>
  );
}
