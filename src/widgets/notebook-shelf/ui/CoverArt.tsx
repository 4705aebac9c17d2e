import { useId } from 'react';
import Svg, { Defs, Path, Pattern } from 'react-native-svg';

import type { MarkerColor } from '@abstract/records/types';
import {
  INK_COLOR,
  MARKER_COLOR_VALUES,
  ON_INK_COLOR,
} from '@shared/config/mapColors';

import { COVER_DESIGNS } from '../lib/coverDesigns';
import { COVER_SIZE } from '../lib/shelfMetrics';

const PAGES_PATH = 'M8 4H80Q87 4 87 11V104Q87 111 80 111H7Q3 111 3 107Z';
const BOARD_PATH =
  'M4 .5H77Q84 .5 84 7.5V101Q84 108 77 108H4Q0 108 0 104V4.5Q0 .5 4 .5Z';
const SPINE_PATH = 'M4 .5H9V108H4Q0 108 0 104V4.5Q0 .5 4 .5Z';
const BAND_PATH = 'M74 0H78V108H74Z';

type Props = { color: MarkerColor };

/** A closed notebook with an elastic band. It fills its parent. */
export function CoverArt({ color }: Props) {
  const patternId = useId();
  const { path, strokeWidth, ...tileSize } = COVER_DESIGNS[color].pattern;

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${COVER_SIZE.width} ${COVER_SIZE.height}`}
    >
      <Defs>
        <Pattern id={patternId} patternUnits="userSpaceOnUse" {...tileSize}>
          <Path
            d={path}
            fill="none"
            stroke={ON_INK_COLOR}
            strokeOpacity={0.26}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
          />
        </Pattern>
      </Defs>
      <Path d={PAGES_PATH} fill={ON_INK_COLOR} />
      <Path d={BOARD_PATH} fill={MARKER_COLOR_VALUES[color]} />
      <Path
        d={BOARD_PATH}
        fill={`url(#${patternId})`}
        stroke={INK_COLOR}
        strokeWidth={1.2}
      />
      <Path d={SPINE_PATH} fill={INK_COLOR} fillOpacity={0.34} />
      <Path d={BAND_PATH} fill={INK_COLOR} fillOpacity={0.88} />
    </Svg>
  );
}
