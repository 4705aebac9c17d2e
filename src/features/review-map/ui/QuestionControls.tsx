import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { selectCurrentItem } from '@entities/review/model/reviewSlice';
import type { Question } from '@entities/scene/lib/layout/queries/questions';
import { hasHardwareKeyboard } from '@shared/lib/keyboard/hasHardwareKeyboard';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { IconButton } from '@shared/ui/IconButton';
import { Box, XStack, YStack } from '@shared/ui/Stacks';
import { Text } from '@shared/ui/Text';

import { revealAnswer, submitAnswer } from '../model/answerThunks';
import { AnswerButton } from './AnswerButton';
import { QuestionAnnouncer } from './QuestionAnnouncer';
import { UndoAnswerButton } from './UndoAnswerButton';

type Props = { question: Question };

export function QuestionControls({ question }: Props) {
  const { t } = useTranslation('review');
  const dispatch = useAppDispatch();
  const isRepeat = useAppSelector(state => selectCurrentItem(state)?.isRepeat);
  const { node, isRevealed } = question;
  const inputHint = hasHardwareKeyboard() ? 'keyboard' : 'touch';
  const questionHint = isRepeat ? 'repeat' : inputHint;

  return (
    <YStack gap={6} paddingHorizontal={16} paddingTop={6} paddingBottom={14}>
      <QuestionAnnouncer question={question} />
      {isRevealed && node.record.details ? (
        <Box
          marginTop={8}
          borderRadius="$control"
          backgroundColor="$surfaceMuted"
        >
          <ScrollView tabIndex={0} style={styles.details}>
            <Text
              variant="secondary"
              color="$text"
              paddingHorizontal={12}
              paddingVertical={8}
            >
              {node.record.details}
            </Text>
          </ScrollView>
        </Box>
      ) : null}
      <XStack gap={4} marginHorizontal={-6}>
        <UndoAnswerButton />
        <Text variant="secondary" textAlign="center" flex={1}>
          {t(`hints.${isRevealed ? 'revealed' : questionHint}`)}
        </Text>
        <IconButton
          icon="slash"
          label={t('exclude')}
          showsLabel
          keepsFocus
          isRepeatable={false}
          minWidth={56}
          onPress={() => dispatch(submitAnswer('excluded'))}
        />
      </XStack>
      <XStack gap={10}>
        {isRevealed && (
          <AnswerButton
            icon="rotate-ccw"
            label={t('missed')}
            keyLegend="1"
            backgroundColor="$missedSurface"
            onPress={() => dispatch(submitAnswer('missed'))}
          />
        )}
        {/* One element in both states, so that it keeps a screen reader's focus. */}
        {isRevealed ? (
          <AnswerButton
            icon="check"
            label={t('known')}
            keyLegend="2"
            backgroundColor="$knownSurface"
            onPress={() => dispatch(submitAnswer('known'))}
          />
        ) : (
          <AnswerButton
            icon="eye"
            label={t('reveal')}
            keyLegend={t('spaceKey')}
            backgroundColor="$primary"
            color="$onPrimary"
            onPress={() => dispatch(revealAnswer())}
          />
        )}
      </XStack>
    </YStack>
  );
}

const styles = StyleSheet.create({ details: { maxHeight: 98 } });
