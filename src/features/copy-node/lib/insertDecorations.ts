import type { OutlineDecoration } from '@abstract/records/outline';
import { createDecorationCopies } from '@entities/map/model/commands/decorationBatches';
import { getLiveNode } from '@entities/map/model/commands/recordChanges';
import type { MapCommand } from '@entities/map/model/commands/types';

const COPY_OFFSET = 24;

/** Attaches copies to the node, shifted together until none hides its original. */
export function insertDecorations(
  nodeId: string,
  decorations: OutlineDecoration[] = [],
): MapCommand {
  return context => {
    const usedPositions = new Set(
      getLiveNode(context, nodeId).decorations.map(
        ({ dx, dy }) => `${dx},${dy}`,
      ),
    );
    let offset = 0;
    while (
      decorations.some(({ dx, dy }) =>
        usedPositions.has(`${dx + offset},${dy + offset}`),
      )
    ) {
      offset += COPY_OFFSET;
    }
    return createDecorationCopies(
      context,
      nodeId,
      decorations.map(decoration => ({
        ...decoration,
        dx: decoration.dx + offset,
        dy: decoration.dy + offset,
      })),
    );
  };
}
