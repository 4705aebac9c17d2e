import { type Card, createEmptyCard, fsrs, Rating, State } from 'ts-fsrs';

import { DAY_MS } from '@abstract/entitlement/constants';
import {
  getLocalDay,
  isDue,
  type ReviewState,
} from '@abstract/records/reviewStates';

/** One step each, so a missed node stays due until it is known once. */
const scheduler = fsrs({
  learning_steps: ['1m'],
  relearning_steps: ['1m'],
  maximum_interval: 365,
});

/** A longer delay may be a wrong clock, so it adds no stability. */
const MAX_OVERDUE_DAYS = 31;
const FADE_START_RECALL = 0.97;
/** A node is due at a recall of 0.9. */
const FADE_END_RECALL = 0.88;
const FADE_STEP_COUNT = 4;
const MIN_DUE_FADE = 0.75;

const CARD_STATES = {
  learning: State.Learning,
  review: State.Review,
  relearning: State.Relearning,
};
const PHASES: Record<State, ReviewState['phase']> = {
  [State.New]: 'learning',
  [State.Learning]: 'learning',
  [State.Review]: 'review',
  [State.Relearning]: 'relearning',
};

/** Bounds the time since the last review, since either clock may have been wrong. */
function getElapsedMs({ reviewTime, dueDay }: ReviewState, time: number) {
  const latestTime = (dueDay + MAX_OVERDUE_DAYS) * DAY_MS;
  return Math.max(0, Math.min(time, latestTime) - reviewTime);
}

function createCard(state: ReviewState | undefined, time: number): Card {
  return {
    ...createEmptyCard(time),
    ...(state && {
      state: CARD_STATES[state.phase],
      stability: state.stability,
      difficulty: state.difficulty,
      last_review: new Date(time - getElapsedMs(state, time)),
    }),
  };
}

export function computeNextState(
  state: ReviewState | undefined,
  isKnown: boolean,
  clockTime: number,
): ReviewState {
  const time = Math.max(0, Math.floor(clockTime));
  const { card } = scheduler.next(
    createCard(state, time),
    time,
    isKnown ? Rating.Good : Rating.Again,
  );
  return {
    phase: PHASES[card.state],
    stability: card.stability,
    difficulty: card.difficulty,
    reviewTime: time,
    dueDay: getLocalDay(time) + card.scheduled_days,
  };
}

/** Returns 0 for a node that is known or was never reviewed, up to 1 for a forgotten one. */
export function computeFade(
  state: ReviewState | undefined,
  time: number,
): number {
  if (state?.phase !== 'review') {
    return state ? 1 : 0;
  }
  const recall = scheduler.forgetting_curve(
    getElapsedMs(state, time) / DAY_MS,
    state.stability,
  );
  const ratio =
    (FADE_START_RECALL - recall) / (FADE_START_RECALL - FADE_END_RECALL);
  return Math.max(
    isDue(state, getLocalDay(time)) ? MIN_DUE_FADE : 0,
    Math.min(1, Math.round(ratio * FADE_STEP_COUNT) / FADE_STEP_COUNT),
  );
}
