import type { VNode } from 'preact';
import type { Refusal } from '../../http/refusal';
import { MessagePage } from './MessagePage';

interface ErrorPageProps {
  refusal: Refusal;
  /** False after a form, which only going back can send again. */
  canReload: boolean;
}

export function ErrorPage({
  refusal: { status, message },
  canReload,
}: ErrorPageProps): VNode {
  const findOrder = (
    <a class="button outline" href="/find">
      Find my order
    </a>
  );
  if (status === 404) {
    return (
      <MessagePage
        icon="search"
        title={message}
        detail="Check that the whole link was copied, or ask whoever sent it for a new one."
      >
        {findOrder}
      </MessagePage>
    );
  }
  const willPass = canReload && (status === 429 || status >= 500);
  return (
    <MessagePage
      icon={status === 429 ? 'clock' : 'alert'}
      tone="waiting"
      title={message}
      detail={
        willPass
          ? 'This does not affect an order or payment that you have made.'
          : 'Go back to the page you were on, and try again from there.'
      }
    >
      {willPass && (
        <a class="button" href="">
          Try again
        </a>
      )}
      {findOrder}
    </MessagePage>
  );
}
