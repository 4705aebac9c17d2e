import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  ScrollView,
  useWindowDimensions,
} from 'react-native';
import { shallowEqual } from 'react-redux';

import { getLocalDay } from '@abstract/records/reviewStates';
import { editorActions } from '@entities/editor/model/editorSlice';
import { selectRound } from '@entities/review/model/reviewSlice';
import type { ReviewResult } from '@entities/review/model/types';
import { useCurrentTime } from '@shared/lib/hooks/useCurrentTime';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { Button } from '@shared/ui/Button';
import { Heading } from '@shared/ui/Heading';
import { XStack, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { includeSubtree } from '../model/progressThunks';
import { selectBacklog } from '../model/roundSelectors';
import { startNextRound } from '../model/roundThunks';
import { NextDueDate } from './NextDueDate';
import { ReminderSettings } from './ReminderSettings';
import { ResultTile } from './ResultTile';
import { UndoAnswerButton } from './UndoAnswerButton';

/** The header, the buttons and the safe areas. */
const RESERVED_HEIGHT = 220;

export function RoundSummary() {
  const { t } = useTranslation(['review', 'common']);
  const dispatch = useAppDispatch();
  const { height } = useWindowDimensions();
  const day = getLocalDay(useCurrentTime());
  const { scope, items, answers } = useAppSelector(selectRound);
  const { remainingCount, excludedCount, nextDueDay } = useAppSelector(
    state => selectBacklog(state, day),
    shallowEqual,
  );
  const countFirstAnswers = (result: ReviewResult) =>
    answers.filter(
      (answer, index) => answer.result === result && !items[index]?.isRepeat,
    ).length;
  const isScheduled = nextDueDay < Infinity;
  const idleStatus = isScheduled ? 'upToDate' : 'empty';
  const status = answers.length > 0 ? 'complete' : idleStatus;
  const title = t(`summary.${status}.title`);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  function includeScope(nodeId: string) {
    dispatch(includeSubtree(nodeId));
    if (status !== 'complete') {
      dispatch(startNextRound());
    }
  }

  return (
    <>
      <ScrollView style={{ maxHeight: height - RESERVED_HEIGHT }}>
        <YStack role="alert" gap={10} paddingHorizontal={16} paddingTop={10}>
          <XStack minHeight={44} marginRight={-6}>
            <Heading flex={1}>{title}</Heading>
            {status === 'complete' && <UndoAnswerButton />}
          </XStack>
          {status === 'complete' ? (
            <XStack gap={8} flexWrap="wrap">
              <ResultTile result="known" count={countFirstAnswers('known')} />
              <ResultTile result="missed" count={countFirstAnswers('missed')} />
            </XStack>
          ) : (
            <Text variant="secondary">{t(`summary.${status}.message`)}</Text>
          )}
          {isScheduled && <NextDueDate dueDay={nextDueDay} currentDay={day} />}
          {scope && excludedCount > 0 && (
            <Button
              variant="ghost"
              icon="plus-circle"
              label={t('summary.include', { count: excludedCount })}
              alignSelf="flex-start"
              marginLeft={-13}
              marginVertical={-6}
              onPress={() => includeScope(scope.nodeId)}
            />
          )}
          {isScheduled && <ReminderSettings />}
        </YStack>
      </ScrollView>
      <XStack gap={10} padding={16} paddingBottom={14} alignItems="stretch">
        {remainingCount > 0 && (
          <Button
            variant="secondary"
            flexGrow={1}
            flexShrink={1}
            paddingHorizontal={10}
            label={t('summary.continue', { count: remainingCount })}
            onPress={() => dispatch(startNextRound())}
          />
        )}
        <Button
          flexGrow={1}
          minHeight={50}
          label={t('common:done')}
          onPress={() => dispatch(editorActions.exitImmersiveMode())}
        />
      </XStack>
    </>
  );
}
