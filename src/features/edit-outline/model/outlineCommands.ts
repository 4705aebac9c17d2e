import type { RecordChange } from '@abstract/records/types';
import { getTree } from '@entities/map/lib/buildTree';
import { isUnreferencedLeaf } from '@entities/map/lib/isUnreferencedLeaf';
import { combineCommands } from '@entities/map/model/commands/combineCommands';
import { appendNodeContent } from '@entities/map/model/commands/contentCommands';
import { transferDecorations } from '@entities/map/model/commands/decorationCommands';
import { dissolveRelations } from '@entities/map/model/commands/dissolveRelations';
import { getScopeNode } from '@entities/map/model/commands/focusScope';
import { addChildNode } from '@entities/map/model/commands/insertNodes';
import { moveNodes } from '@entities/map/model/commands/moveCommands';
import {
  deleteNode,
  setNodeText,
} from '@entities/map/model/commands/nodeCommands';
import {
  createUpdate,
  getLiveNode,
} from '@entities/map/model/commands/recordChanges';
import type { MapCommand } from '@entities/map/model/commands/types';
import type { TextRange } from '@shared/lib/text/findInsertedRange';

/**
 * Deletes the `selection` of the text, and moves what follows it into a new
 * next sibling, or into a new first child for the root. When nothing precedes
 * it, that text stays with `nodeId`, and so with its decorations, and the new
 * node is inserted before it.
 */
export function splitNode(
  nodeId: string,
  selection: TextRange,
  newNodeId: string,
): MapCommand {
  return context => {
    const node = getScopeNode(context, nodeId);
    const head = node.record.text.slice(0, selection.start);
    const tail = node.record.text.slice(selection.end);
    const isAtStart = head === '' && tail !== '';
    return combineCommands(
      setNodeText(nodeId, isAtStart ? tail : head),
      addChildNode({
        nodeId: newNodeId,
        text: isAtStart ? head : tail,
        precedesSibling: isAtStart,
        parentId: (node.parent ?? node).id,
        index: node.parent
          ? node.parent.children.indexOf(node) + Number(!isAtStart)
          : 0,
      }),
    )(context);
  };
}

/** Moves the ends of relations from one node to another, where they stay valid. */
function transferRelations(fromId: string, nodeId: string): MapCommand {
  return context => {
    const { relations } = getTree(context.document);
    const usedEnds = new Set(
      relations.map(record => `${record.fromNodeId}/${record.toNodeId}`),
    );
    const getEnd = (id: string) =>
      getLiveNode(context, id === fromId ? nodeId : id);
    const changes: RecordChange[] = [];
    const invalidRelations: Parameters<typeof dissolveRelations>[1] = [];
    for (const record of relations) {
      if (record.fromNodeId !== fromId && record.toNodeId !== fromId) {
        continue;
      }
      const from = getEnd(record.fromNodeId);
      const to = getEnd(record.toNodeId);
      if (
        from === to ||
        from.parent === to ||
        to.parent === from ||
        usedEnds.has(`${from.id}/${to.id}`)
      ) {
        invalidRelations.push({ record, nodeId });
      } else {
        changes.push(
          ...createUpdate(context, 'relations', record, {
            fromNodeId: from.id,
            toNodeId: to.id,
          }),
        );
      }
    }
    return [...changes, ...dissolveRelations(context, invalidRelations)];
  };
}

/**
 * Gives the first node the text, children, decorations and relations of the
 * second. A first node that holds nothing is deleted instead.
 */
export function joinNodes(firstId: string, secondId: string): MapCommand {
  return context => {
    const first = getLiveNode(context, firstId);
    const second = getLiveNode(context, secondId);
    if (
      !first.record.text &&
      isUnreferencedLeaf(getTree(context.document), first)
    ) {
      return deleteNode(firstId)(context);
    }
    return combineCommands(
      appendNodeContent(firstId, second.record),
      transferDecorations(secondId, firstId),
      moveNodes({
        nodeIds: second.children.map(({ id }) => id),
        parentId: firstId,
        index: second.parent === first ? 0 : undefined,
      }),
      transferRelations(secondId, firstId),
      deleteNode(secondId),
    )(context);
  };
}
