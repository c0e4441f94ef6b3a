import { StartError } from './settingKinds';

type Complaint = (error: NodeJS.ErrnoException) => never;

export function cannotUse(what: string, advice: string): Complaint {
  return ({ message, code }) => {
    throw new StartError(`Cannot use ${what} (${message || code}). ${advice}`);
  };
}

export const cannotMigrate: Complaint = error => {
  const unknown = /executed migration (\w+) is missing/.exec(error.message);
  if (unknown) {
    throw new StartError(
      `A newer release has migrated this database (${unknown[1]}). Start that release, or restore a backup from before it.`,
    );
  }
  return cannotUse(
    'that database',
    'Rumfa needs a UTF-8 one, on PostgreSQL 15 or later, that its user owns and no other program uses.',
  )(error);
};

/** Names the database without its password. */
export function cannotUseDatabase(databaseUrl: string): Complaint {
  const url = URL.canParse(databaseUrl) ? new URL(databaseUrl) : null;
  return cannotUse(
    url ? `PostgreSQL at ${url.host}${url.pathname}` : 'PostgreSQL',
    'Start it, or set DATABASE_URL to a database that you can reach.',
  );
}
