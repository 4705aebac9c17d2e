import { memo } from 'react';

import { useSelectionActionIds } from '../../model/useSelectionActionIds';
import { SelectionButtons } from './SelectionButtons';

const MAX_ACTION_COUNT = 3;

/** The menu beside the selection. */
export const CompactMenu = memo(function CompactMenu() {
  const actionIds = useSelectionActionIds(['toggleCollapse', 'copy', 'delete']);

  return <SelectionButtons actionIds={actionIds.slice(0, MAX_ACTION_COUNT)} />;
});
