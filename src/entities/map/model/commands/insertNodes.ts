import { pickCopiedValues } from '@abstract/records/fields/fieldValues';
import { NODE_FIELDS } from '@abstract/records/fields/nodeFields';
import { MAX_NODE_TEXT_LENGTH } from '@abstract/records/limits';
import type { Outline, OutlineNode } from '@abstract/records/outline';
import type { RecordChange } from '@abstract/records/types';

import { getTree } from '../../lib/buildTree';
import { DEFAULT_NODE_FIELDS } from '../../lib/defaultNodeFields';
import { createOutlineRelations } from './createOutlineRelations';
import { createDecorationCopies } from './decorationBatches';
import { assertNodeCount, assertNodeDepth, validateText } from './limitChecks';
import {
  createIncidentalUpdate,
  createInsert,
  getLiveNode,
} from './recordChanges';
import { createRootChildStyleAllocator } from './rootChildStyle';
import { allocateOrders } from './siblingOrder';
import type { MapCommand } from './types';

type InsertPosition = {
  parentId: string;
  /** Index among the parent's children. Defaults to the end. */
  index?: number;
};

/** Inserts `outline` with new ids. A relation's key can also be the id of a live node. */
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
        ...pickCopiedValues(NODE_FIELDS, node),
        ...node.reviewProgress,
        id: context.createId(),
        parentId: nodeParentId,
        order,
        text: validateText(node.text, MAX_NODE_TEXT_LENGTH),
        ...(depth === 1 && {
          ...allocateStyle(node),
          rootChildColor: undefined,
        }),
      };
      nodesByKey.set(node.key, fields);
      changes.push(createInsert(context, 'nodes', fields));
      createDecorationCopies(context, fields.id, node.decorations).forEach(
        change => changes.push(change),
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

    return changes.concat(
      createOutlineRelations(
        context,
        outline.relations,
        key => nodesByKey.get(key) ?? tree.nodesById.get(key)?.record,
      ),
    );
  };
}

type NewNode = Partial<Omit<OutlineNode, 'children' | 'decorations'>> & {
  nodeId: string;
  /** The node is added before the sibling at `index`, not after the previous one. */
  precedesSibling?: boolean;
};

/** A new sibling of a task is a task. */
export function addChildNode({
  nodeId,
  parentId,
  index,
  precedesSibling,
  ...values
}: InsertPosition & NewNode): MapCommand {
  return context => {
    const { children } = getLiveNode(context, parentId).subtree;
    const sibling =
      children[(index ?? children.length) - (precedesSibling ? 0 : 1)];
    const node: OutlineNode = {
      text: '',
      taskState: sibling?.record.taskState && 'open',
      ...values,
      children: [],
    };
    return insertOutline({
      parentId,
      index,
      outline: { nodes: [node], relations: [] },
    })({ ...context, createId: () => nodeId });
  };
}
