import type { Page } from '@entities/scene/lib/renderers/page/types';
import { TYPEFACES } from '@shared/lib/fonts/typefaces';
import { i18n } from '@shared/lib/i18n/i18n';

import { computeTiling } from './computeTiling';
import { createAppendixPages } from './createAppendixPages';
import { createMapView } from './createMapView';
import { findMinFontSize } from './findMinFontSize';
import { createMarginShapes } from './marginShapes';
import { PAPER_SIZES } from './pageGeometry';
import type { MapView, PrintDocument, PrintOptions, PrintPage } from './types';

/** In points. */
const MIN_LEGIBLE_FONT_SIZE = 7;
/** A typeface is drawn at its nominal size times its `sizeScale`. */
const MIN_SIZE_SCALE = Math.min(
  ...Object.values(TYPEFACES).map(({ sizeScale }) => sizeScale),
);

/** Lays out the pages of a PDF. Tiles without content are omitted. */
export function createPrintDocument(
  source: Page,
  options: PrintOptions,
): PrintDocument {
  const { scene } = source;
  const { isTiled, isWorksheet, hasAppendix, hasHints, savesInk } = options;
  const paperSize = PAPER_SIZES[options.paperSize];
  const minFontSize = findMinFontSize(scene);
  const { size, scale, tiles } = computeTiling(scene.bounds, {
    paperSize,
    hasHeading: isWorksheet,
    minScale: isTiled
      ? MIN_LEGIBLE_FONT_SIZE / (minFontSize * MIN_SIZE_SCALE)
      : 0,
  });
  const createMapPages = (view: MapView, heading?: string): PrintPage[] =>
    tiles.flatMap(tile => {
      const drawables = view.listDrawables(tile.region);
      return drawables.length > 0
        ? { size, heading, tile: { ...tile, view, drawables } }
        : [];
    });

  const completeView = createMapView(scene, { savesInk });
  const mapGroups = isWorksheet
    ? [
        createMapPages(
          createMapView(scene, { savesInk, hasHints, hasBlanks: true }),
          i18n.t('export:pdf.worksheetHeading'),
        ),
        createMapPages(completeView, i18n.t('export:pdf.answersHeading')),
      ]
    : [createMapPages(completeView)];
  const appendixPages = hasAppendix
    ? createAppendixPages(scene, paperSize)
    : [];
  const groups = [...mapGroups, ...appendixPages.map(page => [page])];
  const pageCount = groups.flat().length;
  let pageNumber = 0;
  const addMargins = (page: PrintPage): PrintPage => {
    const marginShapes = createMarginShapes(
      page,
      source,
      { pageNumber: ++pageNumber, pageCount },
      tiles.length > 1,
    );
    return {
      ...page,
      createShapes: () => [...(page.createShapes?.() ?? []), ...marginShapes],
    };
  };
  const printedFontSize = minFontSize * scale;
  return {
    source,
    pageGroups: groups.map(pages => pages.map(addMargins)),
    illegibleFontSize:
      printedFontSize < MIN_LEGIBLE_FONT_SIZE ? printedFontSize : null,
  };
}
