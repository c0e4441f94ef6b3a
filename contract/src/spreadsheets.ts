import { z } from 'zod';
import { shopItemSchema } from './items';

export const MAX_IMPORT_ROWS = 10_000;
export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const IMPORT_TOO_LARGE =
  'That file is over 5 MB. Split it and import each part';

const switchSchema = z.stringbool('Use true or false').default(false);

export const importQuerySchema = z.object({
  preview: switchSchema,
  overwriteStock: switchSchema,
});
export type ImportQuery = z.output<typeof importQuerySchema>;

/** `row` is the number that the seller sees beside it in their spreadsheet. */
const importProblemSchema = z.object({ row: z.int(), message: z.string() });
export type ImportProblem = z.infer<typeof importProblemSchema>;

const importedItemSchema = shopItemSchema
  .pick({ name: true, type: true, priceKobo: true, stock: true })
  .extend({
    row: z.int(),
    optionNames: z.array(z.string()),
    outcome: z.enum(['created', 'updated', 'unchanged']),
  });
export type ImportedItem = z.infer<typeof importedItemSchema>;

/** What an import did or, for a preview, would do. The counts are of items. */
export const importResultSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** Left out because one of their rows has a problem. */
  skipped: z.int(),
  /** Whose count differs in the file, and would change with `overwriteStock`. */
  stockKept: z.int(),
  problems: z.array(importProblemSchema),
  /** A few items as they are saved, the new and changed ones first. */
  sample: z.array(importedItemSchema),
  /** Sentences that name the columns and sheets that were not read. */
  notes: z.array(z.string()),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const exportSubjectSchema = z.enum(['items', 'orders', 'payouts']);
export type ExportSubject = z.infer<typeof exportSubjectSchema>;

export const exportQuerySchema = z.object({
  format: z.enum(['csv', 'xlsx'], 'Choose csv or xlsx').default('csv'),
});
export type SpreadsheetFormat = z.output<typeof exportQuerySchema>['format'];

export const spreadsheetMediaTypes: Record<SpreadsheetFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
