import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Context } from '../../../context';
import { keyedHash } from '../../../secrets';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Each owner has its own key, so a value copied to another row is useless. */
function keyOf(ctx: Context, owner: string): Buffer {
  const key = keyedHash(ctx.settings.secret, 'channel key', owner);
  return Buffer.from(key, 'base64url');
}

export function seal(ctx: Context, owner: string, secret: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, keyOf(ctx, owner), iv);
  const body = Buffer.concat([cipher.update(secret), cipher.final()]);
  return Buffer.concat([iv, body, cipher.getAuthTag()]).toString('base64url');
}

/** Null for a value that was sealed under another server secret. */
export function unseal(
  ctx: Context,
  owner: string,
  sealed: string,
): string | null {
  const bytes = Buffer.from(sealed, 'base64url');
  const iv = bytes.subarray(0, IV_BYTES);
  const decipher = createDecipheriv(CIPHER, keyOf(ctx, owner), iv);
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const body = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
  try {
    return Buffer.concat([body, decipher.final()]).toString();
  } catch {
    return null;
  }
}
