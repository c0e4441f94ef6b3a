import type { VNode } from 'preact';
import type { DeskAction } from '../../../features/desk';
import { paths } from '../paths';
import { actionWords } from '../wording';

/** Each leads to a confirmation. They look alike, so that none is the default. */
export function ActionLinks({
  actions,
  id,
}: {
  actions: DeskAction[];
  id: string;
}): VNode {
  return (
    <div class="buttons">
      {actions.map(action => (
        <a class="button small outline" href={paths.decide(action, id)}>
          {actionWords[action].offer}
        </a>
      ))}
    </div>
  );
}
