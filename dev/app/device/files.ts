import { photoSides } from '@rumfa/contract';
import type {
  DocumentPicker,
  Files,
  PhotoPicker,
} from '../../../src/shared/device';
import { phone } from './controls';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function shrink(file: File): Promise<string> {
  const picture = await createImageBitmap(file);
  const scale = Math.min(
    1,
    photoSides.full / Math.max(picture.width, picture.height),
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(picture.width * scale);
  canvas.height = Math.ceil(picture.height * scale);
  canvas
    .getContext('2d')
    ?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL(file.type, 0.8);
}

export function download(href: string, name: string): void {
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export const photos: PhotoPicker = {
  async pick(source, limit) {
    if (phone.get(source === 'camera' ? 'camera' : 'photos') === 'denied') {
      return 'denied';
    }
    const chosen = await chooseFiles(
      'image/*',
      source === 'gallery' && limit > 1,
    );
    return Promise.all(chosen.slice(0, limit).map(shrink));
  },
};

export const documents: DocumentPicker = {
  async pickSpreadsheet() {
    const [file] = await chooseFiles('.csv,.tsv,.txt,.xlsx,.xls', false);
    return file
      ? {
          uri: URL.createObjectURL(file),
          name: file.name,
          type: file.type || 'application/octet-stream',
          size: file.size,
        }
      : null;
  },
};

/** A photo here is a data URI, which lasts wherever it is stored. */
export const files: Files = {
  keep: async uri => uri,
  discard: async () => {},
  locate: uri => uri,
  readBytes: async uri => (await fetch(uri)).arrayBuffer(),
};
