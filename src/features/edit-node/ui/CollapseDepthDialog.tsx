import { useTranslation } from 'react-i18next';

import { editorActions } from '@entities/editor/model/editorSlice';
import { selectTree } from '@entities/map/model/documentSlice';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { Dialog } from '@shared/ui/Dialog';
import { XStack } from '@shared/ui/Stacks';

import { collapseMapToDepth } from '../model/collapseThunks';

const MAX_OPTION_COUNT = 9;

export function CollapseDepthDialog() {
  const { t } = useTranslation(['canvas', 'common']);
  const dispatch = useAppDispatch();
  const maxDepth =
    (useAppSelector(selectTree)?.root.subtree.levelCount ?? 1) - 1;
  const optionCount = Math.min(MAX_OPTION_COUNT, Math.max(maxDepth - 1, 1));

  const closeDialog = () => dispatch(editorActions.closeDialog());
  const applyDepth = (depth: number) => {
    closeDialog();
    dispatch(collapseMapToDepth(depth));
  };

  return (
    <Dialog
      isOpen
      title={t('collapseDepth.title')}
      message={t('collapseDepth.message')}
      onClose={closeDialog}
      actions={
        <Button
          variant="ghost"
          label={t('common:cancel')}
          onPress={closeDialog}
        />
      }
    >
      <XStack flexWrap="wrap" gap={8}>
        {Array.from({ length: optionCount }, (_value, index) => (
          <Button
            key={index}
            variant="secondary"
            flexGrow={1}
            label={t('collapseDepth.option', { depth: index + 1 })}
            onPress={() => applyDepth(index + 1)}
          />
        ))}
      </XStack>
    </Dialog>
  );
}
