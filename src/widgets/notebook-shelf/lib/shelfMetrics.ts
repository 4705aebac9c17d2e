/** On a phone. */
export const COVER_SIZE = { width: 88, height: 112 };

const WIDE_SCALE = 1.2;
const VERTICAL_PADDING = 26;

export const getCoverScale = (isWide: boolean) => (isWide ? WIDE_SCALE : 1);

export const getShelfHeight = (isWide: boolean) =>
  Math.round(COVER_SIZE.height * getCoverScale(isWide)) + VERTICAL_PADDING;
