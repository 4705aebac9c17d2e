import type { MarkerColor } from '@abstract/records/types';
import {
  INK_COLOR,
  MARKER_COLOR_VALUES,
  ON_INK_COLOR,
} from '@shared/config/mapColors';
import { Path, Rect, Svg } from '@shared/ui/svgElements';

/** `size` is the height. */
type Props = { color: MarkerColor; size: number };

export function NotebookIcon({ color, size }: Props) {
  return (
    <Svg aria-hidden width={(size * 22) / 28} height={size} viewBox="0 0 22 28">
      <Rect width={22} height={28} rx={3} fill={MARKER_COLOR_VALUES[color]} />
      <Path
        d="M3 0H4V28H3Q0 28 0 25V3Q0 0 3 0Z"
        fill={INK_COLOR}
        fillOpacity={0.34}
      />
      <Rect x={7} y={6} width={11} height={7} rx={1.5} fill={ON_INK_COLOR} />
    </Svg>
  );
}
