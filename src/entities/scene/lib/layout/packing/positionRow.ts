import { getDistance } from '../../geometry/points';
import {
  getOutputPortOffset,
  orientVector,
  TOP_PORT_GAP,
} from '../nodeGeometry';
import type { LayoutStyle, NodeStyle } from '../styles/types';
import { MAX_ROOT_FAN_COUNT } from '../trunks';
import type { GrowthDirection, SubtreeMetrics } from '../types';
import { arrangeOnArc } from './arrangeOnArc';
import { encloseBlocks, hasManualPositions, stackBlocks } from './blocks';
import { omitChildren } from './bodyTrees';
import { limitContour, mergeContours } from './contours';
import { separateRow } from './separateRow';
import type { BlockPosition, Contour } from './types';

/** The blocks on one side of a parent. */
export type Row = {
  parent: SubtreeMetrics;
  positions: readonly BlockPosition[];
  direction: GrowthDirection;
  isRootLevel: boolean;
  spacing: Pick<NodeStyle, 'siblingGap' | 'parentGap' | 'maxSpreadGap'>;
  /** The parent's other row, if that has been positioned. */
  oppositePositions?: readonly BlockPosition[];
};

const COLUMN_EXTRA_GAP = 8;
/** Half the width of a connector, with its wobble. */
const CONNECTOR_EXTENT = 3;

/** Stacks the row about the parent's port, and returns half of its length. */
function stackRow(
  { parent, positions, direction, isRootLevel }: Row,
  siblingGap: number,
  { onlyChildOffset }: LayoutStyle,
): number {
  stackBlocks(positions, siblingGap);
  const spread = Math.round((positions.at(-1)?.crossOffset ?? 0) / 2);
  const hasOnlyChildOffset =
    positions.length === 1 && !isRootLevel && direction !== 'down';
  const shift = hasOnlyChildOffset
    ? onlyChildOffset
    : Math.round(spread * (parent.spreadBias - 1));
  positions.forEach(position => (position.crossOffset += shift));
  return spread;
}

function resolveCollisions({
  parent,
  positions,
  direction,
  oppositePositions = [],
}: Row): void {
  const obstacles = [omitChildren(parent), ...oppositePositions];
  separateRow(positions, obstacles, orientVector({ x: 0, y: 1 }, direction));
}

/**
 * Returns one side of the blocks, which start `rowStart` from the parent's input
 * port, and of their connectors. Stacked blocks do not overlap, so a block adds
 * only the steps that lie beyond the ends of the blocks outside it.
 */
function getRowContour(
  positions: readonly BlockPosition[],
  sign: -1 | 1,
  portDistance: number,
  rowStart: number,
): Contour {
  const outerIndex = sign < 0 ? 0 : positions.length - 1;
  const outerOffset =
    sign * (positions[outerIndex] as BlockPosition).crossOffset;
  const steps = [
    portDistance,
    0,
    rowStart,
    Math.max(0, outerOffset) + CONNECTOR_EXTENT,
  ];
  let rowEnd = -Infinity;
  for (
    let index = outerIndex;
    index >= 0 && index < positions.length;
    index -= sign
  ) {
    const { block, crossOffset } = positions[index] as BlockPosition;
    const contour = sign < 0 ? block.contourBefore : block.contourAfter;
    for (let stepIndex = 0; stepIndex < contour.length; stepIndex += 2) {
      const end = contour[stepIndex] as number;
      if (end > rowEnd) {
        steps.push(
          end + rowStart,
          (contour[stepIndex + 1] as number) + sign * crossOffset,
        );
        rowEnd = end;
      }
    }
  }
  return steps;
}

function extendContours(
  { parent, positions }: Row,
  portDistance: number,
  rowStart: number,
  { maxContourStepCount }: LayoutStyle,
): void {
  const extendContour = (contour: Contour, sign: -1 | 1) =>
    limitContour(
      mergeContours(
        contour,
        getRowContour(positions, sign, portDistance, rowStart),
      ),
      maxContourStepCount,
    );
  parent.contourBefore = extendContour(parent.contourBefore, -1);
  parent.contourAfter = extendContour(parent.contourAfter, 1);
}

/** Positions the blocks of `row` beside their parent, which then contains them. */
export function positionRow(row: Row, layoutStyle: LayoutStyle): void {
  const { parent, positions, direction, isRootLevel, spacing } = row;
  const siblingGap =
    spacing.siblingGap + (direction === 'down' ? COLUMN_EXTRA_GAP : 0);
  const spread = stackRow(row, siblingGap, layoutStyle);
  const gap =
    spacing.parentGap -
    (direction === 'down' ? TOP_PORT_GAP : 0) +
    Math.round(
      Math.min(spread * layoutStyle.spreadGapRatio, spacing.maxSpreadGap),
    );
  const arcGaps =
    isRootLevel &&
    layoutStyle.hasMajorArc &&
    direction !== 'down' &&
    positions.length <= MAX_ROOT_FAN_COUNT
      ? arrangeOnArc(positions, parent.box, spacing)
      : undefined;

  const port = getOutputPortOffset(
    parent.box,
    parent.style,
    direction,
    isRootLevel,
  );
  positions.forEach((position, index) => {
    const { block, crossOffset, manualOffset } = position;
    const { x, y } = orientVector(
      { x: arcGaps?.[index] ?? gap, y: crossOffset },
      direction,
    );
    position.x = port.x + x - block.inputPort.x + manualOffset.x;
    position.y = port.y + y - block.inputPort.y + manualOffset.y;
  });
  if (parent.hasManualPositions || positions.some(hasManualPositions)) {
    resolveCollisions(row);
  }
  encloseBlocks(parent, positions);
  if (!isRootLevel) {
    const portDistance = getDistance(parent.inputPort, port);
    extendContours(row, portDistance, portDistance + gap, layoutStyle);
  }
}
