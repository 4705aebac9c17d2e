import fs from 'node:fs';

import { TYPEFACES } from '@shared/lib/fonts/typefaces';

function getFontPath(fontId) {
  const { name, fileName } = TYPEFACES[fontId];
  if (fontId === 'twemoji') {
    return `assets/fonts/${fileName}.ttf`;
  }
  const packageName = name.toLowerCase().replaceAll(' ', '-');
  return `node_modules/@expo-google-fonts/${packageName}/${fileName.split('_')[1]}/${fileName}.ttf`;
}

/** Reads the installed font files for which `isAvailable` returns true. */
export function createTestFontService(
  isAvailable = _fontId => true,
  systemFont = null,
) {
  return {
    loadSystemFont: async () => systemFont,
    readFontFile: jest.fn(async fontId => {
      if (!(await isAvailable(fontId))) {
        throw new Error(`fontId ${fontId} is unavailable`);
      }
      return new Uint8Array(fs.readFileSync(getFontPath(fontId))).buffer;
    }),
  };
}
