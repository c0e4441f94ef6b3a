import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

/** 128 random bits in 22 characters, short enough for a link in an SMS. */
export function newToken(): string {
  return randomBytes(16).toString('base64url');
}

/** A keyed hash. The purpose keeps one kind from being used as another. */
export function keyedHash(
  secret: string,
  purpose: string,
  value: string,
): string {
  return createHmac('sha256', secret)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}

/** Compares without revealing, through timing, where two secrets differ. */
export function sameSecret(given: string, expected: string): boolean {
  const [left, right] = [Buffer.from(given), Buffer.from(expected)];
  return left.length === right.length && timingSafeEqual(left, right);
}
