import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { closeMap, openMap } from '@entities/map/model/openMapThunks';
import type { EditorParameters } from '@shared/config/routes';
import { useAppDispatch } from '@shared/lib/store/hooks';

/** After this time, the editor shows its loading state. */
const READ_TIMEOUT_MS = 50;

/** Returns a function that reads a map first, so that the editor renders only once. */
export function useEditorNavigation() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isReadingRef = useRef(false);

  return useCallback(
    (parameters: EditorParameters) => {
      if (isReadingRef.current || !navigation.isFocused()) {
        return;
      }
      isReadingRef.current = true;
      void Promise.race([
        dispatch(openMap(parameters.mapId)),
        new Promise<void>(resolve => setTimeout(resolve, READ_TIMEOUT_MS)),
      ]).finally(() => {
        isReadingRef.current = false;
        // A press during the read can open another screen.
        if (navigation.isFocused()) {
          navigation.navigate('Editor', parameters);
        } else {
          dispatch(closeMap(parameters.mapId));
        }
      });
    },
    [dispatch, navigation],
  );
}
