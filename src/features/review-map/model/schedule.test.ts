import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';

import { DAY_MS } from '@abstract/entitlement/constants';
import { getLocalDay, isDue } from '@abstract/records/reviewStates';
import { deleteNode } from '@entities/map/model/commands/nodeCommands';
import { deleteMap } from '@entities/map/model/libraryThunks';
import { createTestStore } from '@entities/map/testing/createTestStore';
import { createSeededRandom } from '@shared/lib/testing/createSeededRandom';

import { computeFade, computeNextState } from '../lib/scheduler';
import { createReviewHarness } from '../testing/createReviewHarness';
import { selectDueCount } from './dueSelectors';

it.each([1, 2, 3])(
  'asks what ts-fsrs schedules over a month, with seed %d',
  async seed => {
    const texts = [...'ABCDEFGHIJKL'];
    const harness = await createReviewHarness(`Root(${texts.join(' ')})`);
    const random = createSeededRandom(seed);
    const library = fsrs({ learning_steps: ['1m'], relearning_steps: ['1m'] });
    const cards = new Map(
      texts.map(text => [text, createEmptyCard(harness.getTime())]),
    );
    let answerCount = 0;

    for (let dayIndex = 0; dayIndex < 31; dayIndex++) {
      const expectedTexts = texts.filter(
        text => getLocalDay(cards.get(text).due.getTime()) <= harness.getDay(),
      );
      expect(await harness.readDueCount()).toBe(
        dayIndex === 0 ? 0 : expectedTexts.length,
      );
      const isDaySkipped = dayIndex > 0 && random.getInteger(5) === 0;
      if (!isDaySkipped) {
        const questionTexts = harness.completeRound(text => {
          const isKnown = random.getInteger(4) > 0;
          const rating = isKnown ? Rating.Good : Rating.Again;
          cards.set(
            text,
            library.next(cards.get(text), harness.getTime(), rating).card,
          );
          return isKnown ? 'known' : 'missed';
        });
        answerCount += questionTexts.length;
        expect([...new Set(questionTexts)].sort()).toEqual(expectedTexts);
      }
      cards.forEach(({ stability, difficulty, due }, text) =>
        expect(harness.getRecord(text).reviewState).toMatchObject({
          stability,
          difficulty,
          dueDay: getLocalDay(due.getTime()),
        }),
      );
      harness.advanceDays(1);
    }
    expect(answerCount).toBeGreaterThan(40);
  },
);

it.each([3650, 40, -40, -9000, -30_000])(
  'recovers from a review under a clock that is off by %d days',
  async dayCount => {
    const harness = await createReviewHarness('Root(A)');
    harness.completeRound();
    harness.advanceDays(dayCount);
    harness.completeRound();
    harness.advanceDays(-dayCount);

    expect(await harness.readDueCount()).toBe(1);
    expect(harness.completeRound()).toEqual(['A']);
    expect(await harness.readDueCount()).toBe(0);
    expect(
      harness.getRecord('A').reviewState.dueDay - harness.getDay(),
    ).toBeLessThan(60);
  },
);

it('keeps the schedule through a wrong clock under which nothing is answered', async () => {
  const harness = await createReviewHarness('Root(A)');
  harness.completeRound();
  harness.advanceDays(-900);
  await harness.readDueCount();
  harness.advanceDays(901);
  expect(await harness.readDueCount()).toBe(0);
  harness.advanceDays(1);
  expect(await harness.readDueCount()).toBe(1);
});

it.each([-12, -5, 0, 9, 14])(
  'keeps the due date after a move to UTC%d',
  offsetHours => {
    const time = Date.UTC(2027, 0, 11, 11);
    const state = computeNextState(undefined, true, time);
    const day = Math.floor(time / DAY_MS + offsetHours / 24);

    expect(isDue(state, day)).toBe(false);
    expect(isDue(state, day + 3)).toBe(true);
  },
);

it('fades a label with time and after a miss, and inks it when it is known', () => {
  const time = Date.UTC(2027, 0, 11, 12);
  const state = computeNextState(
    computeNextState(undefined, true, time - 2 * DAY_MS),
    true,
    time,
  );
  const lateTime = time + 30 * DAY_MS;
  const missedState = computeNextState(state, false, lateTime);

  expect(
    [0, 1, 5, 11, 30].map(day => computeFade(state, time + day * DAY_MS)),
  ).toEqual([0, 0, 0.25, 0.75, 1]);
  expect(computeFade(missedState, lateTime)).toBe(1);
  expect(
    computeFade(computeNextState(missedState, true, lateTime), lateTime),
  ).toBe(0);
  expect(computeFade(undefined, time)).toBe(0);
});

it('counts due nodes from the manifest, without deleted, emptied or excluded ones', async () => {
  const harness = await createReviewHarness('Root(A(A1) B C D E)');
  harness.completeRound(text => (text === 'C' ? 'excluded' : 'known'));
  harness.advanceDays(2);
  expect(await harness.readDueCount()).toBe(5);
  harness.runCommand(deleteNode(harness.getId('A')));
  harness.setText('B', '');
  expect(await harness.readDueCount()).toBe(2);

  const { storage } = harness.services;
  const getMany = jest.spyOn(storage, 'getMany');
  const { store } = await createTestStore({ services: { storage } });
  const readValues = await Promise.all(
    getMany.mock.results.map(({ value }) => value),
  );
  expect(selectDueCount(store.getState(), harness.getDay())).toBe(2);
  expect(JSON.stringify(readValues)).toContain(harness.mapId);
  expect(JSON.stringify(readValues)).not.toContain(harness.getId('D'));

  await harness.dispatch(deleteMap(harness.mapId));
  expect(await harness.readDueCount()).toBe(0);
});
