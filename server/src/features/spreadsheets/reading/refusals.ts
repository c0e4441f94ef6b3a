import { MAX_IMPORT_ROWS, countOf } from '@rumfa/contract';
import { Refusal, invalid } from '../../../http/refusal';

export function tooLarge(message: string): Refusal {
  return new Refusal(413, 'too_large', message);
}

export function tooManyRows(): Refusal {
  const limit = countOf(MAX_IMPORT_ROWS, 'row');
  return tooLarge(`That file has over ${limit}. Split it and import each part`);
}

export function unreadable(): Refusal {
  return invalid(
    'That file is not an Excel workbook or UTF-8 text. Save it as “Excel Workbook (.xlsx)” or “CSV UTF-8” and try again',
  );
}

export function noHeader(): Refusal {
  return invalid(
    'We found no header row. Put column names above your items, with at least Name and Price',
  );
}
