import { collapseNode } from '@entities/map/model/commands/collapseCommands';
import {
  setMapStyle,
  setMapTitle,
} from '@entities/map/model/commands/mapCommands';
import { moveNode } from '@entities/map/model/commands/moveCommands';
import {
  deleteNode,
  setMarkerColor,
  setNodeText,
} from '@entities/map/model/commands/nodeCommands';
import { protectDraft } from '@entities/map/model/openMapThunks';
import { typeConcurrently } from '@entities/map/testing/typeConcurrently';

import { createSyncedPair } from '../testing/createSyncedPair';
import { waitForSync } from '../testing/createTestDevice';

const createEdit =
  (createCommand, text, ...parameters) =>
  device =>
    device.runCommand(createCommand(device.getId(text), ...parameters));
const createRename = (text, newText) => createEdit(setNodeText, text, newText);
const createMove = (text, parentText) => device =>
  device.runCommand(
    moveNode({
      nodeId: device.getId(text),
      parentId: device.getId(parentText),
    }),
  );
const createMapEdit = command => device => device.runCommand(command);

describe.each(['earlier', 'later'])(
  'when the %s edit uploads first',
  firstUpload => {
    it.each([
      [
        'a rename, then a fold',
        createRename('X', 'Z'),
        createEdit(collapseNode, 'X', true),
        'Root(Z Y)',
        'Root',
      ],
      [
        'moves that form a cycle',
        createMove('X', 'Y'),
        createMove('Y', 'X'),
        'Root(Y(X))',
        'Root',
      ],
      [
        'a deletion, then a new child',
        createEdit(deleteNode, 'X'),
        device => device.addNode('X', 'Child'),
        'Root(Child Y)',
        'Root',
      ],
      [
        'two renames',
        createRename('X', 'One'),
        createRename('X', 'Two'),
        'Root(Two[One] Y)',
        'Root',
      ],
      [
        'two equal renames',
        createRename('X', 'Z'),
        createRename('X', 'Z'),
        'Root(Z Y)',
        'Root',
      ],
      [
        'a rename, then a colour',
        createRename('X', 'Z'),
        createEdit(setMarkerColor, 'X', 'teal'),
        'Root(Z Y)',
        'Root',
      ],
      [
        'a colour, then a rename',
        createEdit(setMarkerColor, 'X', 'teal'),
        createRename('X', 'Z'),
        'Root(Z Y)',
        'Root',
      ],
      [
        'a rename, then a deletion',
        createRename('X', 'Z'),
        createEdit(deleteNode, 'X'),
        'Root[Z](Y)',
        'Root',
      ],
      [
        'a deletion, then a rename',
        createEdit(deleteNode, 'X'),
        createRename('X', 'Z'),
        'Root(Z Y)',
        'Root',
      ],
      [
        'two root texts',
        createRename('Root', 'One'),
        createRename('Root', 'Two'),
        'Two[One](X Y)',
        'Two',
      ],
      [
        'a root text, then a style',
        createRename('Root', 'One'),
        createMapEdit(setMapStyle({ wobble: 0 })),
        'One(X Y)',
        'One',
      ],
      [
        'a title, then a root text',
        createMapEdit(setMapTitle('Title')),
        createRename('Root', 'One'),
        'One(X Y)',
        'Title',
      ],
      [
        'two titles',
        createMapEdit(setMapTitle('One')),
        createMapEdit(setMapTitle('Two')),
        'Root[One](X Y)',
        'Two',
      ],
    ])(
      'merges %s',
      async (
        _name,
        applyEarlierEdit,
        applyLaterEdit,
        expectedNotation,
        expectedTitle,
      ) => {
        const { first, second, editOffline, getNotations } =
          await createSyncedPair('Root(X Y)');
        await editOffline(
          [() => applyEarlierEdit(first), () => applyLaterEdit(second)],
          firstUpload === 'earlier' ? [first, second] : [second, first],
        );

        expect(getNotations()).toEqual([expectedNotation, expectedNotation]);
        expect([...first.listTitles(), ...second.listTitles()]).toEqual([
          expectedTitle,
          expectedTitle,
        ]);
      },
    );
  },
);

