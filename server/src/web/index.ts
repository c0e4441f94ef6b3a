import type { Feature } from '../feature';

export type Assets = Map<string, Buffer>;

export function webFeatures(_assets: Assets): Feature[] {
  return [];
}
