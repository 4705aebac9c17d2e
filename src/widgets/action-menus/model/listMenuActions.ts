import {
  MENU_SECTIONS,
  type MenuId,
} from '@entities/editor/config/menuSections';
import { selectIsActionAvailable } from '@entities/editor/model/actions/actionSelectors';
import type { ActionTable } from '@entities/editor/model/actions/types';
import type { RootState } from '@shared/lib/store/types';

/** Returns the available actions by section, destructive ones last in theirs. */
export function listMenuActions(
  state: RootState,
  table: ActionTable,
  menuId: MenuId,
) {
  return MENU_SECTIONS[menuId].map(({ id, layout }) => ({
    layout,
    actions: Object.values(table)
      .filter(
        action =>
          action.menuSection === id && selectIsActionAvailable(state, action),
      )
      .sort(
        (first, second) =>
          Number(first.isDestructive ?? 0) - Number(second.isDestructive ?? 0),
      ),
  }));
}
