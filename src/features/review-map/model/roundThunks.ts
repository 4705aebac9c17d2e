import { getLocalDay, isReviewable } from '@abstract/records/reviewStates';
import { editorActions } from '@entities/editor/model/editorSlice';
import { getTree } from '@entities/map/lib/buildTree';
import { selectTree } from '@entities/map/model/documentSlice';
import { reviewActions, selectRound } from '@entities/review/model/reviewSlice';
import type { ReviewItem } from '@entities/review/model/types';
import type { AppThunk } from '@shared/lib/store/types';

import { classifyNodes } from '../lib/classifyNodes';
import { MAX_DUE_COUNT, planDueItems, planNewItems } from '../lib/planRound';
import { selectDueMapIds } from './dueSelectors';
import { selectNode } from './roundSelectors';

/** Reviews the due nodes under `nodeId` of the open map, and then new ones. */
export function startSubtreeRound(nodeId?: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const tree = selectTree(getState());
    const node = nodeId ? tree?.nodesById.get(nodeId) : tree?.root;
    if (!tree || !node) {
      return;
    }
    const { dueRecords, newRecords } = classifyNodes(
      node.subtree,
      getLocalDay(services.clock.getTime()),
    );
    dispatch(
      reviewActions.startRound({
        scope: { mapId: tree.map.id, nodeId: node.id },
        items: [...planDueItems(dueRecords), ...planNewItems(newRecords)],
      }),
    );
    dispatch(editorActions.enterImmersiveMode('review'));
  };
}

/** Reviews due nodes map by map. It reads only the maps that have some. */
export function startLibraryRound(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, mapRepository }) => {
    const day = getLocalDay(services.clock.getTime());
    const items: ReviewItem[] = [];
    for (const mapId of selectDueMapIds(getState(), day)) {
      const maxCount = MAX_DUE_COUNT - items.length;
      const document =
        maxCount > 0 && (await mapRepository.readDocument(mapId));
      if (document) {
        const { dueRecords } = classifyNodes(
          getTree(document).root.subtree,
          day,
        );
        items.push(...planDueItems(dueRecords, maxCount));
      }
    }
    dispatch(reviewActions.startRound({ scope: null, items }));
  };
}

export function startNextRound(): AppThunk {
  return (dispatch, getState) => {
    const { scope } = selectRound(getState());
    if (scope) {
      dispatch(startSubtreeRound(scope.nodeId));
    } else {
      void dispatch(startLibraryRound());
    }
  };
}

/** Removes the open questions of map `mapId` that an edit made elsewhere has invalidated. */
export function dropInvalidItems(mapId: string): AppThunk {
  return (dispatch, getState) => {
    const { items, answers } = selectRound(getState());
    const validItems = items.filter((item, index) => {
      const node = selectNode(getState(), item);
      return (
        index < answers.length ||
        item.mapId !== mapId ||
        (node && isReviewable(node.record))
      );
    });
    if (validItems.length < items.length) {
      dispatch(
        reviewActions.updateRound({ items: validItems, isRevealed: false }),
      );
    }
  };
}
