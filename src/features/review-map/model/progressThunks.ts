import type { ReviewProgress } from '@abstract/records/reviewStates';
import { listSubtreeNodes, type TreeNode } from '@abstract/records/tree';
import type { NodeRecord } from '@abstract/records/types';
import { createUpdate } from '@entities/map/model/commands/recordChanges';
import { selectWholeTree } from '@entities/map/model/documentSlice';
import {
  applyRecordChanges,
  createWriteContext,
} from '@entities/map/model/executeCommand';
import { i18n } from '@shared/lib/i18n/i18n';
import type { AppThunk } from '@shared/lib/store/types';
import { showToast } from '@shared/ui/showToast';

/** Writes to `records` of one map, which need not be open. It is not an undo step. */
export function writeProgress(
  records: readonly NodeRecord[],
  progress: ReviewProgress,
): AppThunk {
  return (dispatch, _getState, dependencies) => {
    const context = createWriteContext(dependencies);
    const changes = records.flatMap(record =>
      createUpdate(context, 'nodes', record, progress),
    );
    if (records[0] && changes.length > 0) {
      dispatch(applyRecordChanges(records[0].mapId, changes));
    }
  };
}

export function listExcludedRecords(
  node: TreeNode | null | undefined,
): NodeRecord[] {
  return (node ? listSubtreeNodes(node) : [])
    .map(({ record }) => record)
    .filter(record => record.isReviewExcluded);
}

/** Returns node `nodeId` and its descendants to the schedule. */
export function includeSubtree(nodeId: string): AppThunk {
  return (dispatch, getState) => {
    const records = listExcludedRecords(
      selectWholeTree(getState())?.nodesById.get(nodeId),
    );
    dispatch(writeProgress(records, { isReviewExcluded: undefined }));
    showToast({
      message: i18n.t('review:included', { count: records.length }),
    });
  };
}
