/**
 * - `refused`: the service said no, and will say no again.
 * - `unavailable`: it certainly did not act; the same call may work later.
 * - `unclear`: it may have acted. Look the outcome up before any retry.
 */
export type GatewayFault = 'refused' | 'unavailable' | 'unclear';

/** Its message is logged, so it holds no key, token or account number. */
export class GatewayError extends Error {
  constructor(
    readonly fault: GatewayFault,
    message: string,
    readonly code?: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function codeOf(error: unknown): string | undefined {
  return error instanceof GatewayError ? error.code : undefined;
}

export function wasRefused(error: unknown): boolean {
  return error instanceof GatewayError && error.fault === 'refused';
}

/** For `catch`: turns the refusal with this code into null. */
export function nullIfRefused(code: string): (error: unknown) => null {
  return error => {
    if (codeOf(error) === code) {
      return null;
    }
    throw error;
  };
}
