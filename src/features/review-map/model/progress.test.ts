import { editorActions } from '@entities/editor/model/editorSlice';
import { getTree } from '@entities/map/lib/buildTree';
import { extractOutline } from '@entities/map/lib/extractOutline';
import { deleteNode } from '@entities/map/model/commands/nodeCommands';
import { undoEdit } from '@entities/map/model/history/historyThunks';
import { selectMapSummary } from '@entities/map/model/librarySlice';
import { duplicateMap, readDocument } from '@entities/map/model/libraryThunks';
import { settingsActions } from '@entities/settings/model/settingsSlice';
import { pasteOutline } from '@features/copy-node/model/pasteOutline';
import { createBackupWriter } from '@features/export-map/lib/createBackupWriter';
import { serializeMapJson } from '@features/export-map/lib/serializeMapJson';
import { createImportHarness } from '@features/import-map/testing/createImportHarness';
import { createSyncedPair } from '@features/sync-maps/testing/createSyncedPair';

import { computeNextState } from '../lib/scheduler';
import { createReviewHarness } from '../testing/createReviewHarness';
import { selectDueCount } from './dueSelectors';
import { selectIsFadingDrawn } from './fading';
import { writeProgress } from './progressThunks';

const listProgress = document =>
  getTree(document).nodes.flatMap(
    ({ record }) => record.reviewState ?? record.isReviewExcluded ?? [],
  );

afterEach(() => jest.useRealTimers());

it('keeps progress in a backup and in no copy', async () => {
  const harness = await createReviewHarness('Root(A B)');
  harness.completeRound(text => (text === 'A' ? 'known' : 'excluded'));
  const tree = harness.getTree();
  const copyId = await harness.dispatch(duplicateMap(harness.mapId, 'Copy'));

  expect(listProgress(await harness.dispatch(readDocument(copyId)))).toEqual(
    [],
  );
  expect(serializeMapJson(tree)).not.toMatch(/review/i);
  expect(JSON.stringify(extractOutline(tree, [tree.root]))).not.toMatch(
    /review/i,
  );

  const writer = createBackupWriter();
  writer.addDocument(harness.getDocument());
  const { importFile, store } = await createImportHarness();
  const { documents } = await importFile('backup.zip', writer.closeArchive());
  expect(listProgress(documents[0])).toEqual([
    harness.getRecord('A').reviewState,
    true,
  ]);
  expect(selectDueCount(store.getState(), harness.getDay() + 2)).toBe(1);
});

it.each(['C', ''])(
  'moves progress with a cut and its first paste on a node with text "%s"',
  async targetText => {
    const harness = await createReviewHarness('Root(A(B) C(D))');
    harness.completeRound(text => (text === 'A' ? 'known' : 'excluded'));
    const tree = harness.getTree();
    const [source, target] = tree.root.children;
    const outline = extractOutline(tree, [source]);
    const pasteSource = () =>
      harness.dispatch(pasteOutline({ nodeId: target.id }, outline));
    harness.setText('C', targetText);

    pasteSource();
    expect(listProgress(harness.getDocument())).toHaveLength(4);
    harness.dispatch(undoEdit());
    harness.runCommand(deleteNode(source.id));
    pasteSource();
    harness.dispatch(undoEdit());
    pasteSource();
    expect(harness.getRecord('A').reviewState).toEqual(
      source.record.reviewState,
    );
    expect(harness.getRecord('B').isReviewExcluded).toBe(true);

    pasteSource();
    harness.advanceDays(30);
    expect(await harness.readDueCount()).toBe(1);
  },
);

it('draws no fading during a presentation', async () => {
  const { dispatch, getState } = await createReviewHarness('Root(A)');
  dispatch(settingsActions.updateSettings({ showsFading: true }));
  expect(selectIsFadingDrawn(getState())).toBe(true);

  dispatch(editorActions.enterImmersiveMode('present'));

  expect(selectIsFadingDrawn(getState())).toBe(false);
});

it.each(['earlier', 'later'])(
  'keeps the later of two offline reviews when the %s one is uploaded first',
  async uploadOrder => {
    const { first, second, editOffline } = await createSyncedPair('Root(A)');
    const time = Date.now();
    const expectedState = computeNextState(undefined, false, time);
    const createReview = (device, reviewState) => () =>
      device.dispatch(
        writeProgress([device.getTree().root.children[0].record], {
          reviewState,
        }),
      );

    await editOffline(
      [
        createReview(first, computeNextState(undefined, true, time - 60_000)),
        createReview(second, expectedState),
      ],
      uploadOrder === 'earlier' ? [first, second] : [second, first],
    );

    for (const device of [first, second]) {
      expect(listProgress(device.getDocument())).toEqual([expectedState]);
    }
  },
);

describe.each(['reviewer', 'editor'])('when the %s reconnects first', role => {
  it.each(['before', 'after'])(
    'merges a review made %s a rename and a deletion',
    async timing => {
      const { first, second, mapId, editOffline, getNotations } =
        await createSyncedPair('Root(A B C)');
      const reviewState = computeNextState(undefined, true, Date.now());
      const reviewNodes = () =>
        first.dispatch(
          writeProgress(
            first.getTree().root.children.map(({ record }) => record),
            { reviewState },
          ),
        );
      const editNodes = () => {
        second.setText('A', 'Renamed');
        second.runCommand(deleteNode(second.getId('B')));
      };
      await editOffline(
        timing === 'before'
          ? [reviewNodes, editNodes]
          : [editNodes, reviewNodes],
        role === 'reviewer' ? [first, second] : [second, first],
      );

      expect(getNotations()).toEqual(['Root(Renamed C)', 'Root(Renamed C)']);
      for (const device of [first, second]) {
        expect(listProgress(device.getDocument())).toEqual([
          reviewState,
          reviewState,
        ]);
        expect(
          selectMapSummary(device.getState(), mapId).dueCalendar.scheduledCount,
        ).toBe(2);
      }
    },
  );
});
