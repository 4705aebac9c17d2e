import { INK_COLOR, MARKER_COLOR_VALUES } from '@shared/config/mapColors';

import { getRandomValue } from '../geometry/noise';
import { createRibbonPath, createSmoothPath } from '../geometry/paths';
import { addVector } from '../geometry/points';
import { joinPolylines, sampleLine } from '../geometry/polylines';
import type { Point } from '../geometry/types';
import { applyWobble, deriveWobble, type Wobble } from '../geometry/wobble';
import { routeConnector } from '../layout/connectorRoutes';
import type { Connector } from '../layout/connectors';
import { getInputPort, getOutputPort } from '../layout/nodeGeometry';
import type { SceneNode } from '../layout/types';
import { createPenLine, getTaperRatio } from './lineShapes';
import type { Shape } from './types';

const MAJOR_MARKER = { startWidth: 17, endWidth: 6, opacity: 0.68 };
/** The number of underline points over which a major marker continues. */
const MAJOR_MARKER_OVERRUN = 3;
const MINOR_MARKER = {
  widthPerPenWidth: 3.7,
  offset: { x: 0.7, y: 1.3 },
  opacity: 0.5,
};
/** Above this wobble strength, lines get a faint second pass. */
const SECOND_PASS_THRESHOLD = 0.55;

function createMarkerLine(
  points: Point[],
  node: SceneNode,
  color: string,
  wobble: Wobble,
): Shape {
  const { depth } = node.treeNode;
  const centerline = applyWobble(points, {
    ...deriveWobble(wobble, 3),
    strength: wobble.strength * 0.4,
  });
  if (depth === 1 && node.parent && node.trunkOffset === null && !node.spine) {
    const { startWidth, endWidth, opacity } = MAJOR_MARKER;
    const getWidth = (distance: number, length: number) =>
      (endWidth + (startWidth - endWidth) * (1 - distance / (length || 1))) *
      getTaperRatio(length - distance, 60);
    return {
      path: createRibbonPath(centerline, getWidth),
      fill: color,
      opacity,
    };
  }
  const { widthPerPenWidth, offset, opacity } = MINOR_MARKER;
  const width = node.style.penWidth * widthPerPenWidth;
  return {
    path: createRibbonPath(
      centerline.map(point => addVector(point, offset)),
      distance => width * getTaperRatio(distance, 22),
    ),
    fill: color,
    opacity,
  };
}

function sampleUnderline(node: SceneNode, wobble: Wobble): Point[] {
  const isLeftward = node.direction === 'left';
  const end = getOutputPort(node, isLeftward ? 'left' : 'right');
  if (node.treeNode.children.length === 0) {
    end.y += getRandomValue(wobble.seed, 2) * wobble.strength * 2;
  }
  return sampleLine(getOutputPort(node, isLeftward ? 'right' : 'left'), end);
}

/** Returns the connector from the parent and the underline that continues it. */
export function createBranchShapes(
  node: SceneNode,
  connector: Connector | null,
  wobble: Wobble,
): { marker: Shape[]; ink: Shape[] } {
  const { depth, markerColor, children } = node.treeNode;
  const width = node.style.penWidth;
  const isDownward = node.direction === 'down';
  const inputPort = getInputPort(node);
  const sections = connector
    ? routeConnector(connector, inputPort)
    : [[inputPort]];
  const connectorPointCount = joinPolylines(sections).length;
  const underline = sampleUnderline(node, wobble);
  if (!isDownward) {
    sections.push(joinPolylines([sections.pop() ?? [], underline]));
  }
  const line = joinPolylines(
    sections.map((points, index) =>
      applyWobble(points, deriveWobble(wobble, index)),
    ),
  );
  const ink = [
    createPenLine(line, {
      width,
      wobble,
      endTaper: isDownward || children.length > 0 ? 0 : 26,
    }),
  ];
  const markerLines = [
    depth === 1
      ? line.slice(0, connectorPointCount + MAJOR_MARKER_OVERRUN)
      : line,
  ];

  if (isDownward) {
    const points = applyWobble(underline, {
      ...wobble,
      strength: wobble.strength * 0.6,
    });
    ink.push(
      createPenLine(points, { width, wobble, startTaper: 12, endTaper: 24 }),
    );
    if (depth > 1) {
      markerLines.push(points);
    }
  }
  if (wobble.strength > SECOND_PASS_THRESHOLD) {
    ink.push({
      path: createSmoothPath(
        applyWobble(
          joinPolylines(sections),
          deriveWobble({ ...wobble, strength: wobble.strength * 0.6 }, 4),
        ),
      ),
      stroke: INK_COLOR,
      strokeWidth: width * 0.5,
      opacity: wobble.strength - SECOND_PASS_THRESHOLD,
    });
  }
  const marker = markerColor
    ? markerLines.map(points =>
        createMarkerLine(
          points,
          node,
          MARKER_COLOR_VALUES[markerColor],
          wobble,
        ),
      )
    : [];
  return { marker, ink };
}
