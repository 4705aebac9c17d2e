import { useTranslation } from 'react-i18next';

import { editorActions } from '@entities/editor/model/editorSlice';
import {
  selectSelectedIds,
  selectTopLevelNodes,
} from '@entities/editor/model/selectionSelectors';
import { describeDeletions } from '@entities/map/lib/describeDeletions';
import { deleteElements } from '@entities/map/model/commands/deleteElements';
import { selectDocument } from '@entities/map/model/documentSlice';
import { createId } from '@shared/lib/createId';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { abbreviateText } from '@shared/lib/text/abbreviateText';
import { ConfirmDialog } from '@shared/ui/ConfirmDialog';

import { deleteSelection } from '../model/deletionThunks';

/** The changes are only counted, so their versions do not matter. */
const PREVIEW_CONTEXT = { time: 0, deviceId: '', createId };

export function DeleteSelectionDialog() {
  const { t } = useTranslation(['canvas', 'common']);
  const dispatch = useAppDispatch();
  const document = useAppSelector(selectDocument);
  const selectedIds = useAppSelector(selectSelectedIds);
  const [node] = useAppSelector(selectTopLevelNodes);

  if (!document || !node?.parent) {
    return null;
  }
  const count = selectedIds.nodeIds.length;
  const text = abbreviateText(node.record.text.trim());
  const nodeTitle = text
    ? t('deletion.title', { text })
    : t('deletion.emptyTitle');
  const content = describeDeletions(
    deleteElements(selectedIds)({ ...PREVIEW_CONTEXT, document }),
    selectedIds.nodeIds,
  );

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      confirmsOnEnter
      title={
        count > 1
          ? t('deletion.multipleTitle', { nodeCount: count })
          : nodeTitle
      }
      message={
        content
          ? t('deletion.message', { content })
          : t(count > 1 ? 'deletion.leavesMessage' : 'deletion.leafMessage')
      }
      confirmLabel={t('common:delete')}
      onConfirm={() => dispatch(deleteSelection())}
      onCancel={() => dispatch(editorActions.closeDialog())}
    />
  );
}
