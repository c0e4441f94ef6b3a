/** Whether no two rows share an id, or a name that differs only by case. */
export function areDistinct(rows: { id: string; name: string }[]): boolean {
  const ids = new Set(rows.map(row => row.id));
  const names = new Set(rows.map(row => row.name.toLowerCase()));
  return ids.size === rows.length && names.size === rows.length;
}
