import type { MapStyle, PaperType } from '@abstract/records/types';
import {
  PAPER_COLOR_VALUES,
  RULING_COLOR_VALUES,
} from '@shared/config/mapColors';

export type Paper = {
  type: PaperType;
  color: string;
  rulingColor: string;
  rulingOpacity: number;
  spacing: number;
  dotDiameter: number;
};

export const RULING_LINE_WIDTH = 1;

const RULING_SPACING = 24;
const DOT_DIAMETER = 3;
const RULING_OPACITIES: Record<PaperType, number> = {
  grid: 0.55,
  dot: 1,
  lined: 0.8,
  plain: 0,
};

/** At a small `scale` the ruling keeps only every second, fourth or eighth line. */
export function getPaper(
  { paperType, paperColor }: Pick<MapStyle, 'paperType' | 'paperColor'>,
  scale: number,
): Paper {
  const minPixelSpacing = paperType === 'dot' ? 12 : 6;
  const stride =
    2 **
    Math.max(
      0,
      Math.ceil(Math.log2(minPixelSpacing / (RULING_SPACING * scale))),
    );
  return {
    type: paperType,
    color: PAPER_COLOR_VALUES[paperColor],
    rulingColor: RULING_COLOR_VALUES[paperColor],
    rulingOpacity: RULING_OPACITIES[paperType],
    spacing: RULING_SPACING * stride,
    dotDiameter: DOT_DIAMETER * stride,
  };
}
