import { sizedPhoto, type IconName } from '@rumfa/contract';
import type { VNode } from 'preact';
import { Icon } from './Icon';

export function Thumb({
  url,
  icon = 'bag',
}: {
  url: string | null;
  icon?: IconName;
}): VNode {
  return (
    <span class="thumb">
      {url ? (
        <img src={sizedPhoto(url, 'thumb')} alt="" loading="lazy" />
      ) : (
        <Icon name={icon} />
      )}
    </span>
  );
}
