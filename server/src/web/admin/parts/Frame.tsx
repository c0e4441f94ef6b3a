import type { IconName } from '@rumfa/contract';
import type { ComponentChildren, VNode } from 'preact';
import { useContext } from 'preact/hooks';
import { Document } from '../../parts/Document';
import { Icon } from '../../parts/Icon';
import { paths } from '../paths';
import { Visit } from '../visit';
import { PostForm } from './PostForm';

const tabs = {
  Queue: ['bell', paths.queue()],
  Orders: ['receipt', paths.orders()],
  Stores: ['stall', paths.stores()],
  Decisions: ['sheet', paths.log()],
  Audit: ['shield', paths.audit()],
} satisfies Record<string, [IconName, string]>;

interface FrameProps {
  title: string;
  tab?: keyof typeof tabs;
  narrow?: boolean;
  /** Goes on the dark ground, under the bar. */
  hero?: ComponentChildren;
  children: ComponentChildren;
}

export function Wordmark(): VNode {
  return (
    <a class="wordmark" href={paths.queue()}>
      <Icon name="stall" />
      Rumfa <span class="label">Desk</span>
    </a>
  );
}

function Bar({ tab }: Pick<FrameProps, 'tab'>): VNode {
  const { reviewer } = useContext(Visit);
  return (
    <header class="top-bar dark">
      <div class="wrap">
        <Wordmark />
        {reviewer && (
          <>
            <nav class="tabs" aria-label="Desk">
              {Object.entries(tabs).map(([name, [icon, href]]) => (
                <a href={href} aria-current={name === tab ? 'page' : undefined}>
                  <Icon name={icon} />
                  {name}
                </a>
              ))}
            </nav>
            <PostForm class="reviewer" action={paths.signOut}>
              <small class="typed">{reviewer}</small>
              <button class="round" aria-label="Sign out" title="Sign out">
                <Icon name="signOut" />
              </button>
            </PostForm>
          </>
        )}
      </div>
    </header>
  );
}

export function Frame({
  title,
  tab,
  narrow,
  hero,
  children,
}: FrameProps): VNode {
  return (
    <Document bundle="desk" title={`${title} · Rumfa desk`}>
      <Bar tab={tab} />
      <main>
        {hero && (
          <div class="hero dark">
            <div class="wrap stack">{hero}</div>
          </div>
        )}
        <div class={narrow ? 'wrap stack narrow' : 'wrap stack'}>
          {children}
        </div>
      </main>
    </Document>
  );
}
