import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  tablesInFile,
  tablesInMemory,
  type OpenTable,
} from '../standIns/tables';
import { dataPlaceOf } from './database';

/** What a dev server holds outside its database. */
interface DevData {
  photoFolder: string;
  openTable: OpenTable;
  close(): void | Promise<void>;
}

const removeFolder = (path: string): Promise<void> =>
  rm(path, { recursive: true, force: true });

export async function passingData(): Promise<DevData> {
  const photoFolder = await mkdtemp(join(tmpdir(), 'rumfa-photos-'));
  return {
    photoFolder,
    openTable: tablesInMemory,
    close: () => removeFolder(photoFolder),
  };
}

/** Lasts as long as the database: one made anew under its name starts empty. */
export async function keptData(databaseUrl: string): Promise<DevData> {
  const { parent, oid } = await dataPlaceOf(databaseUrl);
  const folder = join(parent, oid);
  await mkdir(folder, { recursive: true });
  for (const other of await readdir(parent)) {
    if (other !== oid) {
      await removeFolder(join(parent, other));
    }
  }
  const { open, close } = tablesInFile(join(folder, 'standIns.jsonl'));
  return { photoFolder: join(folder, 'photos'), openTable: open, close };
}
