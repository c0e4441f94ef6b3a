import { rm } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const DATA_FOLDER = join(import.meta.dirname, '../../.data');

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

function nameIn(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(nameIn(databaseUrl));
}

export async function runOnce<Row extends pg.QueryResultRow>(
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
        `create database ${quotedName(
          databaseUrl,
        )} template template0 encoding 'UTF8'`,
      );
    });
  } catch (error) {
    if (!hasCode(error, MADE_BY_ANOTHER_PROCESS)) {
      throw error;
    }
  }
}

/**
 * Where a database's photos and stand-in records are kept. Its oid changes
 * when it is dropped and made again under the same name.
 */
export async function dataPlaceOf(
  databaseUrl: string,
): Promise<{ parent: string; oid: string }> {
  const name = nameIn(databaseUrl);
  const [row] = await runOnce<{ cluster: string; oid: number | null }>(
    withDatabaseName(databaseUrl, 'postgres'),
    `select system_identifier::text as cluster, oid from pg_control_system()
     left join pg_database on datname = ${pg.escapeLiteral(name)}`,
  );
  return {
    parent: join(DATA_FOLDER, `${encodeURIComponent(name)}-${row?.cluster}`),
    oid: String(row?.oid),
  };
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runOnce(
    withDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${quotedName(databaseUrl)} with (force)`,
  );
  const { parent } = await dataPlaceOf(databaseUrl);
  await rm(parent, { recursive: true, force: true });
}
