import type { NodeImage } from '@abstract/records/images';
import { MAX_IMAGE_COUNT } from '@abstract/records/limits';
import { editorActions } from '@entities/editor/model/editorSlice';
import { selectSelectedNode } from '@entities/editor/model/selectionSelectors';
import { storeImageFile } from '@entities/map/api/images/storeImageFile';
import { selectTree, selectWholeTree } from '@entities/map/model/documentSlice';
import {
  executeCommand,
  reportRejection,
} from '@entities/map/model/executeCommand';
import { showUndoToast } from '@entities/map/model/reportDeletions';
import { i18n } from '@shared/lib/i18n/i18n';
import type { AppThunk } from '@shared/lib/store/types';
import type { InputFile } from '@shared/services/files/types';
import { hideToast, showToast } from '@shared/ui/showToast';

import { describeImageFailure } from '../lib/describeImageFailure';
import { addImageNodes, setNodeImage } from '../lib/imageCommands';

const PROGRESS_DELAY_MS = 600;
const MAX_LISTED_FAILURE_COUNT = 3;

type ImageTarget = { mapId: string; nodeId: string | undefined };

/** The target may have become invalid while the images were encoded. */
function attachImages(
  images: NodeImage[],
  { mapId, nodeId = '' }: ImageTarget,
): AppThunk {
  return (dispatch, getState) => {
    const tree = selectTree(getState());
    if (tree?.map.id !== mapId) {
      return showToast({
        message: i18n.t('photos:failures.mapClosed'),
        tone: 'error',
      });
    }
    const node = tree.nodesById.get(nodeId);
    const image = node && images.length === 1 && images[0];
    const result = dispatch(
      executeCommand(
        image
          ? setNodeImage(nodeId, image)
          : addImageNodes((node ?? tree.root).id, images),
      ),
    );
    if (!result.isApplied) {
      return;
    }
    const id = result.changes.find(({ before }) => !before)?.after.id ?? nodeId;
    dispatch(
      editorActions.requestViewport({
        kind: 'reveal',
        element: { kind: 'node', id },
      }),
    );
    if (image && node.record.imageId) {
      dispatch(showUndoToast(i18n.t('photos:replaced'), result.changes));
    }
  };
}

/**
 * Puts one file on node `nodeId`, by default the selected one. Several files,
 * or a file without a node, become new children.
 */
export function addImageFiles(
  files: InputFile[],
  nodeId?: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { imageStore }) => {
    const tree = selectWholeTree(getState());
    const node = nodeId
      ? tree?.nodesById.get(nodeId)
      : selectSelectedNode(getState());
    if (!tree || files.length === 0) {
      return;
    }
    const isReplacement = files.length === 1 && node?.record.imageId;
    if (
      !isReplacement &&
      tree.root.subtree.imageCount + files.length > MAX_IMAGE_COUNT
    ) {
      dispatch(reportRejection('imageCountLimit'));
      return;
    }

    const images: NodeImage[] = [];
    const failures: string[] = [];
    let isProgressShown = false;
    const progressTimeout = setTimeout(() => {
      isProgressShown = true;
      showToast({
        message: i18n.t('photos:adding', { count: files.length }),
        isExtended: true,
      });
    }, PROGRESS_DELAY_MS);
    for (const file of files) {
      await storeImageFile(imageStore, file).then(
        image => images.push(image),
        (error: unknown) =>
          failures.push(describeImageFailure(file.name, error)),
      );
    }
    clearTimeout(progressTimeout);
    if (isProgressShown) {
      hideToast();
    }
    if (images.length > 0) {
      dispatch(attachImages(images, { mapId: tree.map.id, nodeId: node?.id }));
    }
    if (failures.length > 0) {
      const count = failures.splice(MAX_LISTED_FAILURE_COUNT).length;
      const remainder =
        count > 0 ? i18n.t('photos:failures.more', { count }) : [];
      showToast({
        message: failures.concat(remainder).join('\n'),
        tone: 'error',
      });
    }
  };
}
