import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectActionState,
  selectAppliesToMode,
  selectKeyHint,
} from '@entities/editor/model/actions/actionSelectors';
import { useActionTable } from '@entities/editor/model/actions/useAction';
import { editorActions } from '@entities/editor/model/editorSlice';
import { selectOpenMap } from '@entities/map/model/documentSlice';
import { selectMapSummaries } from '@entities/map/model/librarySlice';
import { useAppStore } from '@shared/lib/store/hooks';

import type { Command } from './searchCommands';

/** Returns the current mode's actions that have an icon, then the other maps. */
export function useCommands(): Command[] {
  const { i18n } = useTranslation();
  const store = useAppStore();
  const state = useSyncExternalStore(store.subscribe, store.getState);

  const actionCommands = Object.values(useActionTable()).flatMap(action => {
    const { label, icon, isEnabled, isChecked } = selectActionState(
      state,
      action,
    );
    return icon && selectAppliesToMode(state, action)
      ? {
          id: action.id,
          label: i18n.t(label),
          icon,
          keywords: action.description && i18n.t(action.description),
          keyCombination: selectKeyHint(state, action),
          isChecked,
          isDisabled: !isEnabled,
          run: () => void store.dispatch(action.thunk),
        }
      : [];
  });
  const mapCommands = selectMapSummaries(state)
    .filter(({ id }) => id !== selectOpenMap(state)?.id)
    .map(({ id, title }): Command => ({
      id,
      label: title.trim() || i18n.t('common:untitledMap'),
      icon: 'share-2',
      caption: i18n.t('canvas:commandSearch.openMap'),
      run: () => void store.dispatch(editorActions.requestMap(id)),
    }));

  return [...actionCommands, ...mapCommands];
}
