import {
  selectActionState,
  selectAllKeys,
} from '@entities/editor/model/actions/actionSelectors';
import { CHARACTER_KEY } from '@entities/editor/model/actions/handleKeyPress';
import type { ActionTable } from '@entities/editor/model/actions/types';
import type { RootState } from '@shared/lib/store/types';

import { INPUT_SHORTCUTS, type Shortcut } from '../config/inputShortcuts';

const listUnique = <Value>(values: Value[]) => [...new Set(values)];

/** Actions with the same label share one row. */
export function listShortcutGroups(state: RootState, table: ActionTable) {
  const shortcuts = Object.values(table)
    .map((action): Shortcut => ({
      groupLabel: action.groupLabel,
      label: action.description ?? selectActionState(state, action).label,
      keys: selectAllKeys(state, action).filter(key => key !== CHARACTER_KEY),
    }))
    .filter(({ keys }) => keys.length > 0)
    .concat(INPUT_SHORTCUTS);

  return listUnique(shortcuts.map(({ groupLabel }) => groupLabel)).map(
    groupLabel => {
      const members = shortcuts.filter(row => row.groupLabel === groupLabel);
      const rows = listUnique(members.map(({ label }) => label)).map(label => ({
        label,
        keys: listUnique(
          members.flatMap(row => (row.label === label ? row.keys : [])),
        ),
      }));
      return { groupLabel, rows };
    },
  );
}
