import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { getLinkUrl } from '@abstract/records/links';
import { ORIGIN } from '@entities/scene/lib/geometry/points';
import { getDisplayText } from '@entities/scene/lib/layout/labelContent';
import { getLabelRect } from '@entities/scene/lib/layout/nodeGeometry';
import { listNodesInRect } from '@entities/scene/lib/layout/queries/findNodes';
import type { Scene, SceneNode } from '@entities/scene/lib/layout/types';
import { listSceneDrawables } from '@entities/scene/lib/shapes/drawables/sceneDrawables';
import { createTextShapes } from '@entities/scene/lib/shapes/textShapes';
import type { Drawable } from '@entities/scene/lib/shapes/types';
import { isRightToLeft } from '@entities/scene/lib/text/unicode';
import { INK_COLOR } from '@shared/config/mapColors';

import { removeFills } from './removeFills';
import type { MapView } from './types';

type Options = { savesInk: boolean; hasBlanks?: boolean; hasHints?: boolean };

/** A label of one character gets no hint, which would be the answer. */
function createHintDrawable(scene: Scene, node: SceneNode): Drawable {
  const text = getDisplayText(node.treeNode.record);
  const graphemes = [...splitGraphemes(text.trim())];
  const hint =
    graphemes.length > 1 && graphemes.find(item => /[\p{L}\p{N}]/u.test(item));
  return {
    key: `hint ${node.id}`,
    position: ORIGIN,
    bounds: node,
    createShapes: () => ({
      label: createTextShapes(hint || '', scene.textEngine, {
        rect: getLabelRect(node),
        style: node.style,
        color: INK_COLOR,
        align: isRightToLeft(text) ? 'right' : 'left',
      }),
    }),
  };
}

/** `hasBlanks` omits the labels below the root's children, and keeps their space. */
export function createMapView(
  scene: Scene,
  { savesInk, hasBlanks, hasHints }: Options,
): MapView {
  const blankNodeIds = new Set(
    (hasBlanks ? scene.nodes : [])
      .filter(node => node.treeNode.depth > 1)
      .map(({ id }) => id),
  );
  return {
    listDrawables(region) {
      const drawables = listSceneDrawables(scene, region, {
        blankNodeIds,
      }).concat(
        (hasHints ? listNodesInRect(scene, region) : [])
          .filter(({ id }) => blankNodeIds.has(id))
          .map(node => createHintDrawable(scene, node)),
      );
      return savesInk ? drawables.map(removeFills) : drawables;
    },
    listLinks: region =>
      listNodesInRect(scene, region).flatMap(node => {
        const url = getLinkUrl(node.treeNode.record);
        return url && !blankNodeIds.has(node.id) ? { url, rect: node } : [];
      }),
  };
}
