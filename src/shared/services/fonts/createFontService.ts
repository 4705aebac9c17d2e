import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { TYPEFACES, type FontId } from '@shared/lib/fonts/typefaces';

import type { FontService } from './types';

/** Reads a font that the native project bundles as an asset. */
async function readFontFile(fontId: FontId): Promise<ArrayBuffer> {
  const directory = Platform.OS === 'android' ? 'fonts/' : '';
  const path = BlobUtil.fs.asset(
    `${directory}${TYPEFACES[fontId].fileName}.ttf`,
  );
  const base64 = (await BlobUtil.fs.readFile(path, 'base64')) as string;
  return toByteArray(base64).buffer as ArrayBuffer;
}

export function createFontService(): FontService {
  return { readFontFile, loadSystemFont: () => Promise.resolve(null) };
}
