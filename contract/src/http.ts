import { z } from 'zod';
import { paragraphSchema } from './text';

export const idSchema = z.guid('That id is not valid').toLowerCase();
export const timeSchema = z.iso.datetime();

export const DEFAULT_PAGE_SIZE = 24;
export const MAX_PAGE_SIZE = 100;

const LIMIT_HINT = `Ask for 1 to ${MAX_PAGE_SIZE} at a time`;

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/, 'That page does not exist')
    .optional(),
  limit: z.coerce
    .number(LIMIT_HINT)
    .int(LIMIT_HINT)
    .min(1, LIMIT_HINT)
    .max(MAX_PAGE_SIZE, LIMIT_HINT)
    .default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const searchQuerySchema = pageQuerySchema.extend({
  q: paragraphSchema(100).optional(),
});
export type SearchQuery = z.output<typeof searchQuerySchema>;

export interface Page<Row> {
  data: Row[];
  nextCursor: string | null;
}

export function pageSchema<Row extends z.ZodType>(
  row: Row,
): z.ZodObject<{
  data: z.ZodArray<Row>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({ data: z.array(row), nextCursor: z.string().nullable() });
}

export const refusalSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional(),
  }),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
