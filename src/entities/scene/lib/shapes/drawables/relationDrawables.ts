import { RELATION_COLOR } from '@shared/config/mapColors';

import { hashText } from '../../geometry/noise';
import { ORIGIN, subtractPoints } from '../../geometry/points';
import { getPolylineLength } from '../../geometry/polylines';
import {
  getBoundingRect,
  inflateRect,
  rectsIntersect,
  translateRect,
} from '../../geometry/rects';
import type { CubicCurve, Point, Rect } from '../../geometry/types';
import { RELATION_TEXT_STYLE } from '../../layout/relations/computeRoute';
import { listCrossedLabels } from '../../layout/relations/createObstacleProbe';
import type { RelationRoute, Scene, SceneRelation } from '../../layout/types';
import {
  type ArrowSection,
  createSectionShapes,
  splitArrow,
} from '../relationShapes';
import { getRecordWobble } from '../shapeStyles';
import { createTextShapes } from '../textShapes';
import type { Drawable } from '../types';
import { PAINT_MARGIN } from './createNodeDrawable';
import { createDrawableKey } from './drawableKeys';

/** A long line is split, so that a region gets only the sections and gaps in it. */
const MAX_SECTION_LENGTH = 480;

/** A route's line without its gaps. Points are relative to `position`; bounds are not. */
type Line = {
  /** The part of `key` that does not depend on the route. */
  recordKey: string;
  key: string;
  position: Point;
  sections: (ArrowSection & { bounds: Rect })[];
};

const lineCache = new WeakMap<RelationRoute, Line>();

function getLine(scene: Scene, { record, getRoute }: SceneRelation): Line {
  const route = getRoute();
  const recordKey = createDrawableKey(scene, record, []);
  const cachedLine = lineCache.get(route);
  if (cachedLine?.recordKey === recordKey) {
    return cachedLine;
  }
  const [start] = route.curve;
  const position = { x: Math.round(start.x), y: Math.round(start.y) };
  const curve = route.curve.map(point =>
    subtractPoints(point, position),
  ) as CubicCurve;
  const sections = splitArrow(
    curve,
    getRecordWobble(scene, record),
    Math.ceil(getPolylineLength(curve) / MAX_SECTION_LENGTH),
  ).map(({ points, startDistance, hasArrowhead }) => ({
    points,
    startDistance,
    hasArrowhead,
    bounds: translateRect(
      inflateRect(getBoundingRect(points), PAINT_MARGIN),
      position,
    ),
  }));
  const key = `${recordKey} ${hashText(JSON.stringify(curve))}`;
  const line = { recordKey, key, position, sections };
  lineCache.set(route, line);
  return line;
}

/** The line is interrupted at the labels that its route could not avoid. */
function createSectionDrawable(
  scene: Scene,
  { record }: SceneRelation,
  { key, position }: Line,
  section: Line['sections'][number],
): Drawable {
  const gaps = listCrossedLabels(scene, section.points, position);
  return {
    key: `${key} ${Math.round(section.startDistance)} ${JSON.stringify(gaps)}`,
    position,
    bounds: section.bounds,
    createShapes: () => ({
      foreground: createSectionShapes(
        section,
        getRecordWobble(scene, record),
        gaps,
      ),
    }),
  };
}

export function createRelationLabelDrawable(
  scene: Scene,
  { record, getRoute }: SceneRelation,
): Drawable {
  const { labelBounds } = getRoute();
  const { label: text = '' } = record;
  const position = {
    x: Math.round(labelBounds.x),
    y: Math.round(labelBounds.y),
  };
  const rect = translateRect(labelBounds, subtractPoints(ORIGIN, position));
  return {
    key: createDrawableKey(scene, record, [rect]),
    position,
    bounds: inflateRect(labelBounds, PAINT_MARGIN),
    text,
    createShapes: () => ({
      foreground: createTextShapes(text, scene.textEngine, {
        rect,
        style: RELATION_TEXT_STYLE,
        color: RELATION_COLOR,
      }),
    }),
  };
}

/** Returns the sections of the line and the label that lie in `region`. */
export function listRelationDrawables(
  scene: Scene,
  relation: SceneRelation,
  region: Rect,
  omitsLabel: boolean,
): Drawable[] {
  const route = relation.getRoute();
  const line = getLine(scene, relation);
  const drawables = line.sections
    .filter(({ bounds }) => rectsIntersect(bounds, region))
    .map(section => createSectionDrawable(scene, relation, line, section));
  if (
    relation.record.label &&
    !omitsLabel &&
    rectsIntersect(inflateRect(route.labelBounds, PAINT_MARGIN), region)
  ) {
    drawables.push(createRelationLabelDrawable(scene, relation));
  }
  return drawables;
}
