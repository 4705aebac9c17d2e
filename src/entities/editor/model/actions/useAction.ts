import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';

import { selectActionState } from './actionSelectors';
import type { ButtonActionId, EditorAction } from './types';

export const ActionTableContext = createContext<Record<
  ButtonActionId,
  EditorAction
> | null>(null);

export function useActionTable() {
  const table = use(ActionTableContext);
  if (!table) {
    throw new Error('useActionTable requires an ActionTableContext provider');
  }
  return table;
}

/** Returns the props of a button that runs action `id`. */
export function useAction(id: ButtonActionId) {
  const { i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const action = useActionTable()[id];
  const { label, icon, isEnabled, isChecked } = useAppSelector(
    state => selectActionState(state, action),
    shallowEqual,
  );
  if (!icon) {
    throw new Error(`Action ${id} has a button but no icon`);
  }

  return {
    icon,
    label: i18n.t(label),
    isDisabled: !isEnabled,
    ...(isChecked !== undefined && { isSelected: isChecked }),
    onPress: () => void dispatch(action.thunk),
  };
}
