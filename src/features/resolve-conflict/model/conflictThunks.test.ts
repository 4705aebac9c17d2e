import { editorReducer } from '@entities/editor/model/editorSlice';
import { selectionReducer } from '@entities/editor/model/selectionSlice';
import {
  addDecoration,
  updateNote,
} from '@entities/map/model/commands/decorationCommands';
import {
  deleteNode,
  updateNode,
} from '@entities/map/model/commands/nodeCommands';
import {
  addRelation,
  setRelationLabel,
} from '@entities/map/model/commands/relationCommands';
import { undoEdit } from '@entities/map/model/history/historyThunks';
import { duplicateMap } from '@entities/map/model/libraryThunks';
import { createMapDriver } from '@entities/map/testing/createMapDriver';
import { createTestStore } from '@entities/map/testing/createTestStore';
import { createMemoryStorage } from '@shared/services/storage/testing/createMemoryStorage';
import { createTabGroup } from '@shared/services/tabs/testing/createTabGroup';
import { showToast } from '@shared/ui/showToast';

import { selectConflicts } from './conflictSelectors';
import {
  acceptSelectedConflict,
  announceConflicts,
  dismissSelectedConflict,
  revealNextConflict,
} from './conflictThunks';

jest.mock('@shared/ui/showToast');

let first, second, mapId;
const waitForStorage = () => jest.advanceTimersByTimeAsync(1000);

beforeEach(async () => {
  jest.useFakeTimers().clearAllMocks();
  const [storage, tabGroup] = [createMemoryStorage(), createTabGroup()];
  async function openTab() {
    const { store } = await createTestStore({
      reducers: { editor: editorReducer, selection: selectionReducer },
      services: { storage, tabs: tabGroup.openTab() },
    });
    return createMapDriver(() => store);
  }
  [first, second] = [await openTab(), await openTab()];
  mapId = first.createMap('Root(X Y)');
  const [fromNodeId, toNodeId] = ['X', 'Y'].map(first.getId);
  first.runCommand(addRelation({ id: 'arrow', fromNodeId, toNodeId }));
  await waitForStorage();
  await second.openMap(mapId);
});

async function resolveConflict(createThunk) {
  await waitForStorage();
  first.dispatch(revealNextConflict());
  await first.dispatch(createThunk());
}

it('announces a conflict once, in one tab', async () => {
  first.setText('X', 'One');
  second.setText('X', 'Two');
  await waitForStorage();
  for (const tab of [first, second, first]) {
    await tab.dispatch(announceConflicts());
  }

  expect(showToast).toHaveBeenCalledTimes(1);
});

it('uses or dismisses all the notes of a long text in one step, also in a copy of the map', async () => {
  const longText = 'word '.repeat(90);
  first.setText('X', longText);
  second.setText('X', 'Two');
  await waitForStorage();
  await first.openMap(await first.dispatch(duplicateMap(mapId, 'Copy')));

  await resolveConflict(acceptSelectedConflict);
  expect(first.getNotation()).toBe(`Root(${longText} Y)`);

  first.dispatch(undoEdit());
  expect(first.getTree().decorations).toHaveLength(3);
  await resolveConflict(dismissSelectedConflict);
  expect(first.getNotation()).toBe('Root(Two Y)');
});

it('makes the title follow an accepted root text', async () => {
  first.setText('Root', 'One');
  second.setText('Root', 'Two');
  await resolveConflict(acceptSelectedConflict);

  expect([first.getNotation(), first.listTitles()]).toEqual([
    'One(X Y)',
    ['One'],
  ]);
});

it('restores a deleted node with its accepted text', async () => {
  first.setText('X', 'One');
  second.runCommand(deleteNode(second.getId('X')));
  await resolveConflict(acceptSelectedConflict);

  expect(first.getNotation()).toBe('Root(One Y)');
});

it('makes a node of the label of an arrow whose end is deleted', async () => {
  second.runCommand(deleteNode(second.getId('X')));
  first.runCommand(setRelationLabel('arrow', 'needs'));
  await resolveConflict(acceptSelectedConflict);

  expect(first.getNotation()).toBe('Root(Y(needs))');
});

it('accepts a label only while its note is within the limit of a label', async () => {
  first.runCommand(setRelationLabel('arrow', 'one'));
  second.runCommand(setRelationLabel('arrow', 'two'));
  await waitForStorage();
  const [{ id }] = selectConflicts(first.getState())[0].notes;
  for (const [text, expectedLabel] of [
    ['a'.repeat(41), 'two'],
    ['three', 'three'],
  ]) {
    first.runCommand(updateNote(id, { text }));
    await resolveConflict(acceptSelectedConflict);
    expect(first.getRecords().arrow.label).toBe(expectedLabel);
  }
});

it('applies a conflict note of schema 1 to its node', async () => {
  const anchor = { nodeId: first.getId('X'), dx: 0, dy: 0 };
  const content = { kind: 'note', text: 'One', color: 'orange' };
  first.runCommand(
    addDecoration({ id: 'conflict-nodes-a-b-0', ...anchor, ...content }),
  );
  await resolveConflict(acceptSelectedConflict);

  expect(first.getNotation()).toBe('Root(One Y)');
});

describe('a link that lost a merge', () => {
  // A longer URL does not contain a shorter one, as a continued text does.
  const [LOSING_URL, WINNING_URL] = ['https://a.test/1', 'https://a.test/12'];
  const setLink = (tab, linkUrl) =>
    tab.runCommand(updateNode(tab.getId('X'), { linkUrl }));
  const getLink = () => first.getRecords()[first.getId('X')].linkUrl;

  beforeEach(() => setLink(first, LOSING_URL));

  it('is accepted, restored by undo, and dismissed', async () => {
    setLink(second, WINNING_URL);
    await resolveConflict(acceptSelectedConflict);
    expect([first.getNotation(), getLink()]).toEqual(['Root(X Y)', LOSING_URL]);

    first.dispatch(undoEdit());
    expect(selectConflicts(first.getState())).toHaveLength(1);
    await resolveConflict(dismissSelectedConflict);
    expect(selectConflicts(first.getState())).toEqual([]);
    expect(getLink()).toBe(WINNING_URL);
  });

  it('restores its deleted node', async () => {
    second.runCommand(deleteNode(second.getId('X')));
    await resolveConflict(acceptSelectedConflict);

    expect([first.getNotation(), getLink()]).toEqual(['Root(X Y)', LOSING_URL]);
  });

  it('is accepted only while its note is a URL', async () => {
    setLink(second, WINNING_URL);
    await waitForStorage();
    const [{ id }] = selectConflicts(first.getState())[0].notes;
    for (const [text, expectedUrl] of [
      ['see the wiki', WINNING_URL],
      ['https://b.test ', 'https://b.test'],
    ]) {
      first.runCommand(updateNote(id, { text }));
      await resolveConflict(acceptSelectedConflict);
      expect(getLink()).toBe(expectedUrl);
    }
  });
});
