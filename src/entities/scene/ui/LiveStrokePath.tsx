import { Path, Skia } from '@shopify/react-native-skia';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { STROKE_COLOR_VALUES } from '@shared/config/mapColors';

import { tracePath } from '../lib/geometry/tracePath';
import { STROKE_STYLES } from '../lib/shapes/strokeStyles';
import type { LiveStroke } from '../model/types';

type Props = { stroke: SharedValue<LiveStroke | null> };

/** Builds the path on the UI thread, without a React render. */
export function LiveStrokePath({ stroke }: Props) {
  const path = useDerivedValue(() =>
    tracePath(
      [{ splines: [stroke.get()?.points ?? []], isClosed: false }],
      Skia.PathBuilder.Make(),
    ).build(),
  );
  const color = useDerivedValue(
    () => STROKE_COLOR_VALUES[stroke.get()?.color ?? 'ink'],
  );
  const width = useDerivedValue(
    () => STROKE_STYLES[stroke.get()?.strokeTool ?? 'pen'].width,
  );
  const opacity = useDerivedValue(
    () => STROKE_STYLES[stroke.get()?.strokeTool ?? 'pen'].opacity,
  );
  return (
    <Path
      path={path}
      color={color}
      opacity={opacity}
      style="stroke"
      strokeWidth={width}
      strokeCap="round"
      strokeJoin="round"
      blendMode="multiply"
    />
  );
}
