import { FONT_SOURCES } from '@shared/lib/fonts/fontSources.web';
import type { FontId } from '@shared/lib/fonts/typefaces';

import type { FontService } from './types';

async function readFontFile(fontId: FontId): Promise<ArrayBuffer> {
  const response = await fetch(String(FONT_SOURCES[fontId]));
  if (!response.ok) {
    throw new Error(`fontId ${fontId} returned HTTP ${response.status}`);
  }
  return response.arrayBuffer();
}

export function createFontService(): FontService {
  return {
    readFontFile,
    loadSystemFont: async () => (await import('./systemFont.web')).systemFont,
  };
}
