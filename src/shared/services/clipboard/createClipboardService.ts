import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';

import { createDataUriFile } from '@shared/lib/images/dataUris';

import type { ClipboardService } from './types';

export function createClipboardService(): ClipboardService {
  return {
    writeText: text => Promise.resolve(Clipboard.setString(text)),
    readText: () => Clipboard.getString(),
    async readImage() {
      const uri = await (Platform.OS === 'ios'
        ? Clipboard.getImagePNG()
        : Clipboard.getImage());
      return uri ? createDataUriFile(uri) : null;
    },
  };
}