it('commits the notes of a long text with the record that overwrites it', async () => {
  const { space, first, second, editOffline } =
    await createSyncedPair('Root(X)');
  const longText = '長い文章です。👩🏽‍🔬 '.repeat(33);
  const commits = [];
  space.subscribeToCommits(entries =>
    commits.push(entries.map(({ record }) => record)),
  );
  await editOffline([
    () => first.setText('X', longText),
    () => Array.from({ length: 18 }, () => second.addNode('Root', 'Filler')),
    () => second.setText('X', 'Short'),
  ]);

  const notes = commits
    .find(records => records.some(({ text }) => text === 'Short'))
    .filter(({ kind }) => kind === 'note');
  expect(notes).toHaveLength(3);
  expect(notes.map(({ text }) => text).join('')).toBe(longText);
});

it('makes one map and no note when three commit responses are dropped', async () => {
  const { first, second } = await createSyncedPair('Other');
  let dropCount = 0;
  first.connection.shouldDropResponse = () => dropCount++ < 3;
  const mapId = first.createMap('T');
  for (const text of ['Tr', 'Tri', 'Trip']) {
    await jest.advanceTimersByTimeAsync(900);
    first.setText(text.slice(0, -1), text);
  }
  await waitForSync();
  await second.openMap(mapId);

  expect(dropCount).toBeGreaterThanOrEqual(3);
  expect(second.listTitles()).toEqual(['Other', 'Trip']);
  expect([first.getNotation(), second.getNotation()]).toEqual(['Trip', 'Trip']);
});

it('adds no note for a prefix that was uploaded during typing', async () => {
  const { first, second, editOffline, getNotations } =
    await createSyncedPair('Root(X)');
  first.setText('X', 'Ho');
  await jest.advanceTimersByTimeAsync(15);
  first.setText('Ho', 'Hotel');
  await jest.advanceTimersByTimeAsync(200);
  await editOffline(
    [() => createEdit(collapseNode, 'Ho', true)(second)],
    [second, first],
  );

  expect(getNotations()).toEqual(['Root(Hotel)', 'Root(Hotel)']);
});

it('merges by field after the connection was lost during a commit', async () => {
  const { space, first, second, editOffline, getNotations } =
    await createSyncedPair('Root(X Y)');
  const unsubscribe = space.subscribeToCommits(() => first.setOnline(false));
  first.setText('X', 'Ho');
  await waitForSync();
  unsubscribe();
  await editOffline(
    [() => first.setText('Ho', 'Hotel'), () => createMove('Ho', 'Y')(second)],
    [second, first],
  );

  expect(getNotations()).toEqual(['Root(Y(Hotel))', 'Root(Y(Hotel))']);
});

describe('while a draft is open', () => {
  let first, second, getNotations, endDraft;
  const startDraft = device =>
    device.dispatch(protectDraft({ kind: 'node', id: device.getId('X') }));
  beforeEach(async () => {
    ({ first, second, getNotations } = await createSyncedPair('Root(X Y)'));
    endDraft = startDraft(first);
  });

  it('defers a remote edit of that node only, until the draft ends', async () => {
    second.setText('X', 'Remote');
    second.setText('Y', 'Z');
    await waitForSync();
    expect(first.getNotation()).toBe('Root(X Z)');

    endDraft();
    await waitForSync();
    expect(first.getNotation()).toBe('Root(Remote Z)');
  });

  it.each([
    ['text', createRename('X', 'Remote'), 'Root(Draft[Remote] Y)'],
    ['deletion', createEdit(deleteNode, 'X'), 'Root(Draft Y)'],
  ])(
    'keeps what is typed after a remote %s',
    async (_name, applyEdit, expectedNotation) => {
      applyEdit(second);
      await waitForSync();
      first.setText('X', 'Dra');
      await waitForSync();
      first.setText('Dra', 'Draft');
      await waitForSync();

      expect(getNotations()).toEqual([expectedNotation, expectedNotation]);
    },
  );

  it.each(['Root', 'X'])(
    'leaves no half-typed text when both keep typing in %s',
    async text => {
      const nodeId = first.getId(text);
      const texts = await typeConcurrently([first, second], nodeId);
      await waitForSync();

      for (const device of [first, second]) {
        const { map, root, nodesById } = device.getTree();
        const { record, decorations } = nodesById.get(nodeId);
        expect([record, ...decorations].map(item => item.text).sort()).toEqual(
          texts,
        );
        expect(map.title).toBe(root.record.text);
      }
    },
  );
});
