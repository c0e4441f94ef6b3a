import {
  itemFields,
  itemOptionSchema,
  parseNaira,
  priceSchema,
  stockSchema,
  type Item,
} from '@rumfa/contract';
import { z } from 'zod';

const MAX_SHORT_CELL = 40;
const EXPONENT_FORM = /^\d(?:\.\d+)?e[+-]?\d+$/i;
// At most two zeros may follow a point, as 1.000 is a thousand to some people.
const COUNT =
  /^(-?\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.00?)? ?(?:pcs?|pieces?|units?|days?)?$/i;
const EXCEL_DATE = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

const figure = z
  .string()
  .max(MAX_SHORT_CELL, { error: 'That is too long for a number', abort: true })
  .normalize('NFKC')
  .overwrite(cell => (EXPONENT_FORM.test(cell) ? String(Number(cell)) : cell));

const count = figure.transform(cell =>
  Number(COUNT.exec(cell)?.[1]?.replace(/[, ]/g, '')),
);

const price = figure
  .transform(parseNaira)
  .pipe(z.int('Write one amount in naira, like 1,800 or 1800.50'))
  .pipe(priceSchema);

const text = z
  .string()
  .refine(
    cell => !EXCEL_DATE.test(cell),
    'Excel made this a date. Format the cell as Text and type it again',
  );

/** A cell that should hold one word, without the full stop that phones add. */
function wordIn(cell: string): string {
  return cell
    .trim()
    .slice(0, MAX_SHORT_CELL)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\.$/, '');
}

export function typeIn(cell: string): Item['type'] | undefined {
  const word = wordIn(cell).replace(/s$/, '');
  return itemFields.type.options.find(type => type === word);
}

const yesOrNo = z
  .string()
  .overwrite(wordIn)
  .pipe(z.stringbool('Write Yes or No'));

/** What the filled cells of one row mean. */
export const cellsSchema = z
  .object({
    id: z.string().toLowerCase(),
    name: text.pipe(itemFields.name),
    priceKobo: price,
    stock: count.pipe(stockSchema),
    option: text.pipe(itemOptionSchema.shape.name),
    optionLabel: text.pipe(itemFields.optionLabel.unwrap()),
    type: z
      .string()
      .transform((cell): unknown => typeIn(cell))
      .pipe(itemFields.type),
    description: text.pipe(itemFields.description),
    daysToMake: count.pipe(itemFields.daysToMake.unwrap()),
    protectDefault: yesOrNo,
    active: yesOrNo,
  })
  .partial();
export type RowValues = z.output<typeof cellsSchema>;
