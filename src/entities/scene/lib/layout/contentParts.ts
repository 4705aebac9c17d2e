import {
  formatLinkHost,
  getLinkUrl,
  isUrlLabel,
} from '@abstract/records/links';
import { formatTaskProgress, type Subtree } from '@abstract/records/subtree';

import type { Size } from '../geometry/types';
import type { TextEngine, TextStyle } from '../text/types';
import type { MeasureContext } from './types';

export type ContentPart = {
  kind: 'ordinal' | 'checkbox' | 'link' | 'mapLink' | 'details' | 'progress';
  slot: 'before' | 'after';
  size: Size;
  text: string;
};

// Sizes are those beside a label of `BASE_FONT_SIZE`.
const BASE_FONT_SIZE = 17;
const CHECKBOX_SIZE = { width: 18, height: 14 };
const DETAILS_ICON_SIZE = { width: 12, height: 15 };
const CHIP_HEIGHT = 20;
export const CHIP_PADDING = 7;
export const LINK_ARROW_WIDTH = 13;
const MAP_ICON_WIDTH = 17;
export const CHIP_TEXT_STYLE: TextStyle = {
  fontSize: 15,
  lineHeight: CHIP_HEIGHT,
  maxWidth: 600,
  boldWidth: 0.015,
};

export function getPartScale({ fontSize }: TextStyle): number {
  return Math.sqrt(fontSize / BASE_FONT_SIZE);
}

/** True when a visible child counts the same tasks. */
function isProgressRepeated({ record, children, taskCount }: Subtree): boolean {
  return (
    !record.collapsed && children.some(child => child.taskCount === taskCount)
  );
}

function createPart(
  kind: ContentPart['kind'],
  { width, height }: Size,
  style: TextStyle,
  text = '',
): ContentPart {
  const scale = getPartScale(style);
  return {
    kind,
    text,
    slot: kind === 'checkbox' ? 'before' : 'after',
    size: {
      width: Math.round(width * scale),
      height: Math.round(height * scale),
    },
  };
}

function measureChip(
  textEngine: TextEngine,
  text: string,
  iconWidth = 0,
): Size {
  const { width } = textEngine.measureText(text, CHIP_TEXT_STYLE);
  return { width: width + iconWidth + 2 * CHIP_PADDING, height: CHIP_HEIGHT };
}

/** `ordinal` is 0 unless the parent numbers its children. */
export function listContentParts(
  subtree: Subtree,
  style: TextStyle,
  { textEngine }: MeasureContext,
  ordinal: number,
): ContentPart[] {
  const { record } = subtree;
  const parts: ContentPart[] = [];
  if (ordinal > 0) {
    const text = `${ordinal}.`;
    // Numbers of equal length have equal width, so that their labels align.
    const size = textEngine.measureText(text.replace(/\d/g, '0'), style);
    parts.push({ kind: 'ordinal', slot: 'before', size, text });
  }
  if (record.taskState) {
    parts.push(createPart('checkbox', CHECKBOX_SIZE, style));
  }
  const url = getLinkUrl(record);
  if (url && isUrlLabel(record)) {
    const size = { width: CHIP_PADDING, height: CHIP_HEIGHT };
    parts.push(createPart('link', size, style));
  } else if (url) {
    const host = formatLinkHost(url);
    const size = measureChip(textEngine, host, LINK_ARROW_WIDTH);
    parts.push(createPart('link', size, style, host));
  }
  if (record.linkedMapId) {
    const size = measureChip(textEngine, '', MAP_ICON_WIDTH + LINK_ARROW_WIDTH);
    parts.push(createPart('mapLink', size, style));
  }
  if (record.details) {
    parts.push(createPart('details', DETAILS_ICON_SIZE, style));
  }
  const progress = formatTaskProgress(subtree);
  if (progress && !isProgressRepeated(subtree)) {
    const size = measureChip(textEngine, progress);
    parts.push(createPart('progress', size, style, progress));
  }
  return parts;
}
