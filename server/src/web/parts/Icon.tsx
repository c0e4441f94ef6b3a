import { iconPaths, type IconName } from '@rumfa/contract';
import type { VNode } from 'preact';

export function Icon({ name }: { name: IconName }): VNode {
  return (
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={iconPaths[name]} />
    </svg>
  );
}
