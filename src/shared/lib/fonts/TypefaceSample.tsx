import Svg, { Path } from 'react-native-svg';

import type { MapFont } from '@abstract/records/types';
import samples from '@assets/fonts/typefaceSamples.json';

import { GLYPH_UNITS_PER_EM } from './serializeGlyph';
import { TYPEFACES } from './typefaces';

type Props = { font: MapFont; height: number; color: string };

const SIDE_BEARING = 120;
const BASELINE_RATIO = 0.82;

/** Shows a typeface from stored outlines, without loading its font file. */
export function TypefaceSample({ font, height, color }: Props) {
  const { sizeScale, outlineWidth = 0 } = TYPEFACES[font];
  const boxWidth = samples[font].width + 2 * SIDE_BEARING;
  const boxHeight = (GLYPH_UNITS_PER_EM * 1.1) / sizeScale;
  return (
    <Svg
      aria-hidden
      width={(height * boxWidth) / boxHeight}
      height={height}
      viewBox={`${-SIDE_BEARING} ${-boxHeight * BASELINE_RATIO} ${boxWidth} ${boxHeight}`}
    >
      <Path
        d={samples[font].path}
        fill={color}
        stroke={color}
        strokeWidth={outlineWidth * GLYPH_UNITS_PER_EM}
      />
    </Svg>
  );
}
