import type { Item } from '@rumfa/contract';
import type { ApiError } from '../services/apiError';
import type { Edit } from './edits';
import { withDependants, type Refusal } from './refusals';

export interface Queue {
  /** Unsent, oldest first. */
  edits: Edit[];
  refusals: Refusal[];
  /**
   * How sent edits left their items (null: deleted), until the cache knows it
   * too. This spares writing the whole cache after each edit.
   */
  answers: { itemId: string; item: Item | null }[];
}

export const EMPTY_QUEUE: Queue = { edits: [], refusals: [], answers: [] };

/** The server's address for each photo that was sent from this phone. */
export type Uploads = Record<string, string>;

function refusedEdits({ refusals }: Queue): Edit[] {
  return refusals.flatMap(({ edits }) => edits);
}

export function photosIn(queue: Queue): string[] {
  return [...queue.edits, ...refusedEdits(queue)].flatMap(
    ({ changes }) => changes.photos ?? [],
  );
}

export function withEdit(queue: Queue, edit: Edit): Queue {
  const undoesNothing = refusedEdits(queue).some(
    ({ id }) => id === edit.undoes,
  );
  return undoesNothing ? queue : { ...queue, edits: [...queue.edits, edit] };
}

export function withUploads(queue: Queue, uploads: Uploads): Queue {
  function uploaded(edit: Edit): Edit {
    const photos = edit.changes.photos?.map(uri => uploads[uri] ?? uri);
    return photos ? { ...edit, changes: { ...edit.changes, photos } } : edit;
  }
  return {
    ...queue,
    edits: queue.edits.map(uploaded),
    refusals: queue.refusals.map(refusal => ({
      ...refusal,
      edits: refusal.edits.map(uploaded),
    })),
  };
}

export function withAnswer(
  queue: Queue,
  { id, itemId }: Edit,
  item: Item | null,
): Queue {
  return {
    ...queue,
    edits: queue.edits.filter(edit => edit.id !== id),
    answers: [...queue.answers, { itemId, item }],
  };
}

export function withRefusal(
  queue: Queue,
  refused: Edit,
  { message, field }: ApiError,
): Queue {
  const { id, itemId, itemName } = refused;
  const later = queue.edits.filter(
    edit => edit.itemId === itemId && edit.id !== id,
  );
  const fallen = withDependants(refused, later);
  const edits = queue.edits.filter(
    edit => edit.id !== id && !fallen.includes(edit),
  );
  if (later.some(({ kind }) => kind === 'delete')) {
    return { ...queue, edits };
  }
  const earlier = refusedEdits(queue).filter(edit => edit.itemId === itemId);
  const refusals = [
    ...queue.refusals.filter(refusal => refusal.itemId !== itemId),
    { itemId, itemName, message, field, edits: [...earlier, ...fallen] },
  ];
  return { ...queue, edits, refusals };
}

/** A refusal that has grown since the seller saw it stays. */
export function withoutRefusal(queue: Queue, seen?: Refusal): Queue {
  const wasSeen = ({ id }: Edit): boolean =>
    Boolean(seen?.edits.some(edit => edit.id === id));
  const refusals = queue.refusals.filter(({ edits }) => !edits.every(wasSeen));
  return { ...queue, refusals };
}
