import { useTranslation } from 'react-i18next';

import { selectRound } from '@entities/review/model/reviewSlice';
import { useAppDispatch, useAppSelector } from '@shared/lib/store/hooks';
import { IconButton } from '@shared/ui/IconButton';

import { undoAnswer } from '../model/answerThunks';

export function UndoAnswerButton() {
  const { t } = useTranslation('review');
  const dispatch = useAppDispatch();
  const hasAnswer = useAppSelector(
    state => selectRound(state).answers.length > 0,
  );

  return (
    <IconButton
      icon="corner-up-left"
      label={t('undo')}
      showsLabel
      keepsFocus
      minWidth={56}
      isDisabled={!hasAnswer}
      onPress={() => dispatch(undoAnswer())}
    />
  );
}
