import Svg, { G, Path } from 'react-native-svg';

import {
  INK_COLOR,
  MARKER_COLOR_VALUES,
  PAPER_COLOR_VALUES,
} from '@shared/config/mapColors';
import { useThemeColors } from '@shared/config/theme/useThemeColors';
import { Box } from '@shared/ui/Stacks';

const PHONE_PATH =
  'M22 27C36 25 58 24 72 25C80 25 83 29 83 37C84 66 85 98 84 124C84 132 80 135 73 135C56 136 38 137 23 136C16 136 13 132 13 125C12 96 11 64 12 37C12 30 16 26 27 26';
const LAPTOP_PATH =
  'M185 43C218 41 258 41 290 42C295 42 297 45 297 49C298 72 297 98 297 121C258 122 218 122 179 121C178 98 178 72 179 49C179 44 182 42 190 42';
const LAPTOP_BASE_PATH =
  'M166 123C214 122 264 123 310 122C310 130 305 134 297 134C258 135 216 135 179 134C171 134 167 130 166 121';
const CLOUD_PATH =
  'M114 48C101 48 100 31 113 29C112 13 134 8 141 21C152 15 162 25 157 33C167 37 163 49 153 48C140 49 126 49 111 47';
const ARROW_PATHS = {
  pair: 'M96 70C116 54 144 54 165 68M155 69L166 69L162 59M166 96C146 111 118 111 97 97M107 96L96 96L100 106',
  account:
    'M95 96C112 92 121 78 123 59M117 66L123 58L128 67M102 89L94 96L104 100M168 96C151 92 143 78 141 59M136 67L141 58L147 66M161 89L169 96L159 100',
};

const ROOT_PATH = 'M-9 -5C-2 -10 11 -8 11 0C11 8 -10 9 -11 1C-12 -4 -6 -8 2 -8';
const BRANCHES = [
  { color: 'red', path: 'M8 -6C13 -12 12 -21 27 -21' },
  { color: 'green', path: 'M8 6C13 12 12 21 27 21' },
  { color: 'blue', path: 'M-9 -6C-14 -10 -13 -17 -27 -16' },
  { color: 'orange', path: 'M-9 6C-14 10 -13 18 -27 18' },
] as const;
const MAP_TRANSFORMS = ['translate(48 80)', 'translate(238 81) scale(1.6 1.2)'];

type Props = { variant: keyof typeof ARROW_PATHS };

/** A phone and a laptop that show the same map. */
export function SyncIllustration({ variant }: Props) {
  const colors = useThemeColors();

  return (
    <Box aria-hidden width="100%" maxWidth={340} aspectRatio={320 / 144}>
      <Svg width="100%" height="100%" viewBox="0 0 320 144">
        <G
          fill="none"
          stroke={colors.text}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={PHONE_PATH} fill={PAPER_COLOR_VALUES.cream} />
          <Path d={LAPTOP_PATH} fill={PAPER_COLOR_VALUES.cream} />
          <Path d={LAPTOP_BASE_PATH} fill={colors.border} />
          <Path d="M41 34L55 33.5M38 127L59 127" stroke={INK_COLOR} />
          {variant === 'account' && (
            <Path d={CLOUD_PATH} fill={colors.accentSurface} />
          )}
          <Path d={ARROW_PATHS[variant]} stroke={colors.danger} />
          {MAP_TRANSFORMS.map(transform => (
            <G
              key={transform}
              transform={transform}
              stroke={INK_COLOR}
              strokeWidth={1.3}
            >
              {BRANCHES.map(({ color, path }) => (
                <G key={color}>
                  <Path
                    d={path}
                    stroke={MARKER_COLOR_VALUES[color]}
                    strokeWidth={5.5}
                    strokeOpacity={0.7}
                  />
                  <Path d={path} />
                </G>
              ))}
              <Path d={ROOT_PATH} fill={PAPER_COLOR_VALUES.cream} />
            </G>
          ))}
        </G>
      </Svg>
    </Box>
  );
}
