import { MAX_NODE_TEXT_LENGTH } from '@abstract/records/limits';
import { listSubtreeNodes } from '@abstract/records/tree';
import type { MarkerColor } from '@abstract/records/types';

import { getTree } from '../../lib/buildTree';
import { validateText } from './limitChecks';
import {
  createDeletion,
  createIncidentalUpdate,
  createUpdate,
  getLiveNode,
  getParentNode,
} from './recordChanges';
import type { MapCommand } from './types';

/** The map title follows the root's text while the two are equal. */
export function setNodeText(nodeId: string, inputText: string): MapCommand {
  return context => {
    const { map } = context.document;
    const { parent, record } = getLiveNode(context, nodeId);
    const text = validateText(inputText, MAX_NODE_TEXT_LENGTH);
    const isTitleLinked = !parent && map.title === record.text;
    return [
      ...createUpdate(context, 'nodes', record, { text }),
      ...(isTitleLinked
        ? createIncidentalUpdate(context, 'maps', map, { title: text })
        : []),
    ];
  };
}

export function setMarkerColor(
  nodeId: string,
  markerColor: MarkerColor | null,
): MapCommand {
  return context => {
    const node = getLiveNode(context, nodeId);
    getParentNode(node);
    return createUpdate(context, 'nodes', node.record, { markerColor });
  };
}

/** Deletes the node's subtree with its decorations and relations. */
export function deleteNode(nodeId: string): MapCommand {
  return context => {
    const subtreeRoot = getLiveNode(context, nodeId);
    getParentNode(subtreeRoot);
    const nodes = listSubtreeNodes(subtreeRoot);
    const nodeIds = new Set(nodes.map(node => node.id));
    return [
      ...nodes.flatMap(node => createDeletion(context, 'nodes', node.record)),
      ...nodes
        .flatMap(node => node.decorations)
        .flatMap(record => createDeletion(context, 'decorations', record)),
      ...getTree(context.document)
        .relations.filter(
          record =>
            nodeIds.has(record.fromNodeId) || nodeIds.has(record.toNodeId),
        )
        .flatMap(record => createDeletion(context, 'relations', record)),
    ];
  };
}
