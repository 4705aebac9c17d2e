import { listAncestorNodes } from '@abstract/records/tree';

import { getTree } from '../../lib/buildTree';
import { createIncidentalUpdate, getLiveNode } from './recordChanges';
import type { MapCommand } from './types';

export function collapseNode(nodeId: string, collapsed: boolean): MapCommand {
  return context =>
    createIncidentalUpdate(
      context,
      'nodes',
      getLiveNode(context, nodeId).record,
      { collapsed },
    );
}

/** Leaves exactly the nodes down to `depth` visible. `Infinity` expands all. */
export function collapseToDepth(depth: number): MapCommand {
  return context =>
    getTree(context.document)
      .nodes.filter(node => node.depth <= depth)
      .flatMap(node =>
        createIncidentalUpdate(context, 'nodes', node.record, {
          collapsed: node.depth === depth && node.children.length > 0,
        }),
      );
}

export function expandAncestors(nodeId: string): MapCommand {
  return context =>
    listAncestorNodes(getLiveNode(context, nodeId)).flatMap(ancestor =>
      createIncidentalUpdate(context, 'nodes', ancestor.record, {
        collapsed: false,
      }),
    );
}
