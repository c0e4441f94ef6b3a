import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { photoSides } from '@rumfa/contract';
import { PermissionsAndroid, PixelRatio, Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { captureRef } from 'react-native-view-shot';
import type { Device, PhotoPicker } from '..';

const shrunk: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: photoSides.full,
  maxHeight: photoSides.full,
  quality: 0.8,
  // Turns HEIC, which the server cannot read, into JPEG.
  assetRepresentationMode: 'compatible',
};

export const photos: PhotoPicker = {
  async pick(source, selectionLimit) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await (source === 'camera'
      ? launchCamera(shrunk)
      : launchImageLibrary({ ...shrunk, selectionLimit }));
    if (errorCode === 'permission') {
      return 'denied';
    }
    if (errorCode) {
      throw new Error(errorMessage ?? errorCode);
    }
    // Older Android galleries ignore the limit.
    return assets.flatMap(({ uri }) => uri ?? []).slice(0, selectionLimit);
  },
};

export const captureView: Device['captureView'] = (view, { width, height }) => {
  // iOS takes the size in points, Android in pixels.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(view, {
    format: 'png',
    width: width / scale,
    height: height / scale,
  });
};

const FIRST_ANDROID_WITH_SCOPED_STORAGE = 29;

async function mayWritePictures(): Promise<boolean> {
  if (
    Platform.OS !== 'android' ||
    Platform.Version >= FIRST_ANDROID_WITH_SCOPED_STORAGE
  ) {
    return true;
  }
  const answer = await PermissionsAndroid.request(
    'android.permission.WRITE_EXTERNAL_STORAGE',
  );
  return answer === 'granted';
}

export const saveToCameraRoll: Device['saveToCameraRoll'] = async uri => {
  if (!(await mayWritePictures())) {
    return 'denied';
  }
  try {
    await CameraRoll.saveAsset(uri, { type: 'photo' });
    return 'saved';
  } catch (error) {
    const { code, domain } = error as { code?: string; domain?: string };
    if (code?.startsWith('E_PHOTO_LIBRARY_AUTH')) {
      return 'denied';
    }
    // On iOS the library reads the saved picture back, which add-only access
    // forbids. A real failure comes from Photos, in a domain of its own.
    if (code === 'E_UNABLE_TO_SAVE' && domain === 'RCTErrorDomain') {
      return 'saved';
    }
    throw error;
  }
};
