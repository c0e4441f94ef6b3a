import { StartError } from './settingKinds';

type Complaint = (error: NodeJS.ErrnoException) => never;

export function cannotUse(what: string, advice: string): Complaint {
  return ({ message, code }) => {
    throw new StartError(`Cannot use ${what} (${message || code}). ${advice}`);
  };
}

/** Names the database without its password. */
export function cannotUseDatabase(databaseUrl: string): Complaint {
  const url = URL.canParse(databaseUrl) ? new URL(databaseUrl) : null;
  return cannotUse(
    url ? `PostgreSQL at ${url.host}${url.pathname}` : 'PostgreSQL',
    'Start it, or set DATABASE_URL to a database that you can reach.',
  );
}
