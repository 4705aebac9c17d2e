import { DAY_MS } from '@abstract/entitlement/constants';

import { CURSOR_OVERLAP_MS } from '../model/download/watchCollection';
import { createMemorySpace } from './createMemorySpace';
import { createOracle } from './createOracle';
import { createSteps } from './createSteps';
import { createTestDevice, waitForSync } from './createTestDevice';

const STEP_COUNT = 80;
const COMMIT_LAG_MS = 30_000;
/** Each name as often as its weight. */
const STEP_NAMES = Object.entries({
  editMap: 60,
  toggleNetwork: 10,
  toggleDraft: 5,
  joinSpace: 4,
  restartApp: 4,
  restoreMap: 3,
  purgeMap: 3,
  deleteMap: 1,
  changeClock: 2,
  loseServer: 2,
  failNextWrites: 2,
  updateApp: 2,
  createMap: 1,
  interruptFirstUpload: 1,
  leaveSpace: 1,
  rejoinAfterDeletion: 1,
  skipMonth: 1,
}).flatMap(([name, weight]) => Array(weight).fill(name));

/** A late commit waits for the fetch of its gap, and so can the merge that it causes. */
async function waitForLateCommits() {
  await waitForSync();
  await jest.advanceTimersByTimeAsync(3 * CURSOR_OVERLAP_MS);
}

/** `toEqual` distinguishes an overlay map from a `Map` with the same entries. */
function normalizeDocument(document) {
  return (
    document && {
      map: document.map,
      nodes: new Map(document.nodes),
      decorations: new Map(document.decorations),
      relations: new Map(document.relations),
    }
  );
}

/** Once the faults end, every engine and open map must catch up without a restart. */
async function expectRecovery(devices) {
  for (const device of devices) {
    device.endDraft?.();
    device.getStorage().getWriteFault = () => null;
    device.connection.shouldDropResponse = () => false;
    device.setOnline(true);
  }
  await waitForLateCommits();
  for (const device of devices.filter(({ space }) => space)) {
    expect([device.getPhase(), device.countUnsentRecords()]).toEqual([
      'synced',
      0,
    ]);
    const document = device.getDocument();
    const storedDocument =
      document && (await device.getRepository().readDocument(document.map.id));
    expect(normalizeDocument(document)).toEqual(
      normalizeDocument(storedDocument),
    );
  }
}

/** Drives 2 to 4 devices through random steps, then syncs them in one space. */
export async function runSimulation(random) {
  const { getFloat, getInteger, pickItem } = random;
  const spaces = [];
  const devices = [];
  const oracle = createOracle(devices);

  function createSpace() {
    spaces.push(createMemorySpace());
    oracle.observeSpace(spaces.at(-1));
    return spaces.at(-1);
  }

  const steps = createSteps({ random, oracle, devices, spaces, createSpace });
  createSpace();
  for (let count = 2 + getInteger(3); count > 0; count--) {
    const device = await createTestDevice();
    device.connection.getLatency = () =>
      1 + getInteger(pickItem([20, 20, 600]));
    device.connection.shouldDropResponse = () => getFloat() < 0.15;
    if (getFloat() < 0.2) {
      device.connection.schemaVersion = 1;
    }
    device.joinSpace(spaces[0]);
    devices.push(device);
  }
  devices[1].connection.commitLag = COMMIT_LAG_MS;
  steps.createMap(devices[0]);
  await waitForSync();
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const stepName = pickItem(STEP_NAMES);
    const device = pickItem(devices);
    await Promise.resolve(steps[stepName](device)).catch(error => {
      if (!error.message.startsWith('injected fault')) {
        throw error;
      }
    });
    await jest.advanceTimersByTimeAsync(pickItem([0, 5, 50, 500, 5000]));
  }

  for (const device of devices) {
    await steps.updateApp(device);
  }
  await expectRecovery(devices);

  // Outlasts the clock offsets, so that all devices agree on what has expired.
  jest.setSystemTime(Date.now() + 3 * DAY_MS);
  for (const device of devices) {
    await oracle.observeJoin(device, spaces.at(-1));
    device.joinSpace(spaces.at(-1));
    await device.restartApp();
  }
  await waitForLateCommits();
  const newDevice = await createTestDevice();
  devices.unshift(newDevice);
  newDevice.joinSpace(spaces.at(-1));
  await waitForLateCommits();
  return { devices, oracle };
}
