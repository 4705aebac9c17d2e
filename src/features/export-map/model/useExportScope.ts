import { useMemo, useState } from 'react';

import { selectSelectedNode } from '@entities/editor/model/selectionSelectors';
import { selectTree } from '@entities/map/model/documentSlice';
import { useAppSelector } from '@shared/lib/store/hooks';

import { createExportTree, hasHiddenNodes } from '../lib/createExportTree';
import { type ExportFormat, isImageFormat } from './exportFormats';

export type ExportScope = ReturnType<typeof useExportScope>;

/** Chooses the part of the open map that is exported. */
export function useExportScope(format: ExportFormat) {
  const mapTree = useAppSelector(selectTree);
  const defaultRoot = mapTree?.root ?? null;
  const selectedNode = useAppSelector(selectSelectedNode);
  const [isBranchOnly, setIsBranchOnly] = useState(false);
  const [includesHiddenNodes, setIncludesHiddenNodes] = useState(true);

  const branchNode = selectedNode === defaultRoot ? null : selectedNode;
  const root = (isBranchOnly && branchNode) || defaultRoot;
  const inclusiveMode = isImageFormat(format) ? 'expand' : 'keep';
  const exclusiveMode = isImageFormat(format) ? 'keep' : 'prune';
  const collapseMode = includesHiddenNodes ? inclusiveMode : exclusiveMode;
  const tree = useMemo(
    () => mapTree && root && createExportTree(mapTree, root, collapseMode),
    [mapTree, root, collapseMode],
  );

  return {
    tree,
    branchNode,
    isBranchOnly,
    setIsBranchOnly,
    hasHiddenNodes: root !== null && hasHiddenNodes(root.subtree),
    includesHiddenNodes,
    setIncludesHiddenNodes,
  };
}
