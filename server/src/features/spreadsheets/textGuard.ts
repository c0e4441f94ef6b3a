// What a spreadsheet would run as a formula, or turn into a number or a date.
const NOT_LEFT_AS_TEXT = /^'*(?:[=+\-@\t\r＝＋－＠]|\d[\d.,:/e%+-]*$)/i;

/** Marks typed text with an apostrophe where a CSV cell would not stay text. */
export function guardText(text: string): string {
  return NOT_LEFT_AS_TEXT.test(text) ? `'${text}` : text;
}

export function unguardText(cell: string): string {
  return cell.startsWith("'") && NOT_LEFT_AS_TEXT.test(cell)
    ? cell.slice(1)
    : cell;
}
