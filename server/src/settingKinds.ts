import { z } from 'zod';

export function isLoopback(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
}

export const requiredSetting = z.string('is not set');

export function textSetting(pattern: RegExp, hint: string): z.ZodString {
  return requiredSetting.regex(pattern, hint);
}

export function urlSetting(
  protocol: RegExp,
  example: string,
): z.ZodType<string> {
  const error = `must be an address like ${example}`;
  return requiredSetting.pipe(z.url({ protocol, error, abort: true }));
}

/** Without a trailing slash. */
export const httpUrlSetting = urlSetting(
  /^https?$/,
  'https://example.com',
).transform(url => new URL(url).href.replace(/\/+$/, ''));

export const httpsUrlSetting = httpUrlSetting.refine(
  url => url.startsWith('https:') || isLoopback(url),
  'must use https unless it is on this machine',
);

export function secretSetting(length: number): z.ZodString {
  return requiredSetting.refine(
    secret => secret.length >= length && new Set(secret).size >= 10,
    `is too weak: use ${length} or more random characters`,
  );
}

export function countSetting(max: number): z.ZodType<number> {
  const hint = `must be a whole number from 0 to ${max}`;
  return textSetting(/^\d+$/, hint)
    .transform(Number)
    .pipe(z.number().max(max, hint));
}

export const portSetting = countSetting(65_535).default(3000);

/** Reads a percentage, such as `4`, `2.5` or `2.5%`, as basis points. */
export const feeSetting = textSetting(
  /^\d{1,2}(\.\d{1,2}0*)? ?%?$/,
  'must be a percentage below 100 with at most two decimals, like 2.5',
)
  .transform(percent => Math.round(Number.parseFloat(percent) * 100))
  .default(400);

/** Its message is all that the person starting the server needs to see. */
export class StartError extends Error {}

export type Variables = Record<string, string>;

/**
 * Runs every reader over the environment, in which an empty variable counts as
 * unset, and names all the problems that they find at once.
 */
export function readEnvironment<Read extends object>(
  env: NodeJS.ProcessEnv,
  readers: { [Name in keyof Read]: (given: Variables) => Read[Name] },
): Read {
  const given: Variables = Object.fromEntries(
    Object.entries(env)
      .map(([name, value = '']) => [name, value.trim()])
      .filter(([, value]) => value),
  );
  const read = {} as Read;
  const problems: string[] = [];
  for (const name in readers) {
    try {
      read[name] = readers[name](given);
    } catch (error) {
      if (!(error instanceof z.ZodError)) {
        throw error;
      }
      problems.push(
        ...error.issues.map(one => `  ${String(one.path[0])} ${one.message}`),
      );
    }
  }
  if (problems.length > 0) {
    const lines = ['Rumfa cannot start with these settings:', ...problems];
    throw new StartError([...new Set(lines)].join('\n'));
  }
  return read;
}

/** Null when none of the group is set; otherwise all of it must be right. */
export function optionalGroup<Shape extends z.ZodRawShape>(
  shape: Shape,
): (given: Variables) => z.output<z.ZodObject<Shape>> | null {
  return given =>
    Object.keys(shape).some(name => name in given)
      ? z.object(shape).parse(given)
      : null;
}
