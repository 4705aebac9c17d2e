import { type NavigationAction, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { dismissEditorMode } from '@entities/editor/model/dismissEditorMode';
import { selectEditorMode } from '@entities/editor/model/editorModes';
import { selectDialog } from '@entities/editor/model/editorSlice';
import { exitFocus } from '@entities/editor/model/focusThunks';
import { selectFocusRootId } from '@entities/map/model/documentSlice';
import { useAppStore } from '@shared/lib/store/hooks';
import type { RootState } from '@shared/lib/store/types';

/** React Navigation's state of a history entry, with the flag added here. */
type EntryState = { isBelowGuard?: boolean } | null;

function selectIsCanvasCovered(state: RootState): boolean {
  const mode = selectEditorMode(state);
  return (
    !!selectDialog(state) ||
    !!selectFocusRootId(state) ||
    (mode !== 'canvas' && mode !== 'typing')
  );
}

/**
 * Makes the browser's Back close a sheet or the text view before it leaves the
 * map. A copy of the map's history entry, the guard, absorbs that Back, also
 * when the map is the first page of the tab. It stays until Back is pressed or
 * the screen closes, since removing an entry is asynchronous.
 */
export function useBrowserBack(): void {
  const store = useAppStore();
  const navigation = useNavigation();

  useEffect(() => {
    let guardUrl: string | null = null;
    let deferredAction: NavigationAction | null = null;

    const addGuard = () => {
      if (
        !guardUrl &&
        navigation.isFocused() &&
        selectIsCanvasCovered(store.getState())
      ) {
        const entryState = history.state as EntryState;
        guardUrl = location.href;
        history.replaceState({ ...entryState, isBelowGuard: true }, '');
        history.pushState({ ...entryState, isBelowGuard: false }, '');
      }
    };
    const handlePopState = (event: PopStateEvent) => {
      const entryState = event.state as EntryState;
      if (
        !entryState?.isBelowGuard ||
        !navigation.isFocused() ||
        location.href !== guardUrl
      ) {
        return;
      }
      // React Navigation does not track the guard.
      event.stopImmediatePropagation();
      guardUrl = null;
      if (deferredAction) {
        navigation.dispatch(deferredAction);
      } else if (!selectIsCanvasCovered(store.getState())) {
        history.back();
      } else if (!store.dispatch(dismissEditorMode())) {
        store.dispatch(exitFocus());
      }
    };

    const unsubscribe = store.subscribe(addGuard);
    const removeListener = navigation.addListener('beforeRemove', event => {
      if (location.href === guardUrl) {
        event.preventDefault();
        if (!deferredAction) {
          history.back();
        }
        deferredAction = event.data.action;
      }
    });
    window.addEventListener('popstate', handlePopState, true);
    return () => {
      unsubscribe();
      removeListener();
      window.removeEventListener('popstate', handlePopState, true);
    };
  }, [navigation, store]);
}
