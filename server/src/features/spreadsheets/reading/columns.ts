import { foldText } from '@rumfa/contract';
import { invalid } from '../../../http/refusal';

export const HEADER_SEARCH_ROWS = 50;
const MAX_COLUMNS = 200;
const MAX_TITLE_LENGTH = 60;

/** Each field's column names, surest first. A later group is only a fallback. */
const TITLES = {
  name: [
    'name|item name|product name|service name|name of item|name of product',
    'product|products|service|services|product service',
    'item|items|title|goods',
    'description|item description|product description|particulars',
  ],
  priceKobo: [
    'selling price|sale price|sales price|retail price|price|prices|unit price|price per unit|item price|product price|price each',
    'rate',
    'amount',
  ],
  stock: [
    'stock|in stock|qty|quantity|qnty|stock qty|stock quantity|stock count|stock level|qty in stock|quantity in stock|qty available|quantity available|inventory|on hand',
    'count|pieces|pcs',
  ],
  option: [
    'option|options|variant|variation',
    'size|colour|color|portion|flavour',
  ],
  optionLabel: ['option label'],
  type: ['type|item type'],
  description: [
    'description|item description|product description|desc',
    'details',
  ],
  daysToMake: ['days to make'],
  protectDefault: ['protected|protect|protect default|protect by default'],
  active: ['active|visible'],
  id: ['rumfa id'],
};

export type Field = keyof typeof TITLES;

/** Where each field is. Only `option` can span columns, like Size and Colour. */
export type Columns = Partial<Record<Field, number[]>>;

export function titleOf(cell: string): string {
  return cell.trim().slice(0, MAX_TITLE_LENGTH);
}

function plainTitle(cell: string): string {
  const words = titleOf(cell).replace(/([a-z])([A-Z][a-z])/g, '$1 $2');
  return foldText(words).replace(
    /(?: in)? (?:n|ngn|naira|pcs|pieces|units)$/,
    '',
  );
}

function matchColumns(cells: string[]): Columns {
  const titles = cells.slice(0, MAX_COLUMNS).map(plainTitle);
  const unclaimed = new Set(titles.keys());
  const columns: Columns = {};
  for (const [field, groups] of Object.entries(TITLES)) {
    const found = groups
      .map(group => group.split('|'))
      .map(group =>
        [...unclaimed].filter(at => group.includes(titles[at] ?? '')),
      )
      .find(matches => matches.length > 0);
    if (found) {
      columns[field as Field] = found;
      found.forEach(at => unclaimed.delete(at));
    }
  }
  return columns;
}

/** The index of the header row, below any title, or -1. */
export function findHeader(rows: string[][]): number {
  return rows.slice(0, HEADER_SEARCH_ROWS).findIndex(cells => {
    const { name, priceKobo } = matchColumns(cells);
    return name && priceKobo;
  });
}

export function readColumns(header: string[], rowNumber: number): Columns {
  const columns = matchColumns(header);
  for (const [field, places] of Object.entries(columns)) {
    if (places.length > 1 && field !== 'option') {
      const titles = places.map(at => `“${header[at]?.trim()}”`).join(' and ');
      throw invalid(
        `Row ${rowNumber} has the columns ${titles}, and we cannot tell which to use. Rename or remove one`,
      );
    }
  }
  return columns;
}
