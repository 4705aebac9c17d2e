import { FONT_SOURCES } from './fontSources.web';
import type { FontId } from './typefaces';

export async function readFontFile(fontId: FontId): Promise<ArrayBuffer> {
  const response = await fetch(String(FONT_SOURCES[fontId]));
  if (!response.ok) {
    throw new Error(`fontId ${fontId} returned HTTP ${response.status}`);
  }
  return response.arrayBuffer();
}
