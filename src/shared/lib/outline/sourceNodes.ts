import { MAX_NODE_COUNT, MAX_NODE_DEPTH } from '@abstract/records/limits';

import { ParseError } from '../file-content/ParseError';
import type { SourceNode } from './types';

export function createSourceNode(
  text = '',
  fields?: Partial<SourceNode>,
): SourceNode {
  return {
    text,
    children: [],
    notes: [],
    links: [],
    images: [],
    icons: [],
    omissions: [],
    ...fields,
  };
}

/** Gives `target` the attachments of `source`, which becomes no node itself. */
export function moveAttachments(source: SourceNode, target: SourceNode): void {
  source.notes.forEach(note => target.notes.push(note));
  source.links.forEach(link => target.links.push(link));
  source.images.forEach(image => target.images.push(image));
  source.omissions.forEach(kind => target.omissions.push(kind));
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

export type NodeCounter = (depth: number) => void;

/** Returns a function that a reader calls before it reads each node of one map. */
export function createNodeCounter(): NodeCounter {
  let nodeCount = 0;
  return depth => assertSourceSize({ nodeCount: ++nodeCount, depth });
}

/** Builds trees from nodes in document order. A level is any ordered number. */
export function createHierarchyBuilder() {
  const nodes: SourceNode[] = [];
  const ancestors: { node: SourceNode; level: number }[] = [];
  const countNode = createNodeCounter();
  return {
    nodes,
    /** Adds `node` under the latest node that has a lower `level`. */
    appendNode(node: SourceNode, level: number, isParent = true): void {
      while ((ancestors[ancestors.length - 1]?.level ?? -Infinity) >= level) {
        ancestors.pop();
      }
      countNode(ancestors.length);
      (ancestors[ancestors.length - 1]?.node.children ?? nodes).push(node);
      if (isParent) {
        ancestors.push({ node, level });
      }
    },
  };
}
