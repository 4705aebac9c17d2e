import { INK_COLOR, MARKER_COLOR_VALUES } from '@shared/config/mapColors';
import { Box } from '@shared/ui/Stacks';
import { G, Path, Svg } from '@shared/ui/svgElements';

/** A drawing pin through the top edge of a card. */
export function PinMark() {
  return (
    <Box
      aria-hidden
      position="absolute"
      top={-14}
      right={3}
      pointerEvents="none"
    >
      <Svg width={34} height={36} viewBox="-17 -17 34 36">
        <G
          transform="rotate(24)"
          fill={MARKER_COLOR_VALUES.red}
          stroke={INK_COLOR}
          strokeWidth={1.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M0 5V18" />
          <Path d="M-4-10V-2L-9 5H9L4-2V-10Z" />
          <Path d="M-6-14H6Q8-11.5 6-9H-6Q-8-11.5-6-14Z" />
        </G>
      </Svg>
    </Box>
  );
}
