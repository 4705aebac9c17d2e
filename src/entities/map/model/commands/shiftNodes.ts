import {
  findShiftTarget,
  listSiblingRuns,
  type ShiftDirection,
  type ShiftTarget,
  type SiblingArrangement,
  type SiblingRun,
} from '../../lib/findShiftTarget';
import { combineCommands, mergeCommands } from './combineCommands';
import { moveNodes } from './moveCommands';
import { getLiveNode, getParentNode } from './recordChanges';
import { CommandError, type MapCommand } from './types';

const REJECTION_REASONS = {
  indent: 'noPreviousSibling',
  outdent: 'noGrandparent',
} as const;

type Move = ShiftTarget & Pick<SiblingRun, 'nodes'>;

/** Finds the index when it runs, because an earlier move can have changed it. */
function moveToTarget({
  nodes,
  parent,
  sibling,
  isBefore,
  side,
}: Move): MapCommand {
  return context => {
    const nodeIds = nodes.map(({ id }) => id);
    const movedIds = new Set(nodeIds);
    const siblingIds = getLiveNode(context, parent.id)
      .children.map(({ id }) => id)
      .filter(id => !movedIds.has(id));
    const endIndex = isBefore ? 0 : siblingIds.length;
    const index = sibling
      ? siblingIds.indexOf(sibling.id) + Number(!isBefore)
      : endIndex;
    return moveNodes({ nodeIds, parentId: parent.id, index, side })(context);
  };
}

/**
 * Groups `moves` so that a tree is linked once per batch. Those of one depth
 * write different records unless they share a parent of their target's depth.
 */
function batchMoves(moves: Move[]): Move[][] {
  const batches = new Map<string, Move[]>();
  const nextBatchIndexes = new Map<string, number>();
  for (const move of moves) {
    const parents = [move.parent, getParentNode(move.nodes[0])].filter(
      ({ depth }) => depth === move.parent.depth,
    );
    const batchIndex = Math.max(
      ...parents.map(({ id }) => nextBatchIndexes.get(id) ?? 0),
    );
    parents.forEach(({ id }) => nextBatchIndexes.set(id, batchIndex + 1));
    const key = `${move.parent.depth}/${batchIndex}`;
    const batch = batches.get(key) ?? [];
    batch.push(move);
    batches.set(key, batch);
  }
  return [...batches.values()];
}

/**
 * Moves top-level nodes, given in map order, by one level or one position.
 * All of them change level or none does.
 */
export function shiftNodes(
  nodeIds: readonly string[],
  direction: ShiftDirection,
  arrangement: SiblingArrangement,
): MapCommand {
  return context => {
    const nodes = nodeIds.map(nodeId => getLiveNode(context, nodeId));
    const moves = listSiblingRuns(nodes, arrangement).flatMap(run => {
      const target = findShiftTarget(run, direction, arrangement);
      if (!target && (direction === 'indent' || direction === 'outdent')) {
        getParentNode(run.nodes[0]);
        throw new CommandError(
          REJECTION_REASONS[direction],
          `nodeId ${run.nodes[0].id} cannot move in direction ${direction}`,
        );
      }
      return target ? { ...target, nodes: run.nodes } : [];
    });
    // Runs that go after the same node keep their order when the last moves first.
    const isReversed = direction === 'outdent' || direction === 'down';
    return combineCommands(
      ...batchMoves(isReversed ? moves.reverse() : moves).map(batch =>
        mergeCommands(batch.map(moveToTarget)),
      ),
    )(context);
  };
}
