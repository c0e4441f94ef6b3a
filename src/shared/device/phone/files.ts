import {
  DocumentDirectoryPath,
  copyFile,
  exists,
  mkdir,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import type { Files } from '..';
import { newId } from '../../utils/newId';

// iOS moves the app's folder on each update, so a kept photo is known by name.
const KEPT = 'kept:';
const folder = `${DocumentDirectoryPath}/unsent-photos`;

export function pathOf(uri: string): string {
  return uri.startsWith(KEPT)
    ? `${folder}/${uri.slice(KEPT.length)}`
    : decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export const files: Files = {
  async keep(uri) {
    if (uri.startsWith(KEPT)) {
      return uri;
    }
    const kept = `${KEPT}${newId()}${/\.\w+$/.exec(uri)?.[0] ?? '.jpg'}`;
    await mkdir(folder, { NSURLIsExcludedFromBackupKey: true });
    await copyFile(pathOf(uri), pathOf(kept));
    return kept;
  },
  async discard(uri) {
    if (uri.startsWith(KEPT) && (await exists(pathOf(uri)))) {
      await unlink(pathOf(uri));
    }
  },
  locate: uri => (uri.startsWith(KEPT) ? `file://${pathOf(uri)}` : uri),
  async readBytes(uri) {
    return toByteArray(await readFile(pathOf(uri), 'base64'))
      .buffer as ArrayBuffer;
  },
};
