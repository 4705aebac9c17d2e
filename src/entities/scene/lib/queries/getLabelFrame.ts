import type { ElementReference } from '@abstract/records/tree';
import { INK_COLOR, RELATION_COLOR } from '@shared/config/mapColors';

import type { LabelFrame, Rect, Scene } from '../../model/types';
import { getRecordSeed } from '../geometry/noise';
import { createCenteredRect } from '../geometry/rects';
import { getNoteRotation, NOTE_TEXT_STYLE } from '../layout/layoutDecorations';
import { RELATION_TEXT_STYLE } from '../layout/layoutRelations';
import { getLabelAlign, getLabelRect } from '../layout/nodeGeometry';
import { getNodeStyle } from '../layout/nodeStyles';
import type { TextStyle } from '../text/types';
import { findDecoration, findRelation } from './findElements';

function createFrame(
  rect: Rect,
  { fontSize, lineHeight, maxWidth }: TextStyle,
  overrides: Partial<LabelFrame>,
): LabelFrame {
  return {
    ...rect,
    fontSize,
    lineHeight,
    maxWidth,
    textAlign: 'center',
    color: INK_COLOR,
    rotation: 0,
    ...overrides,
  };
}

/** Returns `null` for an element that is hidden or cannot have text. */
export function getLabelFrame(
  scene: Scene,
  { kind, id }: ElementReference,
): LabelFrame | null {
  if (kind === 'node') {
    const node = scene.nodesById.get(id);
    return node
      ? createFrame(getLabelRect(node), getNodeStyle(node.treeNode.depth), {
          textAlign: getLabelAlign(node),
        })
      : null;
  }
  if (kind === 'relation') {
    const route = findRelation(scene, id)?.getRoute();
    return route
      ? createFrame(route.labelBounds, RELATION_TEXT_STYLE, {
          color: RELATION_COLOR,
        })
      : null;
  }
  const decoration = findDecoration(scene, id);
  if (decoration?.record.kind !== 'note') {
    return null;
  }
  const size = scene.textEngine.measureText(
    decoration.record.text,
    NOTE_TEXT_STYLE,
  );
  return createFrame(
    createCenteredRect(decoration.position, size),
    NOTE_TEXT_STYLE,
    {
      rotation: getNoteRotation(getRecordSeed(decoration.record)),
    },
  );
}
