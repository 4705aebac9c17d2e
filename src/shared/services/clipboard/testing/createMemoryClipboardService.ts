import type { ClipboardService } from '../types';

export function createMemoryClipboardService(): ClipboardService {
  let clipboardText = '';
  return {
    writeText: async text => void (clipboardText = text),
    readImage: async () => null,
    readText: async () => clipboardText,
  };
}
