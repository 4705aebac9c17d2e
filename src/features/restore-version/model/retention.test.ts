import { DAY_MS } from '@abstract/entitlement/constants';
import { watchMapRemovals } from '@entities/map/api/images/watchMapRemovals';
import { compactVersions } from '@entities/map/api/versions/compactVersions';
import { scheduleCompaction } from '@entities/map/api/versions/scheduleCompaction';
import { HOUR_MS } from '@entities/map/lib/versions/thinVersions';
import { setNodeText } from '@entities/map/model/commands/nodeCommands';
import {
  deleteMap,
  purgeMap,
  restoreMap,
} from '@entities/map/model/libraryThunks';
import { setTestImage } from '@entities/map/testing/setTestImage';
import { cleanUpStorage } from '@jobs/startLibrary';

import { createVersionedMap, START_TIME } from '../testing/createVersionedMap';

let tab, editCount;
beforeEach(async () => {
  tab = await createVersionedMap('R(A B(B1 B2))');
  editCount = 0;
});

async function editRepeatedly(count, gapMs) {
  const { id } = tab.getTree().nodes[1];
  for (let index = 0; index < count; index++) {
    await tab.editAfter(gapMs, () =>
      tab.runCommand(setNodeText(id, `${++editCount}`)),
    );
  }
}

async function launchAfterDays(...dayCounts) {
  for (const dayCount of dayCounts) {
    await tab.editAfter(dayCount * DAY_MS, () =>
      cleanUpStorage(tab.dependencies),
    );
  }
}

const measureValues = keys =>
  keys.map(key => tab.profile.storage.values.get(key)).join('').length;

/** Rejects each write that would grow the storage by over `freeLength`. */
function limitStorage(freeLength) {
  const { storage } = tab.profile;
  const { setMany, values } = storage;
  const maxLength = measureValues([...values.keys()]) + freeLength;
  storage.setMany = entries =>
    Object.values({ ...Object.fromEntries(values), ...entries }).join('')
      .length > maxLength
      ? Promise.reject(new Error('quota exceeded'))
      : setMany(entries);
}

it('thins with age, and keeps a version per day and each removal for 90 days', async () => {
  for (let dayIndex = 0; dayIndex < 120; dayIndex++) {
    await editRepeatedly(1, DAY_MS - HOUR_MS);
    await (dayIndex === 35 && tab.editAfter(0, () => tab.deleteNode('B')));
    await editRepeatedly(3, HOUR_MS / 3);
    await compactVersions(tab.dependencies);
  }
  const versions = await tab.listVersions();
  const counts = Array.from(
    { length: 120 },
    (_, dayIndex) =>
      versions.filter(
        ({ time }) => Math.round((time - START_TIME) / DAY_MS) === dayIndex + 1,
      ).length,
  );

  expect(counts[118]).toBe(4);
  expect(counts[115]).toBe(2);
  expect(counts.slice(36, 110)).toEqual(Array(74).fill(1));
  expect(counts.slice(30, 36)).toEqual([1, 1, 1, 1, 1, 2]);
  expect(counts.slice(0, 21).filter(Boolean)).toEqual([1, 1, 1]);
});

it.each([10, -10])(
  'loses no version to a clock that is %i years off',
  async yearCount => {
    await editRepeatedly(10, HOUR_MS / 4);
    for (const sign of [1, -1]) {
      await editRepeatedly(1, sign * yearCount * 365 * DAY_MS);
      await editRepeatedly(9, HOUR_MS / 4);
      await cleanUpStorage(tab.dependencies);
    }

    expect(await tab.listVersions()).toHaveLength(30);
    expect(tab.listVersionKeys()).toHaveLength(1);
  },
);

