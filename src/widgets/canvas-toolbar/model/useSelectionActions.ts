import { useTranslation } from 'react-i18next';

import {
  applyToSelectedNode,
  selectSelectedNode,
  selectSelection,
} from '@entities/map/model/selectionSlice';
import {
  copyNode,
  cutNode,
  pasteIntoNode,
} from '@features/copy-node/model/clipboardThunks';
import { toggleNodeCollapse } from '@features/edit-node/model/collapseThunks';
import { requestSelectionDeletion } from '@features/edit-node/model/deletionThunks';
import {
  editSelection,
  selectCanEditSelection,
} from '@features/edit-node/model/textEditThunks';
import { useSelectorAfterPaint } from '@shared/lib/hooks/useSelectorAfterPaint';
import { useAppDispatch } from '@shared/lib/store/hooks';
import type { RootState } from '@shared/lib/store/types';
import type { IconName } from '@shared/ui/Icon';
import type { MenuItem } from '@shared/ui/menuTypes';

type SelectionAction = MenuItem & { icon: IconName };

function selectSelectionTraits(state: RootState) {
  const node = selectSelectedNode(state);
  const hasChildren = !!node && node.descendantCount > 0;
  return {
    hasSelection: selectSelection(state) !== null,
    canEdit: selectCanEditSelection(state),
    isNode: !!node,
    isRoot: node?.parent === null,
    hasChildren,
    isCollapsed: hasChildren && node.record.collapsed,
  };
}

export function useSelectionActions(): SelectionAction[] {
  const { t } = useTranslation(['canvas', 'common']);
  const dispatch = useAppDispatch();
  const { hasSelection, canEdit, isNode, isRoot, hasChildren, isCollapsed } =
    useSelectorAfterPaint(selectSelectionTraits);

  if (!hasSelection) {
    return [];
  }
  const editAction: SelectionAction = {
    icon: 'edit-2',
    label: t('selection.edit'),
    onSelect: () => dispatch(editSelection()),
  };
  const deleteAction: SelectionAction = {
    icon: 'trash-2',
    label: t('common:delete'),
    isDestructive: true,
    isDisabled: isRoot,
    onSelect: () => dispatch(requestSelectionDeletion()),
  };
  if (!isNode) {
    return canEdit ? [editAction, deleteAction] : [deleteAction];
  }
  return [
    editAction,
    {
      icon: isCollapsed ? 'plus-circle' : 'minus-circle',
      label: t(isCollapsed ? 'selection.expand' : 'selection.collapse'),
      isDisabled: !hasChildren,
      onSelect: () => dispatch(applyToSelectedNode(toggleNodeCollapse)),
    },
    {
      icon: 'copy',
      label: t('selection.copy'),
      hasSeparator: true,
      onSelect: () => dispatch(applyToSelectedNode(copyNode)),
    },
    {
      icon: 'scissors',
      label: t('selection.cut'),
      isDisabled: isRoot,
      onSelect: () => dispatch(applyToSelectedNode(cutNode)),
    },
    {
      icon: 'clipboard',
      label: t('selection.paste'),
      onSelect: () => dispatch(applyToSelectedNode(pasteIntoNode)),
    },
    { ...deleteAction, hasSeparator: true },
  ];
}
