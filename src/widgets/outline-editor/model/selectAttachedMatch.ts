import { createSelector } from '@reduxjs/toolkit';

import { selectSearchMatch } from '@entities/editor/model/editorSlice';
import { selectTree } from '@entities/map/model/documentSlice';

/** The note or relation that Find has matched, with the node in whose row it is shown. */
export const selectAttachedMatch = createSelector(
  selectTree,
  selectSearchMatch,
  (tree, match) => {
    if (!tree || !match || match.kind === 'node') {
      return undefined;
    }
    const decoration = tree.decorations.find(
      ({ record }) => record.id === match.id,
    );
    if (decoration?.record.kind === 'note') {
      return {
        record: decoration.record,
        node: tree.nodesById.get(decoration.nodeId),
      };
    }
    const record = tree.relations.find(({ id }) => id === match.id);
    return record && { record, node: tree.nodesById.get(record.fromNodeId) };
  },
);
