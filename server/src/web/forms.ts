import { ZodError } from 'zod';
import { Refusal } from '../http/refusal';

export type ByField = Partial<Record<string, string>>;

/** What a person typed and what was wrong with it, to draw the form again. */
export interface Form {
  typed: ByField;
  errors: ByField;
  status: number;
}

export const blankForm: Form = { typed: {}, errors: {}, status: 200 };

/** The filled-in fields of a form body or a query string. */
export function typedIn(fields: unknown): ByField {
  return Object.fromEntries(
    Object.entries(fields ?? {}).filter(
      (field): field is [string, string] =>
        typeof field[1] === 'string' && field[1].trim() !== '',
    ),
  );
}

/** The form after a schema or an operation refused it. Other errors go on up. */
export function refusedForm(typed: ByField, error: unknown): Form {
  if (error instanceof Refusal) {
    const [field = 'form'] = error.field?.split('.') ?? [];
    return { typed, errors: { [field]: error.message }, status: error.status };
  }
  if (error instanceof ZodError) {
    const errors: ByField = {};
    for (const { path, message } of error.issues) {
      errors[String(path[0] ?? 'form')] ??= message;
    }
    return { typed, errors, status: 400 };
  }
  throw error;
}
