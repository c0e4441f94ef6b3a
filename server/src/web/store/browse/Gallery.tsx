import { lineIcons, sizedPhoto, type ShopItem } from '@rumfa/contract';
import type { VNode } from 'preact';
import { Icon } from '../../parts/Icon';

export function Gallery({ item }: { item: ShopItem }): VNode {
  const { photos, name } = item;
  if (photos.length === 0) {
    return (
      <div class="picture no-photo">
        <Icon name={lineIcons[item.type]} />
      </div>
    );
  }
  return (
    <div class="gallery">
      <div class="slides" role="group" aria-label="Photos" tabIndex={0}>
        {photos.map((photo, index) => (
          <div class="picture" id={`photo-${index + 1}`}>
            {/* The small copy shows at once, until the sharp one covers it. */}
            {index === 0 && (
              <img
                src={sizedPhoto(photo, 'card')}
                alt=""
                fetchpriority="high"
              />
            )}
            <img
              src={photo}
              alt={`${name}, photo ${index + 1} of ${photos.length}`}
              loading="lazy"
              fetchpriority="low"
            />
          </div>
        ))}
      </div>
      {photos.length > 1 && (
        <div class="slide-links">
          {photos.map((photo, index) => (
            <a
              class="thumb"
              href={`#photo-${index + 1}`}
              data-photo={`photo-${index + 1}`}
            >
              <img
                src={sizedPhoto(photo, 'thumb')}
                alt={`Show photo ${index + 1}`}
                loading="lazy"
              />
            </a>
          ))}
        </div>
      )}
    </div>
  );
}
