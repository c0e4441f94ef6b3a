import { countOf } from '@rumfa/contract';
import { openDatabase } from './db/connection';
import { auditBooks } from './features/audit';

async function audit(databaseUrl: string | undefined): Promise<boolean> {
  if (!databaseUrl) {
    throw new Error('DATABASE_URL is not set');
  }
  const { db, pool } = openDatabase(databaseUrl, err =>
    console.error(err.message),
  );
  const breaks = await auditBooks(db).finally(() => pool.end());
  for (const { subject, problem } of breaks) {
    console.log(`${subject}: ${problem}`);
  }
  const found = countOf(breaks.length, 'break');
  console.log(breaks.length > 0 ? `Found ${found}.` : 'The books balance.');
  return breaks.length === 0;
}

try {
  process.exitCode = (await audit(process.env.DATABASE_URL)) ? 0 : 1;
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`The books could not be read: ${message || code}`);
  process.exitCode = 2;
}
