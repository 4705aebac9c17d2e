import { useTranslation } from 'react-i18next';

import { editorActions } from '@entities/editor/model/editorSlice';
import { selectTree } from '@entities/map/model/documentSlice';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { truncateText } from '@shared/lib/text/truncateText';
import { ConfirmDialog } from '@shared/ui/ConfirmDialog';

import { countSubtreeContent } from '../lib/countSubtreeContent';
import { confirmNodeDeletion } from '../model/deletionThunks';

const MAX_QUOTED_TEXT_LENGTH = 40;

type Props = { nodeId: string };

export function DeleteNodeDialog({ nodeId }: Props) {
  const { t } = useTranslation(['canvas', 'common']);
  const dispatch = useAppDispatch();
  const tree = useAppSelector(selectTree);
  const node = tree?.nodesById.get(nodeId);

  if (!tree || !node) {
    return null;
  }
  const text = node.record.text.replace(/\s+/g, ' ').trim();
  const prefix = truncateText(text, MAX_QUOTED_TEXT_LENGTH);
  const content = countSubtreeContent(tree, node)
    .map(({ kind, count }) => t(`deletion.counts.${kind}`, { count }))
    .join(t('deletion.separator'));

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={
        text
          ? t('deletion.title', { text: prefix === text ? text : `${prefix}…` })
          : t('deletion.emptyTitle')
      }
      message={
        content ? t('deletion.message', { content }) : t('deletion.leafMessage')
      }
      confirmLabel={t('common:delete')}
      onConfirm={() => dispatch(confirmNodeDeletion(nodeId))}
      onCancel={() => dispatch(editorActions.closeDialog())}
    />
  );
}
