import type { VNode } from 'preact';
import type { Decision } from '../../../features/desk';
import { paths } from '../paths';

/** Links to the order and the store that a task or a decision is about. */
export function Subjects({
  of: { orderRef, storeId, storeName },
}: {
  of: Pick<Decision, 'orderRef' | 'storeId' | 'storeName'>;
}): VNode {
  return (
    <p class="subjects typed">
      {orderRef && (
        <a class="jump" href={paths.order(orderRef)}>
          {orderRef}
        </a>
      )}
      {storeId && (
        <a class="jump" href={paths.store(storeId)}>
          {storeName}
        </a>
      )}
    </p>
  );
}
