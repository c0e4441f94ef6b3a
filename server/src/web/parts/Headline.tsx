import type { IconName, Tone } from '@rumfa/contract';
import type { ComponentChildren, VNode } from 'preact';
import { Icon } from './Icon';

export interface HeadlineProps {
  icon: IconName;
  tone?: Tone;
  level?: 'h1' | 'h2';
  title: string;
  detail: string;
  children?: ComponentChildren;
}

/** A centred icon, title and sentence: an outcome, a question or an empty list. */
export function Headline({
  icon,
  tone = 'accent',
  level: Heading = 'h1',
  title,
  detail,
  children,
}: HeadlineProps): VNode {
  return (
    <div class="headline">
      <span class={`disc tone-${tone}`}>
        <Icon name={icon} />
      </span>
      <Heading class="typed">{title}</Heading>
      <p class="typed">{detail}</p>
      {children}
    </div>
  );
}
