import { listTextConflicts } from '@entities/map/lib/textConflicts';
import {
  deleteNode,
  updateNode,
} from '@entities/map/model/commands/nodeCommands';
import { undoEdit } from '@entities/map/model/history/historyThunks';

import { createSyncedPair } from '../testing/createSyncedPair';
import { waitForSync } from '../testing/createTestDevice';

const [FIRST_URL, SECOND_URL] = ['https://a.example/', 'https://b.example/'];

const setLink = (device, linkUrl) =>
  device.runCommand(updateNode(device.getId('X'), { linkUrl }));

function expectLinks(expectedUrls, expectedConflictTexts) {
  for (const device of [first, second]) {
    const { nodes, decorations } = device.getTree();
    expect(nodes.flatMap(({ record }) => record.linkUrl ?? [])).toEqual(
      expectedUrls,
    );
    expect(
      listTextConflicts(decorations.map(({ record }) => record)).map(
        ({ text }) => text,
      ),
    ).toEqual(expectedConflictTexts);
  }
}

let first, second, editOffline;
beforeEach(async () => {
  ({ first, second, editOffline } = await createSyncedPair('Root(X)'));
});

it.each([
  ['short', FIRST_URL],
  ['2,048-character', FIRST_URL.padEnd(2048, 'a')],
])('keeps a losing %s link on conflict notes', async (_name, linkUrl) => {
  await editOffline([
    () => setLink(first, linkUrl),
    () => setLink(second, SECOND_URL),
  ]);
  expectLinks([SECOND_URL], [linkUrl]);

  first.dispatch(undoEdit());
  await waitForSync();
  expectLinks([SECOND_URL], [linkUrl]);
});

it.each([
  ['earlier', [], [FIRST_URL]],
  ['later', [FIRST_URL], []],
])(
  'keeps a link that was added %s than a deletion of its node',
  async (order, expectedUrls, expectedConflictTexts) => {
    const edits = [
      () => setLink(first, FIRST_URL),
      () => second.runCommand(deleteNode(second.getId('X'))),
    ];
    await editOffline(order === 'earlier' ? edits : edits.reverse());

    expectLinks(expectedUrls, expectedConflictTexts);
  },
);

it('adds no note for a link that the other device had seen', async () => {
  setLink(first, FIRST_URL);
  await waitForSync();
  await editOffline([
    () => setLink(second, SECOND_URL),
    () => first.setText('X', 'Y'),
  ]);

  expectLinks([SECOND_URL], []);
});
