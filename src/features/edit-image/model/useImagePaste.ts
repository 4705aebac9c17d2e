import { useEffect } from 'react';

import { selectIsStudying } from '@entities/editor/model/editorSlice';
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
  const isStudying = useAppSelector(selectIsStudying);
  const isActive = useIsScreenFocused() && !isStudying;

  useEffect(() => {
    if (isActive) {
      return clipboard.subscribeToImagePastes?.(
        files => void dispatch(addImageFiles(files)),
      );
    }
  }, [clipboard, dispatch, isActive]);
}
