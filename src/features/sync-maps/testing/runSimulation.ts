import { DAY_MS } from '@abstract/entitlement/constants';
import {
  selectDeletedMaps,
  selectMapSummaries,
} from '@entities/map/model/librarySlice';
import {
  deleteMap,
  purgeMap,
  restoreMap,
} from '@entities/map/model/libraryThunks';
import { protectDraft } from '@entities/map/model/openMapThunks';
import { replaceLocalMaps } from '@entities/map/model/spaceThunks';
import { applyRandomEdit } from '@entities/map/testing/applyRandomEdit';

import { createMemorySpace } from './createMemorySpace';
import { createTestDevice, waitForSync } from './createTestDevice';
import { createTextOracle } from './createTextOracle';

const STEP_COUNT = 80;
const COMMIT_LAG_MS = 30_000;
const CLOCK_OFFSETS_MS = [0, 0, 3000, -3000, 3_600_000, -DAY_MS, DAY_MS];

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
  await waitForSync();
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
  const oracle = createTextOracle();
  const spaces = [];
  const devices = [];

  function createSpace() {
    spaces.push(createMemorySpace());
    oracle.observeSpace(spaces.at(-1), devices);
    return spaces.at(-1);
  }

  async function markMapRemoved(device, mapId) {
    oracle.markDocumentRemoved(
      await device.getRepository().readDocument(mapId),
    );
  }

  async function ensureOpenMap(device) {
    const summary = pickItem(selectMapSummaries(device.getState()));
    if (summary && (!device.getDocument() || getFloat() < 0.1)) {
      await device.openMap(summary.id);
    }
    return device.getDocument();
  }

  const createMapStep = (selectSummaries, createThunk) => async device => {
    const summary = pickItem(selectSummaries(device.getState()));
    if (summary && createThunk !== restoreMap) {
      await markMapRemoved(device, summary.id);
      if (summary.isLoading && device.space) {
        oracle.markCloudMapRemoved(device.space, summary.id);
      }
    }
    await (summary && device.dispatch(createThunk(summary.id)));
  };

  const steps = {
    async editMap(device) {
      if (await ensureOpenMap(device)) {
        oracle.observeEdit(device.getDocument, () =>
          applyRandomEdit(device, random, oracle.createWord),
        );
      } else {
        steps.createMap(device);
      }
    },
    createMap(device) {
      let document = null;
      oracle.observeEdit(
        () => document,
        () => {
          device.endDraft?.();
          device.createMap('#(#(#) #)'.replace(/#/g, oracle.createWord));
          document = device.getDocument();
        },
      );
    },
    async toggleDraft(device) {
      device.endDraft?.();
      if (getFloat() < 0.5 && (await ensureOpenMap(device))) {
        const { id } = pickItem(device.getTree().nodes);
        device.endDraft = device.dispatch(protectDraft({ kind: 'node', id }));
      }
    },
    deleteMap: createMapStep(selectMapSummaries, deleteMap),
    restoreMap: createMapStep(selectDeletedMaps, restoreMap),
    purgeMap: createMapStep(selectDeletedMaps, purgeMap),
    toggleNetwork: device => device.setOnline(!device.connection.isConnected),
    /** The device still believes that it is online. */
    loseServer: device => device.connection.setConnected(false),
    failNextWrites(device) {
      let faultCount = 1 + getInteger(3);
      device.getStorage().getWriteFault = () =>
        faultCount-- > 0 ? pickItem(['before', 'after']) : null;
    },
    restartApp: device => device.restartApp(),
    changeClock: device => (device.clockOffset = pickItem(CLOCK_OFFSETS_MS)),
    leaveSpace: device => device.leaveSpace(),
    async joinSpace(device) {
      const space = getFloat() < 0.2 ? createSpace() : spaces.at(-1);
      if (space !== device.space && getFloat() < 0.15) {
        device.getStorage().getWriteFault = () => null;
        for (const { id } of device.getRepository().listSummaries()) {
          await markMapRemoved(device, id);
        }
        await device.dispatch(replaceLocalMaps());
      }
      device.joinSpace(space);
    },
    /** One device is absent for 31 days while the others keep syncing. */
    async skipMonth(absentDevice) {
      absentDevice.connection.setConnected(false);
      for (const dayCount of [15, 16]) {
        jest.setSystemTime(Date.now() + dayCount * DAY_MS);
        spaces.forEach(space => space.purgeTombstones());
        await pickItem(devices).restartApp();
        await jest.advanceTimersByTimeAsync(3000);
      }
    },
  };
  const stepNames = Object.entries({
    editMap: 60,
    toggleNetwork: 10,
    toggleDraft: 5,
    joinSpace: 4,
    restartApp: 4,
    restoreMap: 3,
    purgeMap: 3,
    deleteMap: 2,
    changeClock: 2,
    loseServer: 2,
    failNextWrites: 2,
    createMap: 1,
    leaveSpace: 1,
    skipMonth: 1,
  }).flatMap(([name, weight]) => Array(weight).fill(name));

  createSpace();
  for (let count = 2 + getInteger(3); count > 0; count--) {
    const device = await createTestDevice();
    device.connection.getLatency = () =>
      1 + getInteger(pickItem([20, 20, 600]));
    device.connection.shouldDropResponse = () => getFloat() < 0.15;
    device.joinSpace(spaces[0]);
    devices.push(device);
  }
  devices[1].connection.commitLag = COMMIT_LAG_MS;
  steps.createMap(devices[0]);
  await waitForSync();
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const stepName = pickItem(stepNames);
    const device = pickItem(devices);
    await Promise.resolve(steps[stepName](device)).catch(error => {
      if (!error.message.startsWith('injected fault')) {
        throw error;
      }
    });
    await jest.advanceTimersByTimeAsync(pickItem([0, 5, 50, 500, 5000]));
  }

  await expectRecovery(devices);

  // Outlasts the clock offsets, so that all devices agree on what has expired.
  jest.setSystemTime(Date.now() + 3 * DAY_MS);
  for (const device of devices) {
    device.joinSpace(spaces.at(-1));
    await device.restartApp();
  }
  await waitForSync();
  const newDevice = await createTestDevice();
  newDevice.joinSpace(spaces.at(-1));
  await waitForSync();
  return {
    devices: [newDevice, ...devices],
    expectedWords: oracle.listExpectedWords(),
  };
}
