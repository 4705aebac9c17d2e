import type { TreeNode } from '@abstract/records/tree';
import type { MapDocument } from '@abstract/records/types';
import { getTree } from '@entities/map/lib/buildTree';
import { applyRecordEntries } from '@entities/map/lib/mapDocument';
import { buildScene } from '@entities/scene/lib/layout/buildScene';
import { getMajorBounds } from '@entities/scene/lib/layout/queries/getMajorBounds';
import { estimatedTextEngine } from '@entities/scene/lib/text/estimatedTextEngine';

/** In map pixels. A phone shows this span at a zoom at which major labels are legible. */
const MAX_MAJOR_SPAN = 1500;
/** A map up to this size is easy to explore, and keeps the folds of its file. */
const MAX_UNCHANGED_NODE_COUNT = 60;

/** Returns the extent of the root and the major branches across the growth direction. */
function measureMajorSpan(document: MapDocument): number {
  const { width, height } = getMajorBounds(
    buildScene(getTree(document), estimatedTextEngine),
  );
  return document.map.layout === 'down' ? width : height;
}

function listExpandedChildren(nodes: TreeNode[]): TreeNode[] {
  return nodes
    .flatMap(({ children }) => children)
    .filter(({ subtree }) => subtree.visibleNodeCount > 1);
}

function collapseNodes(document: MapDocument, nodes: TreeNode[]): MapDocument {
  return applyRecordEntries(
    document,
    nodes.map(({ record }) => ({
      collection: 'nodes',
      record: { ...record, collapsed: true },
    })),
  );
}

/** Collapses the deepest level of a large map that brings its major branches into one view. */
export function collapseToOverview(document: MapDocument): MapDocument {
  const { root } = getTree(document);
  if (
    root.subtree.visibleNodeCount <= MAX_UNCHANGED_NODE_COUNT ||
    measureMajorSpan(document) <= MAX_MAJOR_SPAN
  ) {
    return document;
  }
  let level = listExpandedChildren([root]);
  let overview = collapseNodes(document, level);
  for (
    level = listExpandedChildren(level);
    level.length > 0;
    level = listExpandedChildren(level)
  ) {
    const candidate = collapseNodes(document, level);
    if (measureMajorSpan(candidate) > MAX_MAJOR_SPAN) {
      break;
    }
    overview = candidate;
  }
  return overview;
}
