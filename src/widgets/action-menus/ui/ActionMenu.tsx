import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuId } from '@entities/editor/config/menuSections';
import {
  selectActionState,
  selectKeyHint,
} from '@entities/editor/model/actions/actionSelectors';
import { useActionTable } from '@entities/editor/model/actions/useAction';
import { formatKeyLegend } from '@shared/lib/keyboard/formatKeyLegend';
import { hasHardwareKeyboard } from '@shared/lib/keyboard/hasHardwareKeyboard';
import { useAppStore } from '@shared/lib/store/hooks';
import { Menu } from '@shared/ui/Menu';
import type { MenuAnchor, MenuItem } from '@shared/ui/menuTypes';

import { listMenuActions } from '../model/listMenuActions';

const MENU_LABELS = {
  selection: 'canvas:selection.menu',
  map: 'common:more',
} as const;

type Props = { menuId: MenuId; anchor: MenuAnchor; onClose: () => void };

export function ActionMenu({ menuId, ...menuProps }: Props) {
  const { i18n } = useTranslation();
  const store = useAppStore();
  const state = useSyncExternalStore(store.subscribe, store.getState);
  const items = listMenuActions(state, useActionTable(), menuId).flatMap(
    ({ layout, actions }) =>
      actions.map((action, index): MenuItem => {
        const { label, icon, isEnabled, isChecked } = selectActionState(
          state,
          action,
        );
        const key = hasHardwareKeyboard() && selectKeyHint(state, action);
        return {
          label: i18n.t(label),
          icon,
          hint: key ? formatKeyLegend(key) : undefined,
          isChecked,
          isDestructive: action.isDestructive,
          isDisabled: !isEnabled,
          isTile: layout === 'tiles',
          hasSeparator: index === 0,
          onSelect: () => void store.dispatch(action.thunk),
        };
      }),
  );

  return (
    <Menu label={i18n.t(MENU_LABELS[menuId])} items={items} {...menuProps} />
  );
}
