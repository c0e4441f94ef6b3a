import type { ComponentChildren, VNode } from 'preact';
import { Icon } from './Icon';

interface TopBarProps {
  /** Without it, the bar shows Rumfa's own name. */
  back?: { href: string; label: string; title: string; subtitle?: string };
  /** Round buttons for the right-hand end. */
  children?: ComponentChildren;
}

export function TopBar({ back, children }: TopBarProps): VNode {
  return (
    <header class="top-bar dark">
      <div class="wrap">
        {back ? (
          <>
            <a class="round" href={back.href} aria-label={back.label}>
              <Icon name="back" />
            </a>
            <p class="top-title typed">
              <b>{back.title}</b>
              {back.subtitle && <small>{back.subtitle}</small>}
            </p>
          </>
        ) : (
          <a class="wordmark" href="/">
            <Icon name="stall" />
            Rumfa
          </a>
        )}
        {children}
      </div>
    </header>
  );
}
