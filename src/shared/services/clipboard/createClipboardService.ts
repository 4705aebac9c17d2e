import Clipboard from '@react-native-clipboard/clipboard';

import type { ClipboardService } from './types';

export function createClipboardService(): ClipboardService {
  return {
    writeText: text => Promise.resolve(Clipboard.setString(text)),
    readText: () => Clipboard.getString(),
  };
}
