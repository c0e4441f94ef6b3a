import { foldText } from '@rumfa/contract';

export function suggestHandle(storeName: string): string {
  return foldText(storeName)
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, 30)
    .replace(/^-|-$/g, '');
}
