import { listAncestorNodes, type TreeNode } from '@abstract/records/tree';
import type { Size } from '@entities/scene/lib/geometry/types';
import type { Scene } from '@entities/scene/lib/layout/types';
import { createTextShapes } from '@entities/scene/lib/shapes/textShapes';
import type { TextStyle } from '@entities/scene/lib/text/types';
import { isRightToLeft } from '@entities/scene/lib/text/unicode';
import { INK_COLOR } from '@shared/config/mapColors';
import { getMarkerPalette } from '@shared/lib/getMarkerPalette';
import { i18n } from '@shared/lib/i18n/i18n';
import { abbreviateText } from '@shared/lib/text/abbreviateText';

import type { PrintPage } from './types';

const VERTICAL_MARGIN = 60;
const COLUMN_WIDTH = 470;
const BODY_STYLE = { fontSize: 12, lineHeight: 16, maxWidth: COLUMN_WIDTH };
const LABEL_STYLE = {
  fontSize: 14,
  lineHeight: 20,
  maxWidth: COLUMN_WIDTH,
  boldWidth: 0.03,
};
const TITLE_STYLE = { ...LABEL_STYLE, fontSize: 22, lineHeight: 28 };
const LABEL_GAP = 14;
const MAX_ANCESTOR_COUNT = 2;

type Paragraph = { text: string; style: TextStyle; color: string };
/** The lines of a paragraph that are on one page, from `y` down. */
type Fragment = Paragraph & { y: number; startIndex: number; endIndex: number };

/** Returns the label of `node` after those of its nearest ancestors below the root. */
function formatNodePath(node: TreeNode): string {
  const ancestorTexts = listAncestorNodes(node)
    .slice(0, -1)
    .slice(0, MAX_ANCESTOR_COUNT)
    .map(({ record }) => abbreviateText(record.text));
  return [...ancestorTexts.reverse(), node.record.text]
    .join(' › ')
    .replace(/\n/g, ' ');
}

function listParagraphs(node: TreeNode): Paragraph[] {
  const { record, markerColor } = node;
  if (!record.details) {
    return [];
  }
  const color = markerColor
    ? getMarkerPalette(markerColor, 'white').text
    : INK_COLOR;
  return [
    { text: formatNodePath(node), style: LABEL_STYLE, color },
    ...record.details
      .split('\n')
      .map(text => ({ text, style: BODY_STYLE, color: INK_COLOR })),
  ];
}

/** Returns the details of the visible nodes as pages of text; none without details. */
export function createAppendixPages(
  { nodes, textEngine }: Scene,
  size: Size,
): PrintPage[] {
  const paragraphs = nodes.flatMap(node => listParagraphs(node.treeNode));
  if (paragraphs.length === 0) {
    return [];
  }
  paragraphs.unshift({
    text: i18n.t('export:pdf.appendixHeading'),
    style: TITLE_STYLE,
    color: INK_COLOR,
  });
  const bottom = size.height - VERTICAL_MARGIN;
  const fragmentsByPage: Fragment[][] = [];
  let y = Infinity;
  for (const paragraph of paragraphs) {
    const { text, style } = paragraph;
    const { lineHeight } = style;
    const { height } = textEngine.measureText(text, style);
    if (style === LABEL_STYLE) {
      // A label stays with the first line of its details.
      const fitsOnPage =
        y + LABEL_GAP + height + BODY_STYLE.lineHeight <= bottom;
      y += fitsOnPage ? LABEL_GAP : Infinity;
    }
    const lineCount = Math.round(height / lineHeight);
    for (let startIndex = 0; startIndex < lineCount;) {
      if (y + lineHeight > bottom) {
        fragmentsByPage.push([]);
        y = VERTICAL_MARGIN;
      }
      const endIndex = Math.min(
        lineCount,
        startIndex + Math.floor((bottom - y) / lineHeight),
      );
      fragmentsByPage.at(-1)?.push({ ...paragraph, y, startIndex, endIndex });
      y += (endIndex - startIndex) * lineHeight;
      startIndex = endIndex;
    }
  }

  const createFragmentShapes = (fragment: Fragment) => {
    const { text, style, color, startIndex, endIndex } = fragment;
    return createTextShapes(text, textEngine, {
      rect: {
        x: (size.width - COLUMN_WIDTH) / 2,
        y: fragment.y - startIndex * style.lineHeight,
        width: COLUMN_WIDTH,
        height: endIndex * style.lineHeight,
      },
      style,
      color,
      align: isRightToLeft(text) ? 'right' : 'left',
    }).slice(startIndex, endIndex);
  };
  return fragmentsByPage.map(fragments => ({
    size,
    createShapes: () => fragments.flatMap(createFragmentShapes),
  }));
}
