import type { TreeNode } from '@abstract/records/tree';
import { editorActions } from '@entities/editor/model/editorSlice';
import { selectSelectedIds } from '@entities/editor/model/selectionSelectors';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { getTree } from '@entities/map/lib/buildTree';
import {
  extractDecoration,
  extractOutline,
  findExceededLimit,
} from '@entities/map/lib/extractOutline';
import { groupSiblings } from '@entities/map/lib/groupSiblings';
import { combineCommands } from '@entities/map/model/commands/combineCommands';
import { insertOutline } from '@entities/map/model/commands/insertNodes';
import {
  getLiveNode,
  getLiveRecord,
  getParentNode,
} from '@entities/map/model/commands/recordChanges';
import {
  CommandError,
  type ElementIds,
  type MapCommand,
} from '@entities/map/model/commands/types';
import { executeCommand } from '@entities/map/model/executeCommand';
import type { AppThunk } from '@shared/lib/store/types';

import { insertDecorations } from '../lib/insertDecorations';
import { listInsertedElements } from '../lib/listInsertedElements';

/** The copies of siblings follow the last of them, each on its original's side. */
function duplicateElements({ nodeIds, decorationIds }: ElementIds): MapCommand {
  return context => {
    const duplicateSiblings = (nodes: TreeNode[]) => {
      const lastNode = nodes.at(-1) as TreeNode;
      const parent = getParentNode(lastNode);
      const exceededLimit = findExceededLimit(nodes);
      if (exceededLimit) {
        throw new CommandError(
          exceededLimit,
          `a child of parentId ${parent.id} exceeds ${exceededLimit}`,
        );
      }
      const outline = extractOutline(getTree(context.document), nodes);
      return insertOutline({
        parentId: parent.id,
        index: parent.children.indexOf(lastNode) + 1,
        outline: {
          ...outline,
          nodes: outline.nodes.map((node, index) => ({
            ...node,
            side: nodes[index]?.side,
          })),
        },
      });
    };
    const decorations = decorationIds.map(id =>
      getLiveRecord(context, 'decorations', id),
    );
    return combineCommands(
      ...groupSiblings(nodeIds.map(id => getLiveNode(context, id))).map(
        duplicateSiblings,
      ),
      ...[...new Set(decorations.map(({ nodeId }) => nodeId))].map(ownerId =>
        insertDecorations(
          ownerId,
          decorations
            .filter(({ nodeId }) => nodeId === ownerId)
            .map(extractDecoration),
        ),
      ),
    )(context);
  };
}

/** Selects the copies, and leaves the clipboard as it is. */
export function duplicateSelection(): AppThunk {
  return (dispatch, getState) => {
    const command = duplicateElements(selectSelectedIds(getState()));
    const result = dispatch(
      executeCommand(command, undefined, { copiesSavedContent: true }),
    );
    if (result.isApplied && result.changes.length > 0) {
      dispatch(editorActions.closeTextEdit());
      dispatch(
        selectionActions.setElements(listInsertedElements(result.changes)),
      );
    }
  };
}
