import { useEffect } from 'react';

import { selectAcceptsFiles } from '@entities/editor/model/editorModes';
import { useIsScreenFocused } from '@shared/lib/hooks/useIsScreenFocused';
import {
  useAppDispatch,
  useAppSelector,
  useServices,
} from '@shared/lib/store/hooks';

import { addImageFiles } from './addImageFiles';

/** Adds the images of the system's paste command to the selection. */
export function useImagePaste(): void {
  const dispatch = useAppDispatch();
  const { clipboard } = useServices();
  const acceptsFiles = useAppSelector(selectAcceptsFiles);
  const isActive = useIsScreenFocused() && acceptsFiles;

  useEffect(() => {
    if (isActive) {
      return clipboard.subscribeToImagePastes?.(
        files => void dispatch(addImageFiles(files)),
      );
    }
  }, [clipboard, dispatch, isActive]);
}
