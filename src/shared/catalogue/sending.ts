import { createAction } from '@reduxjs/toolkit';
import type { Item } from '@rumfa/contract';
import { photoUploaded } from '../redux/slices/editQueue';
import type { AppDispatch } from '../redux/types';
import {
  UNEXPECTED,
  isRefusal,
  problemOf,
  type ApiError,
} from '../services/apiError';
import { sendEdit } from '../services/itemService';
import { isUploaded, uploadPhoto } from '../services/photoService';
import type { Edit } from './edits';
import { withAnswer, withRefusal, withUploads } from './queue';
import { changeQueue } from './storage';

export const editAccepted = createAction<{ edit: Edit; item: Item | null }>(
  'editQueue/editAccepted',
);
export const editRefused = createAction<Edit>('editQueue/editRefused');

const PHOTO_GONE: ApiError = {
  status: 410,
  code: 'photo_gone',
  message: 'A photo is no longer on this phone. Remove it and add it again',
  field: 'photos',
};

async function sendPhoto(dispatch: AppDispatch, uri: string): Promise<void> {
  const url = await dispatch(uploadPhoto(uri)).catch(error => {
    const isFileError = problemOf(error) === UNEXPECTED;
    throw isFileError ? PHOTO_GONE : error;
  });
  dispatch(photoUploaded({ uri, url }));
  await dispatch(changeQueue(queue => withUploads(queue, { [uri]: url })));
}

async function send(dispatch: AppDispatch, edit: Edit): Promise<void> {
  const item = await dispatch(sendEdit(edit));
  await dispatch(changeQueue(queue => withAnswer(queue, edit, item)));
  dispatch(editAccepted({ edit, item }));
}

/**
 * Sends the edit's next photo or, with none left, the edit. Only the server's
 * yes or no takes it out of the queue: any other failure rejects.
 */
export async function sendNextPart(
  dispatch: AppDispatch,
  edit: Edit,
): Promise<void> {
  const photo = edit.changes.photos?.find(uri => !isUploaded(uri));
  try {
    await (photo ? sendPhoto(dispatch, photo) : send(dispatch, edit));
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    await dispatch(
      changeQueue(queue => withRefusal(queue, edit, problemOf(error))),
    );
    dispatch(editRefused(edit));
  }
}
