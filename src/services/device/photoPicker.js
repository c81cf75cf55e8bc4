import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const MAX_PHOTO_SIZE_PX = 1280;

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_SIZE_PX,
  maxHeight: MAX_PHOTO_SIZE_PX,
  // A quality below 1 re-encodes even a small image, which drops its EXIF GPS data.
  quality: 0.8,
};

// The picker reports no error for an image that it fails to load or resize. It returns a missing
// file or the original, and only the dimensions reveal that.
function hasValidDimensions({ width, height }) {
  return [width, height].every(sizePx => sizePx > 0 && sizePx <= MAX_PHOTO_SIZE_PX);
}

function parseResponse({ didCancel, errorCode, assets }) {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode) {
    return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
  }
  const [asset] = assets;
  return hasValidDimensions(asset) ? { status: 'ok', uri: asset.uri } : { status: 'unavailable' };
}

async function pickFromCamera() {
  // Without permission iOS opens a black viewfinder. Android's camera app needs no permission.
  if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) !== RESULTS.GRANTED) {
    return { status: 'denied' };
  }
  return parseResponse(await launchCamera({ ...PICKER_OPTIONS, presentationStyle: 'fullScreen' }));
}

async function pickFromLibrary() {
  return parseResponse(await launchImageLibrary(PICKER_OPTIONS));
}

export const photoPicker = {
  /** `source` is `camera` or `library`. A failure is a `status`, never a rejection. */
  async pickPhoto(source) {
    try {
      return await (source === 'camera' ? pickFromCamera() : pickFromLibrary());
    } catch {
      return { status: 'unavailable' };
    }
  },
};
