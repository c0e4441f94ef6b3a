import { splitOwnLinks } from '@rumfa/contract';
import { useServices } from '../../../shared/context/ServicesContext';

/** A message as blocks of text, with Rumfa's own links between them. */
export function useOwnLinks(body: string): ReturnType<typeof splitOwnLinks> {
  return splitOwnLinks(body, useServices().serverUrl)
    .map(piece => ({ ...piece, text: piece.text.trim() }))
    .filter(({ text }) => text !== '');
}
