import type { IconName, Tone } from '@rumfa/contract';
import type { ComponentChildren, VNode } from 'preact';
import { Icon } from './Icon';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  children?: ComponentChildren;
}

export function Notice({ tone, icon, title, children }: NoticeProps): VNode {
  return (
    <div
      class={`notice typed tone-${tone}`}
      role={tone === 'bad' ? 'alert' : undefined}
    >
      <Icon name={icon} />
      <div>
        <strong>{title}</strong>
        {children}
      </div>
    </div>
  );
}
