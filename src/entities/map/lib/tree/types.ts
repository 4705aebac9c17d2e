import type { MapTree } from '@abstract/records/tree';
import type { MapDocument } from '@abstract/records/types';

/** A tree, with what is needed to derive the tree of another document from it. */
export type LinkedDocument = {
  document: MapDocument;
  tree: MapTree;
  /** The displayed parent's id for each orphan, extra root and cycle cut. */
  reattachedNodes: ReadonlyMap<string, string>;
  /** The displayed node's id for each orphaned decoration. */
  reattachedDecorations: ReadonlyMap<string, string>;
};

/** The records whose links in `tree` may not hold for another document. */
export type StaleLinks = {
  tree: MapTree;
  /** Includes the ancestors of stale records in `tree`. */
  nodeIds: ReadonlySet<string>;
  decorationIds: ReadonlySet<string>;
  /** A relation has changed, or a node was added, deleted or restored. */
  hasStaleRelations: boolean;
};
