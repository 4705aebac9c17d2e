import { buildTree } from '@entities/map/lib/buildTree';
import { selectMapSummaries } from '@entities/map/model/librarySlice';
import { seedGlobalRandom } from '@shared/lib/testing/seedGlobalRandom';

import { runSimulation } from '../testing/runSimulation';

// The maps of the simulation are small, and must still make listeners skip records.
jest.mock('./constants', () => ({
  ...jest.requireActual('./constants'),
  MAX_LISTENER_RECORD_COUNT: 12,
}));

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 200);

function readLiveMaps(device) {
  return Promise.all(
    selectMapSummaries(device.getState())
      .map(({ id }) => id)
      .sort()
      .map(device.getRepository().readDocument),
  );
}

function describeTree(document) {
  const { map, nodes, relations } = buildTree(document);
  return {
    map,
    relations,
    nodes: nodes.map(({ record, parent, decorations }) => ({
      record,
      parentId: parent?.id,
      decorations,
    })),
  };
}

/** Returns the numbers of maps, words and values that had to survive. */
async function checkSeed(seed) {
  const random = seedGlobalRandom(seed);
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 1) });
  const { devices, oracle } = await runSimulation(random);

  const expectedMaps = await readLiveMaps(devices[0]);
  for (const device of devices) {
    expect([device.getPhase(), device.countUnsentRecords()]).toEqual([
      'synced',
      0,
    ]);
    expect((await readLiveMaps(device)).map(describeTree)).toEqual(
      expectedMaps.map(describeTree),
    );
  }
  // An idle engine has no timer, so nothing is being retried.
  expect(jest.getTimerCount()).toBe(0);
  return oracle.checkDocuments(
    expectedMaps,
    devices.flatMap(device => selectMapSummaries(device.getState())),
  );
}

it(
  `converges and loses nothing for ${SEED_COUNT} seeds`,
  async () => {
    const failures = [];
    const results = [];
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed++) {
      try {
        results.push(await checkSeed(seed));
      } catch (error) {
        failures.push(`seed ${seed}: ${error.message}`);
      }
    }

    expect(failures).toEqual([]);
    const computeMean = name =>
      results.reduce((sum, result) => sum + result[name], 0) / SEED_COUNT;
    expect(computeMean('mapCount')).toBeGreaterThan(1);
    expect(computeMean('wordCount')).toBeGreaterThan(10);
    expect(computeMean('valueCount')).toBeGreaterThan(3);
  },
  60_000 + SEED_COUNT * 2000,
);
