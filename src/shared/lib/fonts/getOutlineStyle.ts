import type { TextStyle } from 'react-native';

import type { OutlineOptions } from './types';

/** Native text has no stroke, so a tight shadow approximates bold text on the canvas. */
export function getOutlineStyle({
  fontSize,
  color,
  boldWidth = 0,
}: OutlineOptions): TextStyle {
  return boldWidth === 0
    ? {}
    : {
        textShadowColor: color,
        textShadowOffset: { width: 0.7 * boldWidth * fontSize, height: 0 },
        // Android draws no shadow of radius 0.
        textShadowRadius: 0.1,
      };
}
