import { HOUR_MS } from '@rumfa/contract';
import type { Context } from '../../context';
import { keyedHash, sameSecret } from '../../secrets';

type Located = Pick<Context, 'settings'>;
type Timed = Pick<Context, 'settings' | 'clock'>;

const EVIDENCE_PERIOD_MS = 6 * HOUR_MS;
const PHOTO_PATH =
  /\/(?:photos|evidence)\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/\w+\.\w+(?:$|\?)/;

export function photoUrl({ settings }: Located, id: string): string {
  return `${settings.publicUrl}/photos/${id}/full.webp`;
}

/** A wide JPEG, for the preview of a shared link. */
export function previewPhotoUrl({ settings }: Located, id: string): string {
  return `${settings.publicUrl}/photos/${id}/preview.jpg`;
}

/** A square JPEG, for Meta's catalogue. */
export function feedPhotoUrl({ settings }: Located, id: string): string {
  return `${settings.publicUrl}/photos/${id}/square.jpg`;
}

function signatureOf({ settings }: Located, id: string, until: number): string {
  return keyedHash(settings.secret, 'evidence', `${id}:${until}`);
}

/** Stays the same for a period, so it can be cached, and works for one more. */
export function evidenceUrl(ctx: Timed, id: string): string {
  const period = Math.floor(ctx.clock.now().getTime() / EVIDENCE_PERIOD_MS);
  const until = (period + 2) * EVIDENCE_PERIOD_MS;
  const pass = `${until}.${signatureOf(ctx, id, until)}`;
  return `${ctx.settings.publicUrl}/evidence/${id}/full.webp?pass=${pass}`;
}

export function opensEvidence(ctx: Timed, id: string, pass: string): boolean {
  const [until, signature = ''] = pass.split('.');
  return (
    Number(until) > ctx.clock.now().getTime() &&
    sameSecret(signature, signatureOf(ctx, id, Number(until)))
  );
}

export function photoIdIn(url: string): string | undefined {
  return PHOTO_PATH.exec(url)?.[1];
}
