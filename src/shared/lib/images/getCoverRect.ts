import type { PixelSize } from './types';

/** Returns the largest centred part of `source` that has the proportions of `target`. */
export function getCoverRect(source: PixelSize, target: PixelSize) {
  const scale = Math.min(
    source.width / target.width,
    source.height / target.height,
  );
  const width = target.width * scale;
  const height = target.height * scale;
  return {
    x: (source.width - width) / 2,
    y: (source.height - height) / 2,
    width,
    height,
  };
}
