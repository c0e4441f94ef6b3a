/** A request turned down for a reason that is fit to show a person. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function invalid(message: string, field?: string): Refusal {
  return new Refusal(400, 'invalid', message, field);
}

export function signInFirst(): Refusal {
  return new Refusal(401, 'unauthorized', 'Sign in to continue');
}

/** Also the answer for a record that belongs to someone else. */
export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', `We could not find that ${thing}`);
}

export function conflict(
  code: string,
  message: string,
  field?: string,
): Refusal {
  return new Refusal(409, code, message, field);
}

/** An outside service did not answer; the same request may work later. */
export function unavailable(message: string, field?: string): Refusal {
  return new Refusal(503, 'unavailable', message, field);
}
