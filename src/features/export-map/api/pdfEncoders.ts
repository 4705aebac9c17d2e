import type { MapTree } from '@abstract/records/tree';
import type { Size } from '@entities/scene/lib/geometry/types';
import type { ImageOptions } from '@entities/scene/lib/renderers/page/types';
import { getScene } from '@entities/scene/model/getScene';
import { preparePage } from '@entities/scene/model/preparePage';

import type { ProgressOptions } from '../lib/encoders/types';
import { encodePdf } from '../lib/pdf/encodePdf';
import { createPrintDocument } from '../lib/print/createPrintDocument';
import { renderPageGroup } from '../lib/print/renderPageGroup';
import type { PrintOptions, PrintPage } from '../lib/print/types';

type PdfOptions = ImageOptions & ProgressOptions & { print: PrintOptions };

/** More pages in one preview would be too small to recognize. */
const MAX_SPREAD_PAGE_COUNT = 16;

async function preparePrintDocument(tree: MapTree, options: PdfOptions) {
  const { fontStore, print } = options;
  const page = await preparePage(tree, {
    ...options,
    isTransparent: print.savesInk,
  });
  // Details and page numbers can need more fonts than the map does.
  return fontStore.computeWithFonts(() =>
    createPrintDocument({ ...page, scene: getScene(tree, fontStore) }, print),
  );
}

export async function renderPdf(tree: MapTree, options: PdfOptions) {
  const document = await preparePrintDocument(tree, options);
  return {
    content: await encodePdf(document, options),
    isLegible: document.illegibleFontSize === null,
  };
}

function splitIntoSpreads(pages: PrintPage[]): PrintPage[][] {
  return Array.from(
    { length: Math.ceil(pages.length / MAX_SPREAD_PAGE_COUNT) },
    (_, index) =>
      pages.slice(
        index * MAX_SPREAD_PAGE_COUNT,
        (index + 1) * MAX_SPREAD_PAGE_COUNT,
      ),
  );
}

/** Renders a spread: the pages that a preview shows together. `spreadIndex` is clamped. */
export async function renderPdfPreview(
  tree: MapTree,
  options: PdfOptions & { spreadIndex: number; maxSize: Size },
) {
  const { source, pageGroups, illegibleFontSize } = await preparePrintDocument(
    tree,
    options,
  );
  const spreads = pageGroups.flatMap(splitIntoSpreads);
  const spreadIndex = Math.min(options.spreadIndex, spreads.length - 1);
  const pages = spreads[spreadIndex] ?? [];
  const previousPageCount = spreads.slice(0, spreadIndex).flat().length;
  return {
    uri: await renderPageGroup(source, pages, options),
    spreadIndex,
    pageNumber: previousPageCount + 1,
    lastPageNumber: previousPageCount + pages.length,
    pageCount: spreads.flat().length,
    illegibleFontSize,
  };
}
