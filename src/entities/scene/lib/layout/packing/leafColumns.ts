import type { Subtree } from '@abstract/records/subtree';

import type { SubtreeMetrics } from '../types';
import {
  createBlockPosition,
  encloseBlocks,
  hasManualOffset,
  hasManualPositions,
  stackBlocks,
} from './blocks';
import { separateBlocks } from './separateBlocks';
import type { Block, BlockPosition } from './types';

type LeafPosition = BlockPosition<SubtreeMetrics>;

/** The distance from a column's spine to its leaves. */
export const SPINE_INDENT = 14;

/** The width that a column reserves on either side. */
const COLUMN_MARGIN = 8;
/** A longer run of leaves is split into several columns. */
const MIN_SPLIT_LENGTH = 24;
/** Up to this count, major branches stay side by side. */
const MAX_MAJOR_ROW_LENGTH = 6;

function isLeaf(subtree: Subtree | undefined): boolean {
  return subtree?.visibleNodeCount === 1;
}

/** True for a leaf that is adjacent to another leaf. */
export function isColumnMember(
  siblings: readonly Subtree[],
  index: number,
  isRootLevel: boolean,
): boolean {
  return (
    (!isRootLevel || siblings.length > MAX_MAJOR_ROW_LENGTH) &&
    isLeaf(siblings[index]) &&
    (isLeaf(siblings[index - 1]) || isLeaf(siblings[index + 1]))
  );
}

/** A leaf with a manual offset leaves the spine, and has a connector of its own. */
function assignSpines(leaves: readonly LeafPosition[]): void {
  let spineEnd = 0;
  for (const leaf of leaves) {
    const portOffset = leaf.block.inputPort.y;
    if (hasManualOffset(leaf)) {
      leaf.spine = { length: portOffset, startsAtParent: true };
    } else {
      const length = leaf.y + portOffset - spineEnd;
      leaf.spine = { length, startsAtParent: spineEnd === 0 };
      spineEnd += length;
    }
  }
}

/** Returns a block whose origin is the top of the spine. */
function createColumn(leaves: readonly LeafPosition[]): Block {
  const { style, contourBefore } = (leaves[0] as LeafPosition).block;
  stackBlocks(leaves, style.siblingGap);
  for (const leaf of leaves) {
    leaf.crossOffset += contourBefore[1] ?? 0;
    leaf.x = SPINE_INDENT + leaf.manualOffset.x;
    leaf.y = leaf.crossOffset - leaf.block.inputPort.y + leaf.manualOffset.y;
  }
  if (leaves.some(hasManualPositions)) {
    separateBlocks(leaves, [], { x: 0, y: 1 });
  }
  assignSpines(leaves);

  let width = 0;
  let height = 0;
  for (const { block, crossOffset } of leaves) {
    const [end = 0, extent = 0] = block.contourAfter.slice(-2);
    width = Math.max(width, SPINE_INDENT + end);
    height = crossOffset + extent + COLUMN_MARGIN;
  }
  const bounds = { x: 0, y: 0, width: 0, height: 0 };
  const column: Block = {
    inputPort: { x: 0, y: 0 },
    contourBefore: [height, COLUMN_MARGIN],
    contourAfter: [height, width - COLUMN_MARGIN],
    bounds,
    ownBounds: bounds,
    bodies: [],
    hasManualPositions: false,
    childPositions: leaves,
  };
  encloseBlocks(column, leaves);
  return column;
}

/** Returns columns of nearly equal length, whose count grows with the square root of the run's. */
function splitRun(run: readonly LeafPosition[]): BlockPosition[] {
  const columnCount = Math.ceil(Math.sqrt(run.length / MIN_SPLIT_LENGTH));
  const getStart = (index: number) =>
    Math.ceil((index * run.length) / columnCount);
  return Array.from({ length: columnCount }, (_, index) =>
    createBlockPosition(
      createColumn(run.slice(getStart(index), getStart(index + 1))),
    ),
  );
}

/** Replaces each run of column members, which have direction `right`, by columns. */
export function groupLeaves(children: readonly LeafPosition[]): {
  positions: BlockPosition[];
  columns: BlockPosition[];
} {
  const positions: BlockPosition[] = [];
  const columns: BlockPosition[] = [];
  let runStart = 0;
  for (let index = 0; index <= children.length; index++) {
    const child = children[index];
    if (child?.block.direction !== 'right') {
      const runColumns = splitRun(children.slice(runStart, index));
      columns.push(...runColumns);
      positions.push(...runColumns, ...(child ? [child] : []));
      runStart = index + 1;
    }
  }
  return { positions, columns };
}

/** Moves the port of an only column from its spine towards its middle, by at most `maxDistance`. */
export function centerColumn(column: Block, maxDistance: number): void {
  const [height = 0, width = 0] = column.contourAfter;
  const x = Math.round(Math.max(0, Math.min(maxDistance, width / 2)));
  column.inputPort = { x, y: 0 };
  column.contourBefore = [height, COLUMN_MARGIN + x];
  column.contourAfter = [height, width - x];
}

/** Makes the positions of a column's leaves relative to the column's parent. */
export function ungroupLeaves(column: BlockPosition): void {
  for (const leaf of column.block.childPositions) {
    leaf.x += column.x;
    leaf.y += column.y;
    leaf.crossOffset = column.crossOffset - column.block.inputPort.x;
  }
}
