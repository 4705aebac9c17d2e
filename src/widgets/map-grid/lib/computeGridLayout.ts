import { WIDE_LAYOUT_MIN_WIDTH } from '@shared/config/theme/metrics';

export const GRID_MAX_WIDTH = 1240;
/** In pixels: about twice the size of the largest card. */
export const THUMBNAIL_SIZE = { width: 600, height: 420 };

const CAPTION_TEXT_HEIGHT = 48;
const CAPTION_PADDING = 16;

const NARROW_METRICS = { padding: 16, gap: 12, minCardWidth: 136 };
const WIDE_METRICS = { padding: 32, gap: 20, minCardWidth: 232 };

export function getGridMetrics(isWide: boolean) {
  return isWide ? WIDE_METRICS : NARROW_METRICS;
}

/** Large text (`fontScale` above 1) gives fewer columns and taller cards. */
export function computeGridLayout(windowWidth: number, fontScale: number) {
  const { padding, gap, minCardWidth } = getGridMetrics(
    windowWidth >= WIDE_LAYOUT_MIN_WIDTH,
  );
  const availableWidth =
    Math.min(windowWidth, GRID_MAX_WIDTH) - 2 * padding + gap;
  const columnCount = Math.max(
    1,
    Math.floor(availableWidth / (minCardWidth * Math.max(1, fontScale) + gap)),
  );
  const cardWidth = availableWidth / columnCount - gap;
  const thumbnailHeight =
    (cardWidth * THUMBNAIL_SIZE.height) / THUMBNAIL_SIZE.width;
  const captionHeight = CAPTION_TEXT_HEIGHT * fontScale + CAPTION_PADDING;

  return {
    padding,
    gap,
    columnCount,
    rowHeight: Math.round(thumbnailHeight + captionHeight + gap),
  };
}
