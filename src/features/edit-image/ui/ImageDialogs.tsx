import { useEffect } from 'react';

import { getNodeImage } from '@abstract/records/images';
import { editorActions } from '@entities/editor/model/editorSlice';
import type { ImageDialog } from '@entities/editor/model/types';
import { selectTree } from '@entities/map/model/documentSlice';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';

import { ImageOptionsSheet } from './ImageOptionsSheet';
import { ImageSourceSheet } from './ImageSourceSheet';
import { ImageViewer } from './ImageViewer';

/** Shows an image dialog, until its node or image is deleted elsewhere. */
export function ImageDialogs({ nodeId, view }: ImageDialog) {
  const dispatch = useAppDispatch();
  const record = useAppSelector(
    state => selectTree(state)?.nodesById.get(nodeId)?.record,
  );
  const image = record && getNodeImage(record);
  const isObsolete = view !== 'source' && !image;
  const closeDialog = () => dispatch(editorActions.closeDialog());

  useEffect(() => {
    if (isObsolete) {
      dispatch(editorActions.closeDialog());
    }
  }, [dispatch, isObsolete]);

  if (view === 'source') {
    return <ImageSourceSheet nodeId={nodeId} onClose={closeDialog} />;
  }
  const Component = view === 'viewer' ? ImageViewer : ImageOptionsSheet;
  return (
    image && (
      <Component
        key={image.id}
        record={record}
        image={image}
        onClose={closeDialog}
      />
    )
  );
}
