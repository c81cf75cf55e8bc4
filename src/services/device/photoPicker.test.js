import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker');
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

function buildResponse(assetOverrides) {
  return { assets: [{ uri: 'file:///tmp/a.jpg', width: 1280, height: 960, ...assetOverrides }] };
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  launchCamera.mockResolvedValue(buildResponse({ uri: 'file:///tmp/camera.jpg' }));
  launchImageLibrary.mockResolvedValue(buildResponse({ uri: 'file:///tmp/library.jpg' }));
});

test.each([
  ['camera', 'file:///tmp/camera.jpg'],
  ['library', 'file:///tmp/library.jpg'],
])('a photo from the %s gives its URI', async (source, uri) => {
  expect(await photoPicker.pickPhoto(source)).toEqual({ status: 'ok', uri });
});

test.each([
  ['camera', launchCamera],
  ['library', launchImageLibrary],
])('the %s is asked to resize and re-encode the photo', async (source, launchPicker) => {
  await photoPicker.pickPhoto(source);

  expect(launchPicker).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 1280, maxHeight: 1280, quality: 0.8 }),
  );
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others', errorMessage: 'Activity error' }, 'unavailable'],
])('response %j gives status %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status });
});

test.each([
  ['iOS could not load', { width: 0, height: 0 }],
  ['Android could not decode', { width: -1, height: -1 }],
  ['was not resized', { width: 4032, height: 3024 }],
])('an image that %s gives status unavailable', async (_, dimensions) => {
  launchImageLibrary.mockResolvedValue(buildResponse(dimensions));

  expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'unavailable' });
});

test('a native exception gives status unavailable', async () => {
  launchImageLibrary.mockRejectedValue(new Error('Exception in HostFunction'));

  expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'unavailable' });
});

test('a blocked camera on iOS gives status denied without opening the viewfinder', async () => {
  request.mockResolvedValueOnce('blocked');

  expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test.each([
  ['library', 'ios'],
  ['library', 'android'],
  ['camera', 'android'],
])('the %s on %s requests no permission', async (source, platform) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await photoPicker.pickPhoto(source);

  expect(request).not.toHaveBeenCalled();
});
