import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {cameraAccess} from '../../../modules/kerbfind-native';
import type {PhotoPicker, PickResult} from '../ports/photos';

// The server keeps no more than this, so more would only slow the upload.
const LONGEST_EDGE = 1600;

const OPTIONS = {
  mediaType: 'photo',
  // A quality under 1 also makes the picker turn HEIC into JPEG.
  quality: 0.8,
  maxWidth: LONGEST_EDGE,
  maxHeight: LONGEST_EDGE,
} as const;

function toResult(response: ImagePickerResponse): PickResult {
  const {didCancel, errorCode, assets = []} = response;
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (errorCode) {
    return {status: errorCode === 'permission' ? 'denied' : 'unavailable'};
  }
  return {status: 'picked', uris: assets.flatMap(asset => asset.uri ?? [])};
}

export const photoPicker: PhotoPicker = {
  async pick(source, limit) {
    if (source === 'library') {
      return toResult(
        await launchImageLibrary({...OPTIONS, selectionLimit: limit}),
      );
    }
    // The picker never checks this, and would show a black viewfinder.
    if (!(await cameraAccess.request())) {
      return {status: 'denied'};
    }
    return toResult(
      await launchCamera({...OPTIONS, presentationStyle: 'fullScreen'}),
    );
  },
};
