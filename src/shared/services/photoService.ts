import type { UploadedPhoto } from '@rumfa/contract';
import { SLOW_REQUEST_TIMEOUT_MS } from '../../config';
import type { AppThunk } from '../redux/types';

export function isUploaded(uri: string): boolean {
  return /^https?:/.test(uri);
}

/** Gives the photo's address on the server, sending it only if it has none. */
export function uploadPhoto(
  uri: string,
  route = '/api/photos',
): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { device, http }) => {
    if (isUploaded(uri)) {
      return uri;
    }
    const { data } = await http.post<UploadedPhoto>(
      route,
      await device.files.readBytes(uri),
      {
        headers: { 'Content-Type': 'application/octet-stream' },
        timeout: SLOW_REQUEST_TIMEOUT_MS,
      },
    );
    return data.url;
  };
}
