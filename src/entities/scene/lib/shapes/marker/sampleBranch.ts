import type { BandSample } from '../../geometry/bands';
import { sampleNoise } from '../../geometry/noise';
import { getDistance } from '../../geometry/points';
import {
  getNormal,
  joinPolylines,
  listArcLengths,
  sampleLine,
} from '../../geometry/polylines';
import type { Point } from '../../geometry/types';
import {
  deriveWobble,
  getWobbleOffset,
  type Wobble,
} from '../../geometry/wobble';
import { routeConnector } from '../../layout/connectorRoutes';
import type { Connector } from '../../layout/connectors';
import {
  getInputPort,
  getOutputPort,
  orientVector,
} from '../../layout/nodeGeometry';
import type { SceneNode } from '../../layout/types';
import {
  getBranchWidths,
  ROOT_PORT_WIDTH,
  type BranchWidths,
} from './branchWidths';

/** `getWidth` takes the progress along `points`, in [0, 1]. */
type Section = { points: Point[]; getWidth: (progress: number) => number };

const TIP_LIFT = 3;
const TIP_LENGTH = 45;
const MAX_WIDTH_NOISE = 1.5;
/** A straight line needs few samples. Full wobble shortens their spacing by `SPACING_LOSS`. */
const MAX_SAMPLE_SPACING = 50;
const SPACING_LOSS = 0.7;
const MAX_DEVIATION = 0.3;

function createTaper(startWidth: number, endWidth: number) {
  return (progress: number) =>
    endWidth + (startWidth - endWidth) * (1 - progress) ** 1.5;
}

/** True when `connector` starts on a line that it shares with the preceding sibling. */
export function continuesSibling({ trunkOffset, spine }: Connector): boolean {
  return Boolean(trunkOffset) || spine?.startsAtParent === false;
}

function listConnectorSections(
  connector: Connector,
  end: Point,
  widths: BranchWidths,
  endWidth: number,
): Section[] {
  const startsAtParent = !continuesSibling(connector);
  const startWidth = connector.startsAtRoot ? ROOT_PORT_WIDTH : widths.start;
  return routeConnector(connector, end).map((points, index, { length }) => ({
    points,
    getWidth: createTaper(
      index === 0 && startsAtParent ? startWidth : widths.shared,
      index === length - 1 ? endWidth : widths.shared,
    ),
  }));
}

function sampleUnderline(node: SceneNode): Point[] {
  const left = getOutputPort(node, 'left');
  const right = getOutputPort(node, 'right');
  return node.direction === 'left'
    ? sampleLine(right, left)
    : sampleLine(left, right);
}

/** The underline of a leaf narrows to a tip that lifts off its line. */
function createUnderline(node: SceneNode, widths: BranchWidths): Section {
  const points = sampleUnderline(node);
  const { label, end, tip } = widths;
  if (node.treeNode.children.length > 0) {
    return { points, getWidth: progress => label + (end - label) * progress };
  }
  const tipX = getOutputPort(node).x;
  const tipLength = Math.min(TIP_LENGTH, node.width);
  return {
    points: points.map(({ x, y }) => ({
      x,
      y: y - TIP_LIFT * Math.max(0, 1 - Math.abs(tipX - x) / tipLength) ** 2,
    })),
    getWidth: progress => label + (tip - label) * progress ** 1.7,
  };
}

/** True when the line through `points` looks the same without the one at `index`. */
function isRedundant(
  points: Point[],
  index: number,
  maxLength: number,
): boolean {
  const start = points[index - 1] as Point;
  const { x, y } = points[index] as Point;
  const end = points[index + 1] as Point;
  const length = getDistance(start, end);
  const area =
    (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
  return length < maxLength && Math.abs(area) < MAX_DEVIATION * length;
}

/** Wobble leaves the ends of each section unchanged, where other branches join. */
function sampleSections(sections: Section[], wobble: Wobble): BandSample[] {
  const centerline = joinPolylines(sections.map(({ points }) => points));
  const maxSpacing = MAX_SAMPLE_SPACING * (1 - SPACING_LOSS * wobble.strength);
  const samples: BandSample[] = [];
  let startIndex = 0;
  sections.forEach(({ points, getWidth }, sectionIndex) => {
    const distances = listArcLengths(points);
    const lastIndex = points.length - 1;
    const length = distances[lastIndex] || 1;
    const sectionWobble = deriveWobble(wobble, sectionIndex);
    for (let index = sectionIndex > 0 ? 1 : 0; index <= lastIndex; index++) {
      if (
        index > 0 &&
        index < lastIndex &&
        isRedundant(points, index, maxSpacing)
      ) {
        index++;
      }
      const { x, y } = points[index] as Point;
      const distance = distances[index] as number;
      const normal = getNormal(centerline, startIndex + index);
      const offset = getWobbleOffset(sectionWobble, distance, length);
      const width = getWidth(distance / length);
      const isEnd = index === 0 || index === lastIndex;
      const noise = isEnd ? 0 : sampleNoise(sectionWobble.seed + 1, index / 2);
      samples.push({
        x: x + normal.x * offset,
        y: y + normal.y * offset,
        normal,
        width:
          width +
          noise * wobble.strength * Math.min(MAX_WIDTH_NOISE, width / 4),
      });
    }
    startIndex += lastIndex;
  });
  return samples;
}

/**
 * Returns the connector from the parent and the underline that continues it.
 * In direction `down`, the label separates them into two lines.
 */
export function sampleBranch(
  node: SceneNode,
  connector: Connector | null,
  wobble: Wobble,
): BandSample[][] {
  const widths = getBranchWidths(node.treeNode.depth);
  const { label, end, tip } = widths;
  const listSections = (endWidth: number) =>
    connector
      ? listConnectorSections(connector, getInputPort(node), widths, endWidth)
      : [];
  const lines: Section[][] =
    node.direction === 'down'
      ? [
          listSections(tip),
          [
            {
              points: sampleUnderline(node),
              getWidth: progress =>
                tip + (1.1 * end - tip) * Math.sin(Math.PI * progress),
            },
          ],
        ]
      : [[...listSections(label), createUnderline(node, widths)]];
  const bands = lines
    .filter(sections => sections.length > 0)
    .map(sections => sampleSections(sections, wobble));
  const start = bands[0]?.[0];
  if (
    start &&
    connector &&
    !connector.startsAtRoot &&
    !continuesSibling(connector)
  ) {
    // The first segment has already turned, but its edges must meet the parent's.
    const tangent = orientVector({ x: 1, y: 0 }, connector.direction);
    start.normal = { x: -tangent.y, y: tangent.x };
  }
  return bands;
}
