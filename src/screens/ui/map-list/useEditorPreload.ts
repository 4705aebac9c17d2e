import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Platform } from 'react-native';

import { selectLibraryStatus } from '@entities/map/model/librarySlice';
import { loadRenderer } from '@entities/scene/api/loadRenderer';
import { getDefaultMapFont } from '@shared/lib/i18n/getDefaultMapFont';
import { useAppSelector, useDependencies } from '@shared/lib/store/hooks';

import { loadEditorWorkspace } from '../editor/loadEditorWorkspace';

/** Lets the list and its cached thumbnails paint first. */
const PRELOAD_DELAY_MS = 300;

/** Prepares the editor while the list is on screen. A failure is reported when a map opens. */
export function useEditorPreload(): void {
  const navigation = useNavigation();
  const { fontStore } = useDependencies();
  const isLoading = useAppSelector(selectLibraryStatus) === 'loading';

  useFocusEffect(
    useCallback(() => {
      if (isLoading) {
        return undefined;
      }
      const preloadScreen = async () => {
        await loadEditorWorkspace();
        // A phone's screen transition hides the time that the editor takes to mount.
        if (Platform.OS === 'web' && navigation.isFocused()) {
          navigation.preload('Editor');
        }
      };
      const timeoutId = setTimeout(
        () =>
          void Promise.allSettled([
            preloadScreen(),
            loadRenderer(getDefaultMapFont(), fontStore),
          ]),
        PRELOAD_DELAY_MS,
      );
      return () => clearTimeout(timeoutId);
    }, [fontStore, isLoading, navigation]),
  );
}
