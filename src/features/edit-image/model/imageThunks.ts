import { editorActions } from '@entities/editor/model/editorSlice';
import { selectSelectedNode } from '@entities/editor/model/selectionSelectors';
import { selectDocument } from '@entities/map/model/documentSlice';
import { executeCommand } from '@entities/map/model/executeCommand';
import { showUndoToast } from '@entities/map/model/reportDeletions';
import { i18n } from '@shared/lib/i18n/i18n';
import type { AppThunk, RootState } from '@shared/lib/store/types';
import type { ImageSource, InputFile } from '@shared/services/files/types';
import { showToast } from '@shared/ui/showToast';

import { removeNodeImage } from '../lib/imageCommands';
import { addImageFiles } from './addImageFiles';

/** Includes formats that cannot be read, so that their refusal speaks of photos. */
const IMAGE_NAME_PATTERN =
  /\.(?:avif|bmp|gif|hei[cf]|jfif|jpe?g|png|svg|tiff?|webp)$/i;

export const selectHasSelectedImage = (state: RootState) =>
  Boolean(selectSelectedNode(state)?.record.imageId);

export function pickImages(nodeId: string, source: ImageSource): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(editorActions.closeDialog());
    services.files.pickImages(source).then(
      files => dispatch(addImageFiles(files, nodeId)),
      () =>
        showToast({
          message: i18n.t(
            source === 'camera'
              ? 'photos:failures.camera'
              : 'photos:failures.picker',
          ),
          tone: 'error',
        }),
    );
  };
}

/** Asks for the source, unless the device has only one. */
export function chooseImage(nodeId: string): AppThunk {
  return (dispatch, _getState, { services }) => {
    if (services.files.imageSources.length > 1) {
      dispatch(
        editorActions.openDialog({ kind: 'image', view: 'source', nodeId }),
      );
    } else {
      dispatch(pickImages(nodeId, 'library'));
    }
  };
}

export function editImage(nodeId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectDocument(getState())?.nodes.get(nodeId)?.imageId) {
      const element = { kind: 'node', id: nodeId } as const;
      dispatch(editorActions.requestViewport({ kind: 'center', element }));
      dispatch(
        editorActions.openDialog({ kind: 'image', view: 'options', nodeId }),
      );
    } else {
      dispatch(chooseImage(nodeId));
    }
  };
}

export function viewImage(nodeId: string): AppThunk {
  return dispatch => {
    dispatch(
      editorActions.openDialog({ kind: 'image', view: 'viewer', nodeId }),
    );
  };
}

export function removeImage(nodeId: string): AppThunk {
  return dispatch => {
    dispatch(editorActions.closeDialog());
    const result = dispatch(executeCommand(removeNodeImage(nodeId)));
    if (result.isApplied) {
      dispatch(showUndoToast(i18n.t('photos:removed'), result.changes));
    }
  };
}

/** Adds the images among `files`, and returns the other files. */
export function takeImageFiles(files: InputFile[]): AppThunk<InputFile[]> {
  return dispatch => {
    const isImage = ({ name }: InputFile) => IMAGE_NAME_PATTERN.test(name);
    void dispatch(addImageFiles(files.filter(isImage)));
    return files.filter(file => !isImage(file));
  };
}

/** Resolves to false when the clipboard holds no image. */
export function pasteImage(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const file = await services.clipboard.readImage().catch(() => null);
    if (file) {
      await dispatch(
        addImageFiles([{ ...file, name: i18n.t('photos:pastedName') }]),
      );
    }
    return file !== null;
  };
}
