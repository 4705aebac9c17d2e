import { WIDE_LAYOUT_MIN_WIDTH } from '@shared/config/theme/metrics';
import { getTitleLineHeight } from '@shared/lib/fonts/getTitleLineHeight';

export const GRID_MAX_WIDTH = 1240;

const MAX_COLUMN_COUNT = 4;
const CARD_ASPECT_RATIO = 173 / 112;
const WIDE_ASPECT_RATIO = 358 / 156;
const CAPTION_HEIGHT = 18;
const FOOTER_PADDING = 14;

const NARROW_METRICS = {
  padding: 16,
  gap: 12,
  minCardWidth: 136,
  titleFontSize: 18.5,
};
const WIDE_METRICS = {
  padding: 32,
  gap: 20,
  minCardWidth: 212,
  titleFontSize: 21,
};

export type GridLayout = ReturnType<typeof computeGridLayout>;

export function getGridMetrics(isWide: boolean) {
  return isWide ? WIDE_METRICS : NARROW_METRICS;
}

/** Large text (`fontScale` above 1) gives fewer columns and taller cards. */
export function computeGridLayout(windowWidth: number, fontScale: number) {
  const { padding, gap, minCardWidth, titleFontSize } = getGridMetrics(
    windowWidth >= WIDE_LAYOUT_MIN_WIDTH,
  );
  const titleLineHeight = getTitleLineHeight(titleFontSize);
  const rowWidth = Math.min(windowWidth, GRID_MAX_WIDTH) - 2 * padding;
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.floor(
      (rowWidth + gap) / (minCardWidth * Math.max(1, fontScale) + gap),
    ) || 1,
  );
  const cardWidth = (rowWidth + gap) / columnCount - gap;
  const computeRowHeight = (thumbnailHeight: number, titleLineCount: number) =>
    Math.round(
      thumbnailHeight +
        (titleLineCount * titleLineHeight + CAPTION_HEIGHT) * fontScale +
        FOOTER_PADDING +
        gap,
    );

  return {
    padding,
    gap,
    columnCount,
    rowHeight: computeRowHeight(cardWidth / CARD_ASPECT_RATIO, 2),
    /** For a pinned card that is alone in its row. */
    fullWidthRowHeight: computeRowHeight(
      rowWidth / WIDE_ASPECT_RATIO,
      columnCount > 1 ? 1 : 2,
    ),
  };
}
