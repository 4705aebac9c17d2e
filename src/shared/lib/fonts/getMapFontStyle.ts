import { Platform } from 'react-native';

import type { MapFont } from '@abstract/records/types';

import { TYPEFACES } from './typefaces';

/** Returns the style in which `Text` and `TextInput` match text on the canvas. */
export function getMapFontStyle(
  font: MapFont,
  fontSize: number,
): { fontFamily: string; fontSize: number } {
  const { fileName, sizeScale } = TYPEFACES[font];
  const postScriptName = fileName.replace(/_\d+/, '-');
  return {
    fontFamily: Platform.OS === 'ios' ? postScriptName : fileName,
    fontSize: fontSize * sizeScale,
  };
}
