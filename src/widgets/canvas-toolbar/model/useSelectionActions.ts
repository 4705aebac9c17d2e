import { useTranslation } from 'react-i18next';

import {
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
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import type { IconName } from '@shared/ui/Icon';
import type { MenuItem } from '@shared/ui/menuTypes';

type SelectionAction = MenuItem & { icon: IconName };

export function useSelectionActions(): SelectionAction[] {
  const { t } = useTranslation(['canvas', 'common']);
  const dispatch = useAppDispatch();
  const selection = useAppSelector(selectSelection);
  const node = useAppSelector(selectSelectedNode);
  const canEdit = useAppSelector(selectCanEditSelection);

  if (!selection) {
    return [];
  }
  const isRoot = node?.parent === null;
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
  if (!node) {
    return canEdit ? [editAction, deleteAction] : [deleteAction];
  }
  const hasChildren = node.children.length > 0;
  const isCollapsed = hasChildren && node.record.collapsed;
  return [
    editAction,
    {
      icon: isCollapsed ? 'plus-circle' : 'minus-circle',
      label: t(isCollapsed ? 'selection.expand' : 'selection.collapse'),
      isDisabled: !hasChildren,
      onSelect: () => dispatch(toggleNodeCollapse(node.id)),
    },
    {
      icon: 'copy',
      label: t('selection.copy'),
      hasSeparator: true,
      onSelect: () => void dispatch(copyNode(node.id)),
    },
    {
      icon: 'scissors',
      label: t('selection.cut'),
      isDisabled: isRoot,
      onSelect: () => void dispatch(cutNode(node.id)),
    },
    {
      icon: 'clipboard',
      label: t('selection.paste'),
      onSelect: () => void dispatch(pasteIntoNode(node.id)),
    },
    { ...deleteAction, hasSeparator: true },
  ];
}
