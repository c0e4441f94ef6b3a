import { userInfo } from 'node:os';
import pg from 'pg';

export function devDatabaseUrl(): string {
  const url = new URL(
    process.env.DATABASE_URL || 'postgres://localhost:5432/rumfa_dev',
  );
  url.username ||= userInfo().username;
  return url.href;
}

export function withDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function quotedName(databaseUrl: string): string {
  const { pathname } = new URL(databaseUrl);
  return pg.escapeIdentifier(decodeURIComponent(pathname.slice(1)));
}

async function runOnce<Row extends pg.QueryResultRow>(
  connectionString: string,
  statement: string,
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: 15_000,
  });
  await client.connect();
  const { rows } = await client
    .query<Row>(statement)
    .finally(() => client.end());
  return rows;
}

function hasCode(error: unknown, codes: string[]): boolean {
  return error instanceof pg.DatabaseError && codes.includes(error.code ?? '');
}

const NO_SUCH_DATABASE = ['3D000'];
const MADE_BY_ANOTHER_PROCESS = ['42P04', '23505'];

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await runOnce(databaseUrl, 'select 1').catch(error => {
      if (!hasCode(error, NO_SUCH_DATABASE)) {
        throw error;
      }
      return runOnce(
        withDatabaseName(databaseUrl, 'postgres'),
        `create database ${quotedName(databaseUrl)}`,
      );
    });
  } catch (error) {
    if (!hasCode(error, MADE_BY_ANOTHER_PROCESS)) {
      throw error;
    }
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runOnce(
    withDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${quotedName(databaseUrl)} with (force)`,
  );
}

type DatabaseIdentity = Record<'cluster' | 'name' | 'oid', string>;

/** The oid changes when a database is dropped and made again. */
export async function identifyDatabase(
  databaseUrl: string,
): Promise<DatabaseIdentity> {
  const [identity] = await runOnce<DatabaseIdentity>(
    databaseUrl,
    `select system_identifier::text as cluster, datname as name, oid::text
     from pg_database, pg_control_system() where datname = current_database()`,
  );
  return identity as DatabaseIdentity;
}
