import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPicker, PickedDocument } from '..';
import { pathOf } from './files';

async function pickAndCopy(): Promise<PickedDocument> {
  // Android apps label CSV files in too many ways to filter by type.
  const [picked] = await pick({ type: types.allFiles });
  const name = picked.name ?? 'spreadsheet';
  // A Google Sheet has no bytes until it is converted.
  const convertVirtualFileToType = picked.isVirtual ? types.xlsx : undefined;
  const [copy] = await keepLocalCopy({
    destination: 'cachesDirectory',
    files: [{ uri: picked.uri, fileName: name, convertVirtualFileToType }],
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const { size } = await stat(pathOf(copy.localUri));
  const type =
    convertVirtualFileToType ?? picked.type ?? 'application/octet-stream';
  return { uri: copy.localUri, name, type, size };
}

export const documents: DocumentPicker = {
  pickSpreadsheet: () =>
    pickAndCopy().catch(error => {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }),
};
