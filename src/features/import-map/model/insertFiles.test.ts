import { MAX_NODE_COUNT } from '@abstract/records/limits';
import { selectionActions } from '@entities/editor/model/selectionSlice';
import { selectTree } from '@entities/map/model/documentSlice';
import { undoEdit } from '@entities/map/model/history/historyThunks';
import { createMap } from '@entities/map/model/openMapThunks';
import { createNode } from '@shared/lib/outline/testing/outlineHelpers';
import { createInputFile } from '@shared/services/files/testing/createMemoryFileService';

import { createImportHarness } from '../testing/createImportHarness';
import { readFixture } from '../testing/documentContent';
import { MIND_MAP_FILES } from '../testing/mindMapFiles';
import { insertFiles } from './insertFiles';

async function createHarness() {
  const harness = await createImportHarness();
  const { store, options } = harness;
  const getTree = () => selectTree(store.getState());
  store.dispatch(createMap({ root: createNode('Year', createNode('July')) }));
  store.dispatch(selectionActions.setNode(getTree().nodes[1].id));
  return {
    ...harness,
    getTree,
    dropFiles: contents =>
      store.dispatch(
        insertFiles(
          Object.entries(contents).map(([name, content]) =>
            createInputFile(name, content),
          ),
          options,
        ),
      ),
  };
}

it('adds the readable files under the selection as one undo step', async () => {
  const { store, dropFiles, getTree } = await createHarness();
  const summary = await dropFiles({
    'a.mup': MIND_MAP_FILES['a.mup'],
    'a.itmz': MIND_MAP_FILES['a.itmz'],
    'a.json': readFixture('version-1-export.json'),
    'a.zip': readFixture('version-1-backup.zip'),
  });

  const { children } = getTree().nodes[1];
  expect(children.map(node => node.record.text)).toEqual([
    'Camp',
    'Camp',
    'Kyoto',
  ]);
  expect(children[2].decorations).toMatchObject([{ stickerId: 'star' }]);
  expect(getTree().relations).toHaveLength(3);
  expect(summary).toMatchObject({
    insertedNodeCount: 13,
    failures: [{ fileName: 'a.zip', reason: 'backupOnMap' }],
  });

  store.dispatch(undoEdit());
  expect(getTree().nodes).toHaveLength(2);
});

it('adds nothing when the files do not fit', async () => {
  const { dropFiles, getTree } = await createHarness();
  expect(
    await dropFiles({
      'a.txt': 'A',
      'b.txt': 'b\n'.repeat(MAX_NODE_COUNT - 2),
    }),
  ).toBeNull();
  expect(getTree().nodes).toHaveLength(2);
});

it('adds nothing after a cancellation', async () => {
  const { dropFiles, getTree, reportProgress, controller } =
    await createHarness();
  reportProgress.mockImplementation(
    async name => name === 'b.txt' && controller.abort(),
  );
  expect(await dropFiles({ 'a.txt': 'A', 'b.txt': 'B' })).toBeNull();
  expect(getTree().nodes).toHaveLength(2);
});
