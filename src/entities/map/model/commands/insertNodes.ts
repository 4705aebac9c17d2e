import { MAX_NODE_TEXT_LENGTH } from '@abstract/records/limits';
import type { Outline, OutlineNode } from '@abstract/records/outline';
import type { NodeSide, RecordChange } from '@abstract/records/types';

import { getTree } from '../../lib/buildTree';
import { DEFAULT_NODE_FIELDS } from '../../lib/defaultNodeFields';
import { createDecorationInsert } from './decorationCommands';
import { assertNodeCount, assertNodeDepth, validateText } from './limitChecks';
import {
  createIncidentalUpdate,
  createInsert,
  getLiveNode,
  getParentNode,
} from './recordChanges';
import { createRelationInsert } from './relationCommands';
import { createRootChildStyleAllocator } from './rootChildStyle';
import { allocateOrders } from './siblingOrder';
import type { MapCommand } from './types';

type InsertPosition = {
  parentId: string;
  /** Index among the parent's children. Defaults to the end. */
  index?: number;
};

/**
 * Inserts `outline` with new ids. A relation with an unknown key, to the node
 * itself, between a parent and its child, or a duplicate is skipped.
 */
export function insertOutline({
  parentId,
  parentKey,
  index,
  outline,
}: InsertPosition & {
  outline: Outline;
  /** The key by which `outline.relations` refer to the parent. */
  parentKey?: string;
}): MapCommand {
  return context => {
    const tree = getTree(context.document);
    const parent = getLiveNode(context, parentId);
    const { firstOrder, orderStep, renumberChanges } = allocateOrders(
      context,
      parent.children,
      index,
      outline.nodes.length,
    );
    const allocateStyle = createRootChildStyleAllocator(
      parent.parent ? [] : parent.children,
    );
    const changes: RecordChange[] = [
      ...renumberChanges,
      ...createIncidentalUpdate(context, 'nodes', parent.record, {
        collapsed: false,
      }),
    ];
    const nodesByKey = new Map<
      string | undefined,
      { id: string; parentId: string | null }
    >([[parentKey, parent.record]]);
    let nodeCount = tree.root.descendantCount + 1;

    const insertSubtree = (
      node: OutlineNode,
      nodeParentId: string,
      order: number,
      depth: number,
    ) => {
      assertNodeCount(++nodeCount);
      assertNodeDepth(depth);
      const fields = {
        ...DEFAULT_NODE_FIELDS,
        id: context.createId(),
        parentId: nodeParentId,
        order,
        text: validateText(node.text, MAX_NODE_TEXT_LENGTH),
        collapsed: node.collapsed ?? false,
        markerColor: node.markerColor ?? null,
        ...(depth === 1 && allocateStyle(node)),
      };
      nodesByKey.set(node.key, fields);
      changes.push(createInsert(context, 'nodes', fields));
      node.decorations?.forEach(decoration =>
        changes.push(
          createDecorationInsert(context, {
            ...decoration,
            id: context.createId(),
            nodeId: fields.id,
          }),
        ),
      );
      node.children.forEach((child, childIndex) =>
        insertSubtree(child, fields.id, childIndex, depth + 1),
      );
    };
    outline.nodes.forEach((node, nodeIndex) =>
      insertSubtree(
        node,
        parent.id,
        firstOrder + nodeIndex * orderStep,
        parent.depth + 1,
      ),
    );

    const relationKeys = new Set<string>();
    for (const { fromKey, toKey, label } of outline.relations) {
      const from = nodesByKey.get(fromKey);
      const to = nodesByKey.get(toKey);
      const relationKey = `${from?.id}/${to?.id}`;
      if (
        from &&
        to &&
        from !== to &&
        from.parentId !== to.id &&
        to.parentId !== from.id &&
        !relationKeys.has(relationKey)
      ) {
        relationKeys.add(relationKey);
        changes.push(
          createRelationInsert(context, {
            id: context.createId(),
            fromNodeId: from.id,
            toNodeId: to.id,
            label,
          }),
        );
      }
    }
    return changes;
  };
}

type NewNode = { nodeId: string; text?: string; side?: NodeSide };

export function addChildNode({
  nodeId,
  text = '',
  side,
  ...position
}: InsertPosition & NewNode): MapCommand {
  const command = insertOutline({
    ...position,
    outline: { nodes: [{ text, side, children: [] }], relations: [] },
  });
  return context => command({ ...context, createId: () => nodeId });
}

/** Adds a node directly after node `siblingId`. */
export function addSiblingNode({
  siblingId,
  ...newNode
}: NewNode & { siblingId: string }): MapCommand {
  return context => {
    const sibling = getLiveNode(context, siblingId);
    const parent = getParentNode(sibling);
    return addChildNode({
      ...newNode,
      parentId: parent.id,
      index: parent.children.indexOf(sibling) + 1,
    })(context);
  };
}
