import type { FontStore, GlyphRun } from '@entities/scene/lib/text/types';
import { GLYPH_UNITS_PER_EM } from '@shared/lib/fonts/serializeGlyph';
import type { GlyphLayer } from '@shared/lib/fonts/types';

import { formatNumber } from '../encoders/createShapeSerializer';
import { getGlyphLayers } from '../encoders/getGlyphLayers';
import type { PdfFile, Reference } from './createPdfFile';
import { formatColor, formatNumbers, formatPathData } from './operators';

export type Resources = ReturnType<typeof createResources>;

/** Contains the widest ligature of the bundled fonts. */
const GLYPH_BOX = [-2, -2, 12, 2].map(length => length * GLYPH_UNITS_PER_EM);

/** In em. PDFium draws any stroke at least one pixel wide, so a thinner one would look bold. */
const MIN_OUTLINE_WIDTH = 0.02;

/** Collects the graphics states, glyphs and images that all pages share. */
export function createResources(file: PdfFile, fontStore: FontStore) {
  const reference = file.reserveReference();
  const statesReference = file.reserveReference();
  const stateNames = new Map<string, string>();
  const glyphNames = new Map<string, string>();
  const objectEntries: string[] = [];

  /** Returns the operator that sets the opacity and blend mode. */
  const formatState = (opacity: number, isMultiplied = false) => {
    const alpha = formatNumber(opacity, 1000);
    const entries = `/ca ${alpha} /CA ${alpha} /BM /${isMultiplied ? 'Multiply' : 'Normal'}`;
    const name = stateNames.get(entries) ?? `/S${stateNames.size}`;
    stateNames.set(entries, name);
    return `${name} gs\n`;
  };

  /** Returns the name with which `Do` draws a form or an image. */
  const registerObject = (objectReference: Reference) => {
    const name = `/X${objectEntries.length}`;
    objectEntries.push(`${name} ${objectReference}`);
    return name;
  };

  /** `content` draws only paths, within the left, top, right and bottom of `box`. */
  const addForm = (content: string | Uint8Array, box: number[]) =>
    registerObject(
      file.addStream(
        content,
        `/Type /XObject /Subtype /Form /BBox [${formatNumbers(box)}] /Resources << /ExtGState ${statesReference} >>`,
      ),
    );

  /** A layer without a colour takes that of the text. */
  const formatLayer = (
    { pathData, color, opacity = 1 }: GlyphLayer,
    isStroked: boolean,
  ) =>
    color
      ? `q ${opacity < 1 ? formatState(opacity) : ''}${formatColor(color)} rg\n${formatPathData(pathData)}f Q\n`
      : `${formatPathData(pathData)}${isStroked ? 'B' : 'f'}\n`;

  /** Returns the name of a form that draws the glyph in glyph units. */
  const getGlyphName = (
    { fontId, outlineWidth }: GlyphRun,
    glyphId: number,
  ) => {
    const isStroked = outlineWidth >= MIN_OUTLINE_WIDTH;
    const key = `${fontId} ${glyphId} ${isStroked}`;
    let name = glyphNames.get(key);
    if (!name) {
      name = addForm(
        getGlyphLayers(fontStore.getFontFile(fontId), glyphId)
          .filter(layer => layer.pathData)
          .map(layer => formatLayer(layer, isStroked))
          .join(''),
        GLYPH_BOX,
      );
      glyphNames.set(key, name);
    }
    return name;
  };

  const writeDictionaries = (fontEntries: string) => {
    file.addDictionary(
      [...stateNames]
        .map(([entries, name]) => `${name} << ${entries} >>`)
        .join('\n'),
      statesReference,
    );
    file.addDictionary(
      `/ExtGState ${statesReference} /XObject << ${objectEntries.join('\n')} >> /Font << ${fontEntries} >>`,
      reference,
    );
  };

  return {
    reference,
    formatState,
    registerObject,
    addForm,
    getGlyphName,
    writeDictionaries,
  };
}
