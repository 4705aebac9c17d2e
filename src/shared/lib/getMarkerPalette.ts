import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

import type { MarkerColor, PaperColor } from '@abstract/records/types';

import {
  MARKER_COLOR_VALUES,
  PAPER_COLOR_VALUES,
  UNCOLORED_MARKER_COLOR,
} from '../config/mapColors';

extend([a11yPlugin, mixPlugin]);

export type MarkerPalette = {
  pigment: string;
  /** One pass of the marker over the paper. It is opaque, so overlaps are not darker. */
  tint: string;
  /** The marker's hue, dark enough for text on the paper. */
  text: string;
};

const TINT_RATIO = 0.7;
const MAX_TEXT_SATURATION = 70;
const MIN_TEXT_CONTRAST = 5.3;

const palettes: Record<string, MarkerPalette> = {};

function findTextColor(pigment: string, paper: string): string {
  const hsl = colord(pigment).toHsl();
  hsl.s = Math.min(hsl.s, MAX_TEXT_SATURATION);
  while (colord(paper).contrast(colord(hsl).toHex()) < MIN_TEXT_CONTRAST) {
    hsl.l--;
  }
  return colord(hsl).toHex();
}

function createPalette(pigment: string, paper: string): MarkerPalette {
  return {
    pigment,
    tint: colord(paper).mix(pigment, TINT_RATIO).toHex(),
    text: findTextColor(pigment, paper),
  };
}

export function getMarkerPalette(
  markerColor: MarkerColor | null,
  paperColor: PaperColor,
): MarkerPalette {
  return (palettes[`${markerColor} ${paperColor}`] ??= createPalette(
    markerColor ? MARKER_COLOR_VALUES[markerColor] : UNCOLORED_MARKER_COLOR,
    PAPER_COLOR_VALUES[paperColor],
  ));
}
