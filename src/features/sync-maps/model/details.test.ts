import { MAX_DETAILS_LENGTH } from '@abstract/records/limits';
import { setNodeDetails } from '@entities/map/model/commands/contentCommands';
import { deleteNode } from '@entities/map/model/commands/nodeCommands';
import { protectDraft } from '@entities/map/model/openMapThunks';

import { createSyncedPair } from '../testing/createSyncedPair';
import { waitForSync } from '../testing/createTestDevice';

const writeDetails = (device, text) =>
  device.runCommand(setNodeDetails(device.getId('X'), text));
const listDetails = device =>
  device.getTree().nodes.flatMap(({ record }) => record.details ?? []);
const LONG_TEXTS = ['a', 'b'].map(text => text.repeat(MAX_DETAILS_LENGTH));

it.each([
  ['in the field', ['One', 'Two'], 'Root(X)', ['Two\n\n———\n\nOne']],
  [
    'on a child when they are too long',
    LONG_TEXTS,
    'Root(X(Other version))',
    LONG_TEXTS.toReversed(),
  ],
])(
  'keeps concurrent details %s',
  async (_name, texts, expectedNotation, expectedDetails) => {
    const { first, second, editOffline, getNotations } =
      await createSyncedPair('Root(X)');
    await editOffline([
      () => writeDetails(first, texts[0]),
      () => writeDetails(second, texts[1]),
    ]);

    expect(getNotations()).toEqual([expectedNotation, expectedNotation]);
    expect([first, second].map(listDetails)).toEqual([
      expectedDetails,
      expectedDetails,
    ]);
  },
);

it('keeps details whose node was deleted later elsewhere', async () => {
  const { first, second, editOffline, getNotations } =
    await createSyncedPair('Root(X)');
  await editOffline([
    () => writeDetails(first, 'One'),
    () => second.runCommand(deleteNode(second.getId('X'))),
  ]);

  expect(getNotations()).toEqual(['Root(X)', 'Root(X)']);
  expect(listDetails(second)).toEqual(['One']);
});

it('repeats nothing while both devices keep typing', async () => {
  const { first, second } = await createSyncedPair('Root(X)');
  const releases = [first, second].map(device =>
    device.dispatch(protectDraft({ kind: 'node', id: device.getId('X') })),
  );
  for (let count = 1; count <= 4; count++) {
    writeDetails(first, `${count} apples`);
    writeDetails(second, `${count} pears`);
    await waitForSync();
  }
  releases.forEach(releaseDraft => releaseDraft());
  await waitForSync();

  expect(listDetails(first)).toEqual(listDetails(second));
  expect(
    listDetails(first)[0]
      .match(/\d \w+/g)
      .sort(),
  ).toEqual(['4 apples', '4 pears']);
});
