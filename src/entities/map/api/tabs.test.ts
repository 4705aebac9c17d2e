import { seedGlobalRandom } from '@shared/lib/testing/seedGlobalRandom';

import { collapseNode } from '../model/commands/collapseCommands';
import { deleteNode, setMarkerColor } from '../model/commands/nodeCommands';
import { selectOpenMapStatus } from '../model/documentSlice';
import { deleteMap, restoreMap } from '../model/libraryThunks';
import { protectDraft } from '../model/openMapThunks';
import { applyRandomEdit } from '../testing/applyRandomEdit';
import { createTestProfile } from '../testing/createTestProfile';
import { typeConcurrently } from '../testing/typeConcurrently';

let random, profile, first, second, mapId;
beforeEach(async () => {
  jest.useFakeTimers();
  random = seedGlobalRandom(1);
  profile = createTestProfile();
  [first, second] = await Promise.all([profile.openTab(), profile.openTab()]);
  mapId = first.createMap('Trip(Food)');
  await first.flush();
  await second.openMap(mapId);
});

async function expectConvergence() {
  await jest.advanceTimersByTimeAsync(60_000);
  const expectedRecords = (await profile.openTab(mapId)).getRecords();
  expect(first.getRecords()).toEqual(expectedRecords);
  expect(second.getRecords()).toEqual(expectedRecords);
}

it('gives tabs that start together one device id', () => {
  expect(first.dependencies.deviceId).toBe(second.dependencies.deviceId);
});

it('combines simultaneous edits to different fields of a node', async () => {
  const { record: rootRecord } = first.getTree().root;
  first.setText('Food', 'Ramen');
  second.runCommand(setMarkerColor(second.getId('Food'), 'teal'));

  await expectConvergence();
  expect(first.getNotation()).toBe('Trip(Ramen)');
  expect(first.getTree().nodes[1].markerColor).toBe('teal');
  expect(first.getTree().root.record).toBe(rootRecord);
});

it('shows a fold from another tab only after the typing under it ends', async () => {
  first.addNode('Food', 'Rice');
  await expectConvergence();
  const id = first.getId('Rice');
  const endDraft = first.dispatch(protectDraft({ kind: 'node', id }));

  second.runCommand(collapseNode(second.getId('Food'), true));
  await jest.advanceTimersByTimeAsync(1000);
  first.setText('Food', 'Meals');
  await jest.advanceTimersByTimeAsync(1000);
  expect(first.getTree().nodesById.get(id).visibleIndex).toBe(2);

  endDraft();
  await expectConvergence();
  expect(first.getTree().nodes[1].record).toMatchObject({
    text: 'Meals',
    collapsed: true,
  });
});

it('keeps the earlier of two simultaneous texts on one note', async () => {
  first.setText('Trip', 'Kyoto');
  second.setText('Trip', 'Osaka');

  await expectConvergence();
  expect([first.getNotation(), first.listTitles()]).toEqual([
    'Osaka[Kyoto](Food)',
    ['Osaka'],
  ]);
});

it('leaves no half-typed text when both tabs keep typing in one node', async () => {
  const texts = await typeConcurrently([first, second], first.getId('Trip'));

  await expectConvergence();
  expect(first.getNotation()).toBe(`${texts[1]}[${texts[0]}](Food)`);
  expect(first.listTitles()).toEqual([texts[1]]);
});

it('keeps text that a simultaneous deletion did not see', async () => {
  first.setText('Food', 'Ramen');
  second.runCommand(deleteNode(second.getId('Food')));

  await expectConvergence();
  expect(first.getNotation()).toBe('Trip[Ramen]');
});

it('closes a map that is deleted in another tab, and reopens it when restored', async () => {
  const getStatuses = () =>
    [first, second].map(tab => selectOpenMapStatus(tab.getState()));
  await first.dispatch(deleteMap(mapId));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getStatuses()).toEqual(['notFound', 'notFound']);

  await second.dispatch(restoreMap(mapId));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(getStatuses()).toEqual(['ready', 'ready']);
});

it('converges under random interleaved edits, across compactions', async () => {
  for (let editIndex = 0; editIndex < 1500; editIndex++) {
    applyRandomEdit(
      random.pickItem([first, second]),
      random,
      () => `w${editIndex}`,
    );
    await (random.getFloat() < 0.5 && random.pickItem([first, second]).flush());
  }

  await expectConvergence();
});
