import { purchaseWords } from '@rumfa/contract';
import type { VNode } from 'preact';
import { Icon } from '../../parts/Icon';

export function OrderLink({ url }: { url: string }): VNode {
  return (
    <div class="order-link">
      <h2 class="label">Your order link</h2>
      <a class="typed" href={url}>
        {url}
      </a>
      <p>{purchaseWords.keepLinkPrivate}</p>
      <button
        type="button"
        class="button small outline scripted"
        data-copy={url}
      >
        <Icon name="copy" />
        <span aria-live="polite">Copy link</span>
      </button>
    </div>
  );
}
