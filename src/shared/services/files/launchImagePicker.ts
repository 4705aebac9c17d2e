import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { MAX_IMAGE_PIXEL_LENGTH } from '@abstract/records/limits';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  // Skia decodes no HEIC. A `quality` below 1 makes the picker convert it to JPEG.
  quality: 0.9,
  assetRepresentationMode: 'compatible',
  // Bounds the pixels that Skia decodes on the JavaScript thread.
  maxWidth: 2 * MAX_IMAGE_PIXEL_LENGTH,
  maxHeight: 2 * MAX_IMAGE_PIXEL_LENGTH,
} as const;
const MAX_SELECTION_COUNT = 20;

/** Resolves to temporary files, which can still hold metadata. */
export async function launchImagePicker(source: 'library' | 'camera') {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await (source === 'camera'
    ? launchCamera(PICKER_OPTIONS)
    : launchImageLibrary({
        ...PICKER_OPTIONS,
        selectionLimit: MAX_SELECTION_COUNT,
      }));
  if (errorCode) {
    throw new Error(
      `source ${source} failed with errorCode ${errorCode}: ${errorMessage}`,
    );
  }
  return assets;
}
