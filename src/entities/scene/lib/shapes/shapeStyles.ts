import type { BranchStyle, PaperColor } from '@abstract/records/types';

import { getRecordSeed } from '../geometry/noise';
import type { Rect } from '../geometry/types';
import { createWobble, type Wobble } from '../geometry/wobble';
import type { Connector } from '../layout/connectors';
import type { NodeStyle } from '../layout/styles/types';
import type { MeasureContext, Scene, SceneNode } from '../layout/types';
import { createBranchShapes } from './branchShapes';
import { createRootLoopShapes } from './loopShapes';
import { createInkRootShapes } from './marker/createInkRootShapes';
import { createMarkerBranchShapes } from './marker/createMarkerBranchShapes';
import type { Shape, ShapesByPass } from './types';

/** Everything but layout in which two branch styles differ. */
type ShapeStyle = {
  createRootShapes: (rect: Rect, style: NodeStyle, wobble: Wobble) => Shape[];
  createBranchShapes: (
    node: SceneNode,
    connector: Connector | null,
    wobble: Wobble,
    paperColor: PaperColor,
  ) => ShapesByPass;
  /** Whether the marker highlights the label of a major branch. */
  hasMajorSwipes: boolean;
  hasStripedTape: boolean;
  /** Above 1, lines are smoother in the middle of the wobble range. */
  wobbleExponent: number;
};

const SHAPE_STYLES: Record<BranchStyle, ShapeStyle> = {
  pen: {
    createRootShapes: createRootLoopShapes,
    createBranchShapes,
    hasMajorSwipes: true,
    hasStripedTape: false,
    wobbleExponent: 1,
  },
  marker: {
    createRootShapes: createInkRootShapes,
    createBranchShapes: createMarkerBranchShapes,
    hasMajorSwipes: false,
    hasStripedTape: true,
    wobbleExponent: 1.7,
  },
};

export function getShapeStyle({ layoutStyle }: MeasureContext): ShapeStyle {
  return SHAPE_STYLES[layoutStyle.name];
}

export function getRecordWobble(
  scene: Scene,
  record: { mapId: string; id: string },
): Wobble {
  const { seed, strength } = createWobble(
    getRecordSeed(record),
    scene.tree.map.wobble,
  );
  return { seed, strength: strength ** getShapeStyle(scene).wobbleExponent };
}
