import { collapseNode } from '@entities/map/model/commands/collapseCommands';
import { deleteNode } from '@entities/map/model/commands/nodeCommands';
import { undoEdit } from '@entities/map/model/history/historyThunks';
import { selectMapSummary } from '@entities/map/model/librarySlice';
import { generateDocument } from '@entities/map/testing/generateDocument';
import { selectCanvasTree } from '@features/study-map/model/selectCanvasTree';

import { createReviewHarness } from '../testing/createReviewHarness';
import { submitAnswer, undoAnswer } from './answerThunks';
import { includeSubtree } from './progressThunks';
import { selectBacklog } from './roundSelectors';
import {
  dropInvalidItems,
  startLibraryRound,
  startSubtreeRound,
} from './roundThunks';

it('asks due nodes first, then 20 new ones, and schedules only answered nodes', async () => {
  const texts = Array.from({ length: 45 }, (_, index) => `N${index}`);
  const harness = await createReviewHarness(
    `Root(https://example.com ${texts.join(' ')})`,
  );
  harness.dispatch(startSubtreeRound());
  harness.advanceDays(9);
  expect(await harness.readDueCount()).toBe(0);

  expect(harness.completeRound()).toEqual(texts.slice(0, 20));
  expect(selectBacklog(harness.getState(), harness.getDay())).toEqual({
    remainingCount: 25,
    excludedCount: 0,
    nextDueDay: harness.getDay() + 2,
  });
  harness.advanceDays(2);
  expect(harness.completeRound()).toEqual(texts.slice(0, 40));
});

it('separates due siblings, which show each other', async () => {
  const harness = await createReviewHarness('Root(A(A1 A2) B(B1 B2))');
  harness.completeRound();
  harness.advanceDays(2);
  expect(harness.completeRound().join(' ')).toBe('A A1 B1 A2 B B2');
});

it('repeats a missed node of a collapsed subtree, and undoes each answer', async () => {
  const harness = await createReviewHarness('Root(A(A1 A2) B)');
  const { dispatch, getId, getQuestionText, answerQuestion, getRecord } =
    harness;
  harness.runCommand(collapseNode(getId('A'), true));
  dispatch(startSubtreeRound(getId('A')));
  expect(
    selectCanvasTree(harness.getState()).nodesById.get(getId('A1'))
      .visibleIndex,
  ).toBe(2);
  dispatch(submitAnswer('known'));
  expect(getQuestionText()).toBe('A1');

  answerQuestion('missed');
  const missedState = getRecord('A1').reviewState;
  answerQuestion('excluded');
  expect(getQuestionText()).toBe('A1');
  answerQuestion('known');
  expect(getQuestionText()).toBeUndefined();

  dispatch(undoAnswer());
  expect(getRecord('A1').reviewState).toEqual(missedState);
  dispatch(undoAnswer());
  dispatch(undoAnswer());
  expect(harness.getRound().items).toHaveLength(2);
  expect(getRecord('A1')).not.toHaveProperty('reviewState');
  expect(getRecord('A2')).not.toHaveProperty('isReviewExcluded');
  expect(getRecord('A').collapsed).toBe(true);
});

it('omits an excluded node until it is included again', async () => {
  const harness = await createReviewHarness('Root(A B)');
  harness.completeRound(text => (text === 'A' ? 'excluded' : 'known'));
  harness.advanceDays(400);
  expect(harness.completeRound()).toEqual(['B']);
  harness.dispatch(includeSubtree(harness.getId('Root')));
  expect(harness.completeRound()).toEqual(['A']);
});

it('adds no undo step, survives undo, and keeps the updated time of the map', async () => {
  const harness = await createReviewHarness('Root(A)');
  const getUpdatedAt = () =>
    selectMapSummary(harness.getState(), harness.mapId).updatedAt;
  harness.setText('A', 'B');
  await harness.readDueCount();
  const updatedAt = getUpdatedAt();
  harness.advanceDays(1);
  harness.completeRound();
  await harness.readDueCount();

  expect(getUpdatedAt()).toBe(updatedAt);
  harness.dispatch(undoEdit());
  expect(harness.getRecord('A').reviewState.phase).toBe('review');
});

it('stores as little for an answer at 10,000 nodes as at 100, and replaces only its ancestors', async () => {
  const storedLengths = [];
  for (const nodeCount of [100, 10_000]) {
    const harness = await createReviewHarness('Root');
    const document = generateDocument({ nodeCount });
    await harness.dependencies.mapRepository.addDocument(document);
    await harness.openMap(document.map.id);
    harness.dispatch(startSubtreeRound());
    await harness.readDueCount();
    const listSubtrees = () =>
      selectCanvasTree(harness.getState()).nodes.map(({ subtree }) => subtree);
    const previousSubtrees = new Set(listSubtrees());
    const setMany = jest.spyOn(harness.services.storage, 'setMany');
    harness.answerQuestion('missed');

    expect(await harness.readDueCount()).toBe(1);
    expect(
      listSubtrees().filter(subtree => !previousSubtrees.has(subtree)).length,
    ).toBe(2);
    storedLengths.push(JSON.stringify(setMany.mock.calls).length);
  }
  expect(storedLengths[1] / storedLengths[0]).toBeLessThan(1.1);
});

it('skips nodes that are deleted during the round', async () => {
  const harness = await createReviewHarness('Root(A(A1) B)');
  harness.dispatch(startSubtreeRound());
  harness.runCommand(deleteNode(harness.getId('A')));
  harness.dispatch(dropInvalidItems(harness.mapId));
  expect(harness.getQuestionText()).toBe('B');
  expect(harness.getRound().items).toHaveLength(1);
});

it('asks only due nodes across maps, and undoes an answer in a closed map', async () => {
  const harness = await createReviewHarness('First(A)');
  harness.completeRound();
  harness.advanceDays(1);
  const secondMapId = harness.createMap('Second(B)');
  harness.completeRound();
  harness.addNode('Second', 'New');
  harness.advanceDays(2);
  expect(await harness.readDueCount()).toBe(2);

  await harness.dispatch(startLibraryRound());
  expect(harness.getRound().items.map(({ mapId }) => mapId)).toEqual([
    secondMapId,
    harness.mapId,
  ]);
  harness.answerQuestion('known');
  await harness.openMap(harness.mapId);
  expect(harness.getQuestionText()).toBe('A');
  expect(await harness.readDueCount()).toBe(1);
  harness.dispatch(undoAnswer());
  expect(await harness.readDueCount()).toBe(2);
});
