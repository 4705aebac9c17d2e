import Svg, { Path } from 'react-native-svg';

import type { MapLayout } from '@abstract/records/types';
import { useThemeColors } from '@shared/config/theme/useThemeColors';

const PATH_BY_LAYOUT: Record<MapLayout, string> = {
  balanced: 'M2 3c12 0 10 10 18 10S26 3 38 3M2 23c12 0 10-10 18-10s6 10 18 10',
  right: 'M34 3C18 3 18 13 6 13c12 0 12 10 28 10M6 13h28',
  left: 'M6 3c16 0 16 10 28 10-12 0-12 10-28 10M6 13h28',
  down: 'M20 2v22M5 24v-7q0-4 4-4h22q4 0 4 4v7',
};

type Props = { layout: MapLayout };

export function LayoutIcon({ layout }: Props) {
  const colors = useThemeColors();

  return (
    <Svg width={40} height={26}>
      <Path
        d={PATH_BY_LAYOUT[layout]}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
