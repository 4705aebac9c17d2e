import Svg, { G, Path, Rect } from 'react-native-svg';

import type { BranchStyle, PaperColor } from '@abstract/records/types';
import {
  INK_COLOR,
  MARKER_COLOR_VALUES,
  ON_INK_COLOR,
  PAPER_COLOR_VALUES,
} from '@shared/config/mapColors';

/** The paths describe the upper right branch, which each `transform` mirrors. */
const BRANCHES = [
  { color: MARKER_COLOR_VALUES.red, transform: 'scale(1 1)' },
  { color: MARKER_COLOR_VALUES.green, transform: 'scale(1 -1)' },
  { color: MARKER_COLOR_VALUES.sky, transform: 'scale(-1 1)' },
  { color: MARKER_COLOR_VALUES.violet, transform: 'scale(-1 -1)' },
];
const TRUNK_PATH = 'M5-5C12-14 22-14 31-13.5L52-12v1.5L32-9C24-8.5 19-7 14 0z';
const LINE_PATH = 'M13-4C20-11 26-11.5 33-11.5T52-12';
const LOOP_PATH = 'M-17 1C-17-8-10-10.5 0-11S17-8 17-1 10 10.5 0 11-17 8-17 1z';

type Props = { branchStyle: BranchStyle; paperColor: PaperColor };

export function BranchStyleSample({ branchStyle, paperColor }: Props) {
  const isMarker = branchStyle === 'marker';

  return (
    <Svg width={120} height={36} viewBox="-60 -18 120 36">
      <Rect
        x={-60}
        y={-18}
        width={120}
        height={36}
        rx={7}
        fill={PAPER_COLOR_VALUES[paperColor]}
      />
      {BRANCHES.map(({ color, transform }) => (
        <G key={color} transform={transform} fill="none" strokeLinecap="round">
          {isMarker ? (
            <Path d={TRUNK_PATH} fill={color} />
          ) : (
            <>
              <Path
                d={LINE_PATH}
                stroke={color}
                strokeWidth={3}
                opacity={0.5}
              />
              <Path d={LINE_PATH} stroke={INK_COLOR} strokeWidth={0.8} />
            </>
          )}
        </G>
      ))}
      <Path
        d={LOOP_PATH}
        fill={ON_INK_COLOR}
        stroke={INK_COLOR}
        strokeWidth={1.1}
      />
      {isMarker && (
        <Path d={LOOP_PATH} fill={INK_COLOR} transform="scale(0.89 0.83)" />
      )}
    </Svg>
  );
}
