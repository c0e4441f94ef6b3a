/** A form choice that carries the amount shown beside it, to notice a change. */
export function pricedChoice(id: string, kobo: number): string {
  return `${id}:${kobo}`;
}

export function readPricedChoice(choice = ''): { id?: string; kobo?: number } {
  const [id, kobo] = choice.split(':');
  return { id: id || undefined, kobo: kobo ? Number(kobo) : undefined };
}
