import { randomBytes } from 'node:crypto';
import { devDatabaseUrl, withDatabaseName } from '../../dev/server/database';

export function newTestDatabaseUrl() {
  const name = `rumfa_test_${randomBytes(6).toString('hex')}`;
  return withDatabaseName(devDatabaseUrl(), name);
}
