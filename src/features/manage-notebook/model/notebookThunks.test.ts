import { DAY_MS } from '@abstract/entitlement/constants';
import { sortSummaries } from '@entities/map/lib/sortSummaries';
import { setMapStyle } from '@entities/map/model/commands/mapCommands';
import {
  libraryActions,
  selectMapSummaries,
  selectMapSummary,
} from '@entities/map/model/librarySlice';
import {
  deleteMap,
  renameMap,
  restoreMap,
  updateMapRecords,
} from '@entities/map/model/libraryThunks';
import {
  selectNotebooks,
  selectOpenNotebook,
} from '@entities/map/model/notebookSelectors';
import { closeMap, createMap } from '@entities/map/model/openMapThunks';
import { createSyncedPair } from '@features/sync-maps/testing/createSyncedPair';
import { waitForSync } from '@features/sync-maps/testing/createTestDevice';

import { moveMaps, replaceNotebook } from './notebookThunks';

const travel = { name: 'Travel', color: 'orange' };

let pair, first, second, mapId;
beforeEach(async () => {
  pair = await createSyncedPair('Trip(Food)');
  ({ first, second, mapId } = pair);
});

const selectOnBoth = selectValue =>
  [first, second].map(device => selectValue(device.getState()));
const selectSummary = state => selectMapSummary(state, mapId);
const pinMap = () => updateMapRecords([mapId], () => ({ isPinned: true }));

describe('notebooks and pins', () => {
  it('sync without changing the date of the map', async () => {
    const { updatedAt } = selectSummary(first.getState());
    await pair.editOffline([
      () => first.dispatch(moveMaps([mapId], travel)),
      () => second.dispatch(pinMap()),
    ]);
    await first.restartApp();

    const expected = {
      updatedAt,
      map: { notebookName: 'Travel', notebookColor: 'orange', isPinned: true },
    };
    expect(selectOnBoth(selectSummary)).toMatchObject([expected, expected]);
  });

  it('merge with a rename, and restore no deleted map', async () => {
    await pair.editOffline([
      () => first.dispatch(renameMap(mapId, 'Kyoto')),
      () => first.dispatch(deleteMap(mapId)),
      () => second.dispatch(moveMaps([mapId], travel)),
    ]);

    expect([first.listDeletedTitles(), second.listDeletedTitles()]).toEqual([
      ['Kyoto'],
      ['Kyoto'],
    ]);
  });

  it('rename with their deleted maps and stay open, and leave their maps on removal', async () => {
    await first.dispatch(moveMaps([mapId], travel));
    await waitForSync();
    [first, second].forEach(device =>
      device.dispatch(libraryActions.openNotebook('Travel')),
    );
    const deletedId = first.createMap('Visa');
    await first.dispatch(deleteMap(deletedId));
    const renamed = { name: '__proto__', color: 'sky' };
    await first.dispatch(replaceNotebook('Travel', renamed));
    await first.dispatch(restoreMap(deletedId));
    await waitForSync();
    const expected = { ...renamed, mapCount: 2 };
    expect(selectOnBoth(selectOpenNotebook)).toEqual([expected, expected]);

    await second.dispatch(replaceNotebook(renamed.name, null));
    await waitForSync();
    expect(selectOnBoth(selectNotebooks)).toEqual([[], []]);
    expect(first.listTitles()).toEqual(['Trip', 'Visa']);
  });
});

describe('a provisional map', () => {
  const createProvisionalMap = () =>
    first.dispatch(createMap(undefined, { isProvisional: true }));

  it('reaches neither storage nor the space while it is untouched', async () => {
    const id = createProvisionalMap();
    first.setText('', '');
    await waitForSync();
    first.dispatch(closeMap(id));
    await first.restartApp();
    await waitForSync();

    expect(
      [
        ...first.getStorage().values.keys(),
        ...pair.space.documents.keys(),
      ].join(),
    ).not.toContain(id);
    expect([first.listTitles(), first.listDeletedTitles()]).toEqual([
      ['Trip'],
      [],
    ]);
  });

  it.each([
    ['a style', () => first.runCommand(setMapStyle({ wobble: 0 })), ''],
    ['an empty node', () => first.addNode('', ''), ''],
    ['text', () => first.setText('', 'Plan'), 'Plan'],
  ])('is kept whole once it has %s', async (_name, editMap, title) => {
    const id = createProvisionalMap();
    editMap();
    await waitForSync();
    await second.openMap(id);

    expect(second.listTitles()).toEqual([title, 'Trip']);
    expect(second.getRecords()).toEqual(first.getRecords());
  });
});

it('neither keeps a map from a wrong clock first, nor dates its next edit in the future', async () => {
  const selectTitles = state =>
    sortSummaries(selectMapSummaries(state), 'updated', Date.now())
      .map(({ title }) => title)
      .join();
  first.clockOffset = 365 * DAY_MS;
  first.setText('Food', 'Rice');
  await waitForSync();
  first.clockOffset = 0;
  await first.restartApp();
  first.createMap('Exam');
  await waitForSync();
  expect(selectOnBoth(selectTitles)).toEqual(['Exam,Trip', 'Exam,Trip']);

  await first.openMap(mapId);
  const editTime = Date.now();
  first.setText('Rice', 'Tea');
  await waitForSync();
  expect(selectOnBoth(selectTitles)).toEqual(['Trip,Exam', 'Trip,Exam']);
  expect(Date.parse(selectSummary(first.getState()).updatedAt)).toBe(editTime);
});
