import { View } from 'react-native';

import { inflateRect } from '@entities/scene/lib/geometry/rects';
import type { Rect } from '@entities/scene/lib/geometry/types';
import { listDecorationsInRect } from '@entities/scene/lib/layout/queries/findElements';
import { listSubtreesInRect } from '@entities/scene/lib/layout/queries/findNodes';
import type { Scene } from '@entities/scene/lib/layout/types';
import {
  NOTE_COLOR_VALUES,
  UNCOLORED_MARKER_COLOR,
} from '@shared/config/mapColors';
import { Path, Svg } from '@shared/ui/svgElements';

import { createPlainConnectorPath } from '../../lib/createPlainConnectorPath';
import { convertToMapRect } from '../../lib/viewportMath';
import type { ViewportController } from '../../model/createViewportController';
import { useSettledViewport } from '../../model/useSettledViewport';
import { getMapSpaceLayout } from '../mapSpaceLayout';
import { MapSpaceView } from '../MapSpaceView';
import { PlainLabel } from './PlainLabel';

const MAP_ORIGIN = { x: 0, y: 0, width: 0, height: 0 };
/** In screen pixels. A pan shows this much before the viewport settles. */
const OVERSCAN = 400;

type Props = { controller: ViewportController; scene: Scene; area: Rect };

/** The nodes, connectors and sticky notes near the viewport, drawn without Skia. */
export function PlainMap({ controller, scene, area }: Props) {
  const viewport = useSettledViewport(controller);
  const rect = convertToMapRect(viewport, inflateRect(area, OVERSCAN));
  const { x, y, width, height } = rect;
  const nodes = listSubtreesInRect(scene.root, rect);

  return (
    <MapSpaceView controller={controller} rect={MAP_ORIGIN}>
      <View aria-hidden testID="plain-map">
        <View style={getMapSpaceLayout(rect)}>
          <Svg
            width={width}
            height={height}
            viewBox={`${x} ${y} ${width} ${height}`}
          >
            <Path
              d={nodes.map(createPlainConnectorPath).join('')}
              fill="none"
              stroke={UNCOLORED_MARKER_COLOR}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        {nodes.map(node => (
          <PlainLabel
            key={node.id}
            scene={scene}
            element={node}
            bounds={node}
            text={node.treeNode.record.text}
          />
        ))}
        {listDecorationsInRect(scene, rect).map(
          decoration =>
            decoration.record.kind === 'note' && (
              <PlainLabel
                key={decoration.id}
                scene={scene}
                element={decoration}
                bounds={decoration.bounds}
                text={decoration.record.text}
                fillColor={NOTE_COLOR_VALUES[decoration.record.color]}
              />
            ),
        )}
      </View>
    </MapSpaceView>
  );
}
