import { listAncestorNodes } from '@abstract/records/tree';

import { getScopeNode, getScopeTree } from './focusScope';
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

/** Leaves exactly the nodes down to `depth` below the scope's root visible. `Infinity` expands all. */
export function collapseToDepth(depth: number): MapCommand {
  return context => {
    const { root, nodes } = getScopeTree(context);
    const maxDepth = root.depth + depth;
    return nodes
      .filter(node => node.depth <= maxDepth)
      .flatMap(node =>
        createIncidentalUpdate(context, 'nodes', node.record, {
          collapsed: node.depth === maxDepth && node.children.length > 0,
        }),
      );
  };
}

export function expandAncestors(nodeId: string): MapCommand {
  return context =>
    listAncestorNodes(getScopeNode(context, nodeId)).flatMap(ancestor =>
      createIncidentalUpdate(context, 'nodes', ancestor.record, {
        collapsed: false,
      }),
    );
}
