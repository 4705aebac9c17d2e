import { useTranslation } from 'react-i18next';

import { editorActions } from '@entities/editor/model/editorSlice';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { IconButton } from '@shared/ui/IconButton';
import { Panel } from '@shared/ui/Panel';
import { ProgressBar } from '@shared/ui/ProgressBar';
import { XStack, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import {
  selectCoveredNodeIds,
  selectStudyNodeIds,
} from '../model/studySelectors';
import { revealNextNode } from '../model/studyThunks';

export function StudyBar() {
  const { t } = useTranslation(['canvas', 'common']);
  const dispatch = useAppDispatch();
  const totalCount = useAppSelector(selectStudyNodeIds).length;
  const coveredCount = useAppSelector(selectCoveredNodeIds)?.size ?? 0;
  const revealedCount = totalCount - coveredCount;

  return (
    <Panel width="100%" maxWidth={440} padding={10} gap={10}>
      <YStack gap={6} paddingHorizontal={4}>
        <Text variant="secondary" aria-live="polite">
          {totalCount > 0
            ? t('study.progress', { revealedCount, totalCount })
            : t('study.empty')}
        </Text>
        <ProgressBar
          label={t('study.title')}
          progress={revealedCount / Math.max(1, totalCount)}
        />
      </YStack>
      <XStack gap={8}>
        <IconButton
          icon="rotate-ccw"
          label={t('study.coverAll')}
          isDisabled={revealedCount === 0}
          onPress={() => dispatch(editorActions.setRevealedNodeIds([]))}
        />
        <Button
          flex={1}
          paddingHorizontal={8}
          icon="eye"
          label={t('study.revealNext')}
          isDisabled={coveredCount === 0}
          onPress={() => dispatch(revealNextNode())}
        />
        <Button
          variant="secondary"
          paddingHorizontal={14}
          label={t('common:done')}
          onPress={() => dispatch(editorActions.stopStudy())}
        />
      </XStack>
    </Panel>
  );
}
