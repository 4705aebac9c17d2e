import { DAY_MS } from '@abstract/entitlement/constants';
import { updateNode } from '@entities/map/model/commands/nodeCommands';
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

import { isSchema1Field } from './format1Device';

const CLOCK_OFFSETS_MS = [0, 0, 3000, -3000, 3_600_000, -DAY_MS, DAY_MS];
const SMALL_MAP = '#(#(#) #)';
/** Its first upload takes two commits. */
const LARGE_MAP = `#(#(#) #(${'- '.repeat(18)}#))`;

/** Returns the steps of a simulation, each a function of one device. */
export function createSteps({ random, oracle, devices, spaces, createSpace }) {
  const { getFloat, getInteger, pickItem } = random;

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
      await oracle.markMapRemoved(device, summary);
    }
    await (summary && device.dispatch(createThunk(summary.id)));
  };

  const steps = {
    async editMap(device) {
      const document = await ensureOpenMap(device);
      if (document) {
        const isFormat1 = device.connection.schemaVersion === 1;
        const isKnownField = field => !isFormat1 || isSchema1Field(field);
        if (!isFormat1 && getInteger(10) === 0) {
          const { id } = pickItem(device.getTree().nodes.slice(0, 3));
          const linkUrl = `https://example.com/${oracle.createWord()}`;
          device.runCommand(updateNode(id, { linkUrl }));
        } else {
          applyRandomEdit(device, random, oracle.createWord, isKnownField);
        }
        const manifest = device
          .getRepository()
          .mapStore.manifests.get(document.map.id);
        oracle.observeEdit(
          document,
          device.getDocument(),
          isFormat1 || !manifest?.schemaVersion,
        );
      } else {
        steps.createMap(device);
      }
    },
    createMap(device, notation = SMALL_MAP) {
      device.endDraft?.();
      device.createMap(
        notation.replace(/#/g, oracle.createWord),
        device.connection.schemaVersion === 1 ? { branchStyle: 'pen' } : {},
      );
      oracle.observeEdit(null, device.getDocument());
    },
    /** The connection is lost at some point of the upload. */
    async interruptFirstUpload(device) {
      steps.createMap(device, LARGE_MAP);
      await jest.advanceTimersByTimeAsync(getInteger(300));
      steps.loseServer(device);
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
    async updateApp(device) {
      if (device.connection.schemaVersion === 1) {
        await device.updateApp();
        await oracle.markQueueUntracked(device);
      }
    },
    changeClock: device => (device.clockOffset = pickItem(CLOCK_OFFSETS_MS)),
    leaveSpace: device => device.leaveSpace(),
    async joinSpace(device) {
      const space = getFloat() < 0.2 ? createSpace() : spaces.at(-1);
      if (space !== device.space && getFloat() < 0.15) {
        device.getStorage().getWriteFault = () => null;
        for (const summary of device.getRepository().listSummaries()) {
          await oracle.markMapRemoved(device, summary);
        }
        await device.dispatch(replaceLocalMaps());
      }
      await oracle.observeJoin(device, space);
      device.joinSpace(space);
    },
    /** Another device deletes a map while this one is unlinked. */
    async rejoinAfterDeletion(device) {
      const otherDevice = pickItem(devices.filter(other => other !== device));
      await steps.leaveSpace(device);
      await steps.deleteMap(otherDevice);
      await (getFloat() < 0.5 && steps.purgeMap(otherDevice));
      await jest.advanceTimersByTimeAsync(5000);
      await steps.joinSpace(device);
    },
    /** One device is absent for 31 days while the others keep syncing. */
    async skipMonth(absentDevice) {
      oracle.markTombstonesExpired();
      absentDevice.connection.setConnected(false);
      for (const dayCount of [15, 16]) {
        jest.setSystemTime(Date.now() + dayCount * DAY_MS);
        spaces.forEach(space => space.purgeTombstones());
        await pickItem(devices).restartApp();
        await jest.advanceTimersByTimeAsync(3000);
      }
    },
  };
  return steps;
}
