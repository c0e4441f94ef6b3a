import type { ImportQuery, ImportResult } from '@rumfa/contract';
import { useState } from 'react';
import { useDevice } from '../../../shared/context/ServicesContext';
import type { PickedDocument } from '../../../shared/device';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { problemOf, type ApiError } from '../../../shared/services/apiError';
import { sendSpreadsheet } from '../../../shared/services/spreadsheetService';
import { toast } from '../../elements';

export type Report = ImportResult & ImportQuery;

interface Attempt {
  file: PickedDocument;
  /** The server's last answer about this file. */
  report?: Report;
  /** How much has been sent, from 0 to 1, while a request is out. */
  sent?: number;
  problem?: ApiError;
}

export interface Import {
  attempt?: Attempt;
  busy: boolean;
  pickFile(): Promise<void>;
  send(query: ImportQuery): Promise<void>;
  forget(): void;
}

export const FIRST_LOOK: ImportQuery = { preview: true, overwriteStock: false };

export function useImport(): Import {
  const dispatch = useAppDispatch();
  const { documents } = useDevice();
  const [attempt, setAttempt] = useState<Attempt>();

  async function run(
    { file, report }: Attempt,
    query: ImportQuery,
  ): Promise<void> {
    setAttempt({ file, report, sent: 0 });
    // Progress is throttled, so its last word can come after the answer.
    const showProgress = (sent: number): void =>
      setAttempt(now => (now?.sent === undefined ? now : { ...now, sent }));
    try {
      const result = await dispatch(sendSpreadsheet(file, query, showProgress));
      setAttempt({ file, report: { ...result, ...query } });
    } catch (error) {
      setAttempt({ file, report, problem: problemOf(error) });
    }
  }

  return {
    attempt,
    busy: attempt?.sent !== undefined,
    async pickFile() {
      const file = await documents.pickSpreadsheet().catch(toast.failed);
      if (file) {
        await run({ file }, FIRST_LOOK);
      }
    },
    send: async query => attempt && run(attempt, query),
    forget: () => setAttempt(undefined),
  };
}
