/** Text, a count, an amount of money, a moment or nothing. */
export type Cell = string | number | { kobo: number } | Date | null;

export interface Export {
  titles: string[];
  /** The rows, a few at a time, so that a long history never sits in memory. */
  batches: AsyncIterable<Cell[][]>;
}
