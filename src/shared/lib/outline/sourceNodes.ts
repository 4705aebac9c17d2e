import { MAX_NODE_COUNT, MAX_NODE_DEPTH } from '@abstract/records/limits';

import { ParseError } from '../file-content/ParseError';
import type { SourceNode } from './types';

export function createSourceNode(text = ''): SourceNode {
  return { text, children: [], notes: [], links: [], omissions: [] };
}

/** Stops a parser before an oversized input exhausts time or the call stack. */
export function assertSourceSize({ nodeCount = 0, depth = 0 }): void {
  if (nodeCount > MAX_NODE_COUNT || depth > MAX_NODE_DEPTH) {
    throw new ParseError(
      nodeCount > MAX_NODE_COUNT ? 'nodeCountLimit' : 'nodeDepthLimit',
      `source with nodeCount ${nodeCount} and depth ${depth} exceeds a map limit`,
    );
  }
}

/** Builds trees from nodes in document order. A level is any ordered number. */
export function createHierarchyBuilder() {
  const nodes: SourceNode[] = [];
  const ancestors: { node: SourceNode; level: number }[] = [];
  let nodeCount = 0;
  return {
    nodes,
    /** Adds `node` under the latest node that has a lower `level`. */
    appendNode(node: SourceNode, level: number, isParent = true): void {
      while ((ancestors[ancestors.length - 1]?.level ?? -Infinity) >= level) {
        ancestors.pop();
      }
      assertSourceSize({ nodeCount: ++nodeCount, depth: ancestors.length });
      (ancestors[ancestors.length - 1]?.node.children ?? nodes).push(node);
      if (isParent) {
        ancestors.push({ node, level });
      }
    },
  };
}
