import type { PayLink } from '@rumfa/contract';
import { useState } from 'react';
import { problemOf } from '../../../shared/services/apiError';
import { useCreatePayLinkMutation } from '../../../shared/services/payLinkService';
import { newId } from '../../../shared/utils/newId';
import type { Draft } from './draft';

/** Trying the same draft again gives the same link; a changed draft gives a new one. */
export function useMakeLink(): (draft: Draft) => Promise<PayLink> {
  const [create] = useCreatePayLinkMutation();
  const [ids] = useState(() => new Map<string, string>());
  return async draft => {
    const content = JSON.stringify(draft);
    const id = ids.get(content) ?? newId();
    ids.set(content, id);
    try {
      return await create({ ...draft, id }).unwrap();
    } catch (error) {
      // A refused total belongs by the total, not to any one line.
      const { field, ...problem } = problemOf(error);
      throw field === 'lines' ? problem : error;
    }
  };
}
