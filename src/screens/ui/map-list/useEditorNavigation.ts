import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { openMap } from '@entities/map/model/openMapThunks';
import type { RootStackParamList } from '@shared/config/routes';
import { useAppDispatch } from '@shared/lib/store/hooks';

/** After this time, the editor shows its loading state. */
const READ_TIMEOUT_MS = 50;

/** Returns a function that reads a map first, so that the editor renders only once. */
export function useEditorNavigation() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return useCallback(
    (parameters: RootStackParamList['Editor']) =>
      void Promise.race([
        dispatch(openMap(parameters.mapId)),
        new Promise<void>(resolve => setTimeout(resolve, READ_TIMEOUT_MS)),
      ]).then(() => navigation.navigate('Editor', parameters)),
    [dispatch, navigation],
  );
}
