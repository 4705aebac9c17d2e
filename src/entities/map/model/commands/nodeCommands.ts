import { MAX_NODE_TEXT_LENGTH } from '@abstract/records/limits';
import type { MarkerColor, NodeRecord } from '@abstract/records/types';

import { deleteElements } from './deleteElements';
import { validateText } from './limitChecks';
import {
  createIncidentalUpdate,
  createUpdate,
  getLiveNode,
  getLiveRecord,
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

export function updateNode(
  nodeId: string,
  patch: Partial<NodeRecord>,
): MapCommand {
  return context =>
    createUpdate(
      context,
      'nodes',
      getLiveRecord(context, 'nodes', nodeId),
      patch,
    );
}

/** Deletes the node's subtree with its decorations and relations. */
export function deleteNode(nodeId: string): MapCommand {
  return deleteElements({ nodeIds: [nodeId] });
}
