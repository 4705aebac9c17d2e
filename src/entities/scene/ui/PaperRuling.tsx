import { useId } from 'react';
import Svg, { Circle, Defs, G, Pattern, Rect } from 'react-native-svg';

import { RULING_LINE_WIDTH, type Paper } from '../lib/shapes/paper';

type Props = { paper: Paper };

/** Fills its parent with the grid, dots or lines of `paper`, without Skia. */
export function PaperRuling({ paper }: Props) {
  const patternId = useId();
  const { type, rulingColor, rulingOpacity, spacing, dotDiameter } = paper;
  const lineOffset = spacing - RULING_LINE_WIDTH;
  const dotOffset = spacing - dotDiameter / 2;

  return (
    <Svg width="100%" height="100%" aria-hidden>
      <Defs>
        <Pattern
          id={patternId}
          width={spacing}
          height={spacing}
          patternUnits="userSpaceOnUse"
        >
          <G fill={rulingColor} fillOpacity={rulingOpacity}>
            {(type === 'grid' || type === 'lined') && (
              <Rect y={lineOffset} width={spacing} height={RULING_LINE_WIDTH} />
            )}
            {type === 'grid' && (
              <Rect x={lineOffset} width={RULING_LINE_WIDTH} height={spacing} />
            )}
            {type === 'dot' && (
              <Circle cx={dotOffset} cy={dotOffset} r={dotDiameter / 2} />
            )}
          </G>
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}
