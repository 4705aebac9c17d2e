import { type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getDistanceToRect,
  getRectCenter,
} from '@entities/scene/lib/geometry/rects';
import type { Point, Rect } from '@entities/scene/lib/geometry/types';
import type { Scene } from '@entities/scene/lib/layout/types';
import { compositedLayerStyle } from '@shared/ui/compositedLayerStyle';
import { Box } from '@shared/ui/Stacks';

import { CALLOUT_GAP, positionCallout } from '../lib/positionCallout';
import { clampValue } from '../lib/viewportMath';
import { CanvasAreaContext } from '../model/CanvasAreaContext';
import type { ViewportController } from '../model/createViewportController';
import { useCalloutEnvironment } from '../model/useCalloutEnvironment';

const ESTIMATED_SIZE = { width: 200, height: 52 };
const TIP_SIZE = 11;
/** Keeps the tip off the rounded corners. */
const TIP_INSET = 22;

/** Returns the point on the edge of `rect` that faces `target`. */
function getTipPosition({ x, y, width, height }: Rect, target: Rect): Point {
  const center = getRectCenter(target);
  return center.y > y && center.y < y + height
    ? { x: center.x < x ? x : x + width, y: y + height / 2 }
    : {
        x: clampValue(center.x, x + TIP_INSET, x + width - TIP_INSET),
        y: clampValue(center.y, y, y + height),
      };
}

type Props = {
  controller: ViewportController;
  scene: Scene;
  children: ReactNode;
};

/** Shows `children` beside the selection, with a tip that points at it. */
export function SelectionCallout({ controller, scene, children }: Props) {
  const environment = useCalloutEnvironment(
    controller,
    scene,
    use(CanvasAreaContext),
  );
  const [size, setSize] = useState(ESTIMATED_SIZE);
  if (!environment) {
    return null;
  }
  const rect = positionCallout(size, environment);
  const tip = getTipPosition(rect, environment.target);

  return (
    <View
      testID="selection-callout"
      style={[
        styles.callout,
        {
          transform: [
            { translateX: Math.round(rect.x) },
            { translateY: Math.round(rect.y) },
          ],
        },
      ]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {getDistanceToRect(tip, environment.target) <= 2 * CALLOUT_GAP && (
        <Box
          position="absolute"
          left={tip.x - rect.x - TIP_SIZE / 2}
          top={tip.y - rect.y - TIP_SIZE / 2}
          width={TIP_SIZE}
          height={TIP_SIZE}
          rotate="45deg"
          zIndex={-1}
          backgroundColor="$callout"
          pointerEvents="none"
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { ...compositedLayerStyle, position: 'absolute', left: 0, top: 0 },
});
