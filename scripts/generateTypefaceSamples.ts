/** Writes the glyph outlines that the typeface picker shows. */
import { readFileSync, writeFileSync } from 'node:fs';

import { parse } from 'opentype.js';

import { MAP_FONTS } from '@abstract/records/constants';
import type { MapFont } from '@abstract/records/types';
import {
  GLYPH_UNITS_PER_EM,
  serializeGlyph,
} from '@shared/lib/fonts/serializeGlyph';
import { TYPEFACES } from '@shared/lib/fonts/typefaces';

const SAMPLE_TEXT = 'Aaあ';

function createSample(mapFont: MapFont) {
  const { name, fileName } = TYPEFACES[mapFont];
  const packageName = name.toLowerCase().replaceAll(' ', '-');
  const file = readFileSync(
    `node_modules/@expo-google-fonts/${packageName}/${fileName.split('_')[1]}/${fileName}.ttf`,
  );
  const font = parse(new Uint8Array(file).buffer);
  const sample = { width: 0, path: '' };
  for (const character of SAMPLE_TEXT) {
    const glyph = font.charToGlyph(character);
    if (glyph !== font.glyphs.get(0)) {
      sample.path += serializeGlyph(glyph, sample.width);
      sample.width +=
        (glyph.advanceWidth * GLYPH_UNITS_PER_EM) / font.unitsPerEm;
    }
  }
  return sample;
}

const samples = Object.fromEntries(
  MAP_FONTS.map(font => [font, createSample(font)]),
);
writeFileSync(
  'assets/fonts/typefaceSamples.json',
  `${JSON.stringify(samples, null, 2)}\n`,
);
