import { getReviewProgress } from '@abstract/records/reviewStates';
import { selectDocument } from '@entities/map/model/documentSlice';
import { reviewActions, selectRound } from '@entities/review/model/reviewSlice';
import type { ReviewResult } from '@entities/review/model/types';
import type { AppThunk } from '@shared/lib/store/types';

import { computeNextState } from '../lib/scheduler';
import { writeProgress } from './progressThunks';
import { selectQuestion } from './roundSelectors';

export function revealAnswer(): AppThunk {
  return (dispatch, getState) => {
    if (selectQuestion(getState())) {
      dispatch(reviewActions.updateRound({ isRevealed: true }));
    }
  };
}

/** Only `excluded` is accepted before the answer is revealed. */
export function submitAnswer(result: ReviewResult): AppThunk {
  return (dispatch, getState, { services }) => {
    const question = selectQuestion(getState());
    if (!question || (!question.isRevealed && result !== 'excluded')) {
      return;
    }
    const { record } = question.node;
    const { id, mapId, reviewState } = record;
    dispatch(
      writeProgress(
        [record],
        result === 'excluded'
          ? { isReviewExcluded: true }
          : {
              reviewState: computeNextState(
                reviewState,
                result === 'known',
                services.clock.getTime(),
              ),
            },
      ),
    );
    const { items, answers } = selectRound(getState());
    const answer = {
      result,
      record: selectDocument(getState())?.nodes.get(id) ?? record,
      previousProgress: getReviewProgress(record),
    };
    dispatch(
      reviewActions.updateRound({
        items:
          result === 'missed'
            ? [...items, { mapId, nodeId: id, isRepeat: true }]
            : items,
        answers: [...answers, answer],
        isRevealed: false,
      }),
    );
  };
}

/** Returns to the previous question, and gives its node the progress that it had. */
export function undoAnswer(): AppThunk {
  return (dispatch, getState) => {
    const { items, answers } = selectRound(getState());
    const answer = answers.at(-1);
    if (!answer) {
      return;
    }
    const { result, record, previousProgress } = answer;
    dispatch(
      writeProgress(
        [selectDocument(getState())?.nodes.get(record.id) ?? record],
        previousProgress,
      ),
    );
    dispatch(
      reviewActions.updateRound({
        items: items.filter(
          ({ nodeId }, index) => index < answers.length || nodeId !== record.id,
        ),
        answers: answers.slice(0, -1),
        isRevealed: result !== 'excluded',
      }),
    );
  };
}