it('compacts only after the edits pause', async () => {
  scheduleCompaction(tab.dependencies);
  await editRepeatedly(10, HOUR_MS);
  const expectedNotations = await tab.listNotations();
  await jest.advanceTimersByTimeAsync(59_000);
  expect(tab.listVersionKeys()).toHaveLength(10);

  await jest.advanceTimersByTimeAsync(2000);
  expect(tab.listVersionKeys()).toHaveLength(1);
  expect(await tab.listNotations()).toEqual(expectedNotations);
});

it('meets the budget with sparser versions before it drops the oldest', async () => {
  await editRepeatedly(120, HOUR_MS / 3);
  const findOldestTime = async () => (await tab.listVersions()).at(-1).time;

  await compactVersions(tab.dependencies, 15_000);
  expect(measureValues(tab.listVersionKeys())).toBeLessThan(15_000);
  expect(await findOldestTime()).toBeLessThan(START_TIME + HOUR_MS);

  await compactVersions(tab.dependencies, 400);
  expect(await tab.listNotations()).toEqual(['R(119 B(B1 B2))']);
});

it('gives up the oldest versions, then all, before a write fails', async () => {
  await editRepeatedly(20, HOUR_MS);
  limitStorage(0);
  await editRepeatedly(1, HOUR_MS);
  const notations = await tab.listNotations();
  expect(tab.getSaveStatus()).toBe('saved');
  expect(notations).toContain('R(10 B(B1 B2))');
  expect(notations).not.toContain('R(A B(B1 B2))');

  while (tab.getSaveStatus() === 'saved') {
    await editRepeatedly(1, HOUR_MS);
  }
  expect(tab.listVersionKeys()).toEqual([]);
});

it('stores an edit whose version does not fit', async () => {
  limitStorage(300);
  await editRepeatedly(1, 0);

  expect([tab.getSaveStatus(), tab.listVersionKeys()]).toEqual(['saved', []]);
});

it('gives up the versions of another map for a new map or an image', async () => {
  await editRepeatedly(20, HOUR_MS);
  limitStorage(0);
  await tab.editAfter(0, () => tab.createMap('New'));
  await tab.editAfter(0, () => setTestImage(tab, 'New', 'cat'.repeat(20)));

  expect(tab.getSaveStatus()).toBe('saved');
});

it('keeps every version through a single failed write', async () => {
  await editRepeatedly(3, HOUR_MS);
  let writeCount = 0;
  tab.profile.storage.getWriteFault = () => (writeCount++ ? null : 'before');
  await editRepeatedly(1, HOUR_MS);

  expect(await tab.listVersions()).toHaveLength(4);
});

it('keeps the images of versions until the map is purged', async () => {
  const { imageStore } = tab.dependencies;
  const readImages = () =>
    Promise.all(['cat', 'dog'].map(imageStore.readImage));
  watchMapRemovals(tab.dependencies);
  await setTestImage(tab, 'A', 'cat');
  await tab.editAfter(0, () => setTestImage(tab, 'B1', 'dog'));
  await tab.editAfter(0, () => tab.deleteNode('B'));
  await tab.editAfter(0, () => setTestImage(tab, 'A'));
  await editRepeatedly(10, DAY_MS);
  await launchAfterDays(31, 20);
  await editRepeatedly(10, DAY_MS);
  await launchAfterDays(40, 2, 2);
  expect(await readImages()).toEqual(['uri of cat', 'uri of dog']);

  await tab.dispatch(purgeMap(tab.mapId));
  await jest.advanceTimersByTimeAsync(1000);
  expect([await readImages(), tab.listVersionKeys()]).toEqual([
    [null, null],
    [],
  ]);
});

it('keeps versions in Recently deleted, until the map expires', async () => {
  tab.deleteNode('B');
  await tab.dispatch(deleteMap(tab.mapId));
  await tab.dispatch(restoreMap(tab.mapId));
  expect(await tab.listNotations()).toEqual(['R(A B(B1 B2))']);

  await tab.dispatch(deleteMap(tab.mapId));
  await launchAfterDays(31, 2);
  expect(tab.listVersionKeys()).toEqual([]);
});
