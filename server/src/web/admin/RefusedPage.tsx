import type { IconName } from '@rumfa/contract';
import type { VNode } from 'preact';
import { AlreadySettled } from '../../features/desk';
import type { Refusal } from '../../http/refusal';
import { Headline } from '../parts/Headline';
import { DecisionList } from './parts/DecisionList';
import { Frame } from './parts/Frame';
import { paths } from './paths';

const advice: Record<number, [IconName, string]> = {
  401: ['lock', 'Your session ended, so nothing was done.'],
  404: ['search', 'Check the address, or search for it instead.'],
  409: ['info', 'Nothing more was done, and no more money moved.'],
};

interface RefusedPageProps {
  refusal: Refusal;
  url: string;
  /** What the reviewer had written on the refused form. */
  reason?: string;
}

export function RefusedPage({ refusal, url, reason }: RefusedPageProps): VNode {
  const { status, message } = refusal;
  const [icon, detail] = advice[status] ?? [
    'alert',
    'Go back and see how things stand before you try again.',
  ];
  return (
    <Frame title={message} narrow>
      <div class="card stack">
        <Headline icon={icon} tone="waiting" title={message} detail={detail} />
        {refusal instanceof AlreadySettled && refusal.decision && (
          <div class="side">
            <DecisionList decisions={[refusal.decision]} />
          </div>
        )}
        {reason && (
          <div class="side">
            <h2 class="label">What you wrote, which was not saved</h2>
            <p class="typed written">{reason}</p>
          </div>
        )}
        {status === 401 ? (
          <a class="button" href={paths.signIn({ next: url })}>
            Sign in
          </a>
        ) : (
          <a class="button" href={paths.queue()}>
            Back to the queue
          </a>
        )}
      </div>
    </Frame>
  );
}
