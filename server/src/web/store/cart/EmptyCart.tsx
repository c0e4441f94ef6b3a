import { shopWords } from '@rumfa/contract';
import type { VNode } from 'preact';
import { Headline } from '../../parts/Headline';
import { shopPath, type Visit } from '../visit';

export function EmptyCart({ visit }: { visit: Visit }): VNode {
  return (
    <Headline level="h2" {...shopWords.emptyCart}>
      <a class="button" href={shopPath(visit)}>
        Browse the store
      </a>
    </Headline>
  );
}
