import type { ElementReference } from '@abstract/records/tree';
import { INK_COLOR, RELATION_COLOR } from '@shared/config/mapColors';

import type { LabelFrame, Rect, Scene, SceneRelation } from '../../model/types';
import { getRecordSeed } from '../geometry/noise';
import { getCurvePoint } from '../geometry/polylines';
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

/** The placeholder of an empty label extends away from the curve. */
function getRelationLabelFrame({
  record,
  getRoute,
}: SceneRelation): LabelFrame {
  const { curve, labelBounds } = getRoute();
  const placeholderAlign =
    labelBounds.x > getCurvePoint(curve, 0.5).x ? 'left' : 'right';
  return createFrame(labelBounds, RELATION_TEXT_STYLE, {
    color: RELATION_COLOR,
    textAlign: record.label ? 'center' : placeholderAlign,
  });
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
    const relation = findRelation(scene, id);
    return relation ? getRelationLabelFrame(relation) : null;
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
