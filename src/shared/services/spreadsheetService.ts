import { createAction } from '@reduxjs/toolkit';
import {
  IMPORT_TOO_LARGE,
  MAX_IMPORT_BYTES,
  importResultSchema,
  lagosDay,
  spreadsheetMediaTypes,
  type ExportSubject,
  type ImportQuery,
  type ImportResult,
  type SpreadsheetFormat,
} from '@rumfa/contract';
import { SLOW_REQUEST_TIMEOUT_MS } from '../../config';
import type { PickedDocument } from '../device';
import type { AppThunk } from '../redux/types';
import type { ApiError } from './apiError';

/** Also after a failure, since it may be only the reply that was lost. */
export const importEnded = createAction('spreadsheets/importEnded');

const TOO_LARGE: ApiError = {
  status: 413,
  code: 'too_large',
  message: IMPORT_TOO_LARGE,
};

/** `onProgress` hears how much of the file has been sent, from 0 to 1. */
export function sendSpreadsheet(
  file: PickedDocument,
  params: ImportQuery,
  onProgress: (sent: number) => void,
): AppThunk<Promise<ImportResult>> {
  return async (dispatch, _getState, { device, http }) => {
    if (file.size > MAX_IMPORT_BYTES) {
      throw TOO_LARGE;
    }
    const bytes = await device.files.readBytes(file.uri);
    const { data } = await http
      .post('/api/items/import', bytes, {
        params,
        headers: { 'Content-Type': 'application/octet-stream' },
        timeout: SLOW_REQUEST_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      })
      .finally(() => params.preview || dispatch(importEnded()));
    return importResultSchema.parse(data);
  };
}

export function shareExport(
  subject: ExportSubject,
  format: SpreadsheetFormat,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { device, http }) => {
    const { data } = await http.get<ArrayBuffer>(`/api/exports/${subject}`, {
      params: { format },
      responseType: 'arraybuffer',
      timeout: SLOW_REQUEST_TIMEOUT_MS,
    });
    await device.share.file({
      name: `rumfa-${subject}-${lagosDay(new Date())}.${format}`,
      type: spreadsheetMediaTypes[format],
      bytes: data,
    });
  };
}
