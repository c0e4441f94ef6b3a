import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { saveToCameraRoll } from '../../src/shared/device/phone/pictures';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

function saveWhileIosRejects(code: string, domain: string) {
  jest.mocked(CameraRoll.saveAsset).mockRejectedValue({ code, domain });
  return saveToCameraRoll('file:///poster.png');
}

test('a picture that iOS added but will not read back counts as saved', async () => {
  expect(await saveWhileIosRejects('E_UNABLE_TO_SAVE', 'RCTErrorDomain')).toBe(
    'saved',
  );
});

test('a picture that Photos could not add is a failure', async () => {
  await expect(
    saveWhileIosRejects('E_UNABLE_TO_SAVE', 'PHPhotosErrorDomain'),
  ).rejects.toMatchObject({ code: 'E_UNABLE_TO_SAVE' });
});

test('refused photo access is told apart from a failure', async () => {
  expect(
    await saveWhileIosRejects('E_PHOTO_LIBRARY_AUTH_DENIED', 'RCTErrorDomain'),
  ).toBe('denied');
});
