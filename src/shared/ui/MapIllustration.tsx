import { MARKER_COLOR_VALUES } from '@shared/config/mapColors';
import { useThemeColors } from '@shared/config/theme/useThemeColors';

import { Box } from './Stacks';
import { G, Path, Svg } from './svgElements';

const ROOT_PATH = 'M128 56c22-6 56 2 57 22s-28 26-48 25-42-9-41-25 22-25 50-23';
const ROOT_LABEL_PATH =
  'M116 82c4-12 8-12 8-4s4 8 8-1 6-2 7 3 5 1 8-4 4 7 8 6 6-5 10-5';
const CONNECTORS = [
  {
    color: 'red',
    path: 'M174 62c14-10 14-30 40-30h50',
    label: 'M220 21c4-7 6 3 10-1s5-4 8 0 7-4 10-2 5 2 9 0',
  },
  {
    color: 'green',
    path: 'M176 94c14 10 12 34 38 34h42',
    label: 'M220 117c4-7 6 3 10-1s5-4 8 0 7-4 11-2',
  },
  {
    color: 'sky',
    path: 'M105 64C90 56 90 40 66 40H18',
    label: 'M24 29c4-7 6 3 10-1s5-4 8 0 7-4 10-2 5 2 9 0',
  },
  {
    color: 'yellow',
    path: 'M106 94c-14 8-14 26-38 26H26',
    label: 'M32 109c4-7 6 3 10-1s5-4 8 0 7-4 11-2',
  },
] as const;

type Props = { width: number };

export function MapIllustration({ width }: Props) {
  const colors = useThemeColors();

  return (
    <Box aria-hidden>
      <Svg width={width} height={width / 2} viewBox="0 4 280 140">
        <G
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {CONNECTORS.map(({ color, path, label }) => (
            <G key={color}>
              <Path
                d={path}
                stroke={MARKER_COLOR_VALUES[color]}
                strokeOpacity={0.7}
                strokeWidth={9}
              />
              <Path d={path} />
              <Path d={label} stroke={colors.textSecondary} />
            </G>
          ))}
          <Path d={ROOT_PATH} fill={colors.surface} strokeWidth={2.5} />
          <Path d={ROOT_LABEL_PATH} />
        </G>
      </Svg>
    </Box>
  );
}
