import { expect, test } from 'vitest';
import contract from '../contract/package.json';
import lock from '../package-lock.json';
import app from '../package.json';
import server from '../server/package.json';

test('a package that two workspaces need has one version', () => {
  const wanted = [
    app.dependencies,
    app.devDependencies,
    contract.dependencies,
    server.dependencies,
    server.devDependencies,
  ].flatMap(Object.entries);
  const versions = new Map(wanted);

  expect(
    wanted.filter(([name, version]) => versions.get(name) !== version),
  ).toEqual([]);
});

test('the lock names no registry, so any can serve it', () => {
  expect(JSON.stringify(lock).match(/"resolved":"\w+:[^"]*/g)).toBeNull();
});
