import { compareStrings } from '@abstract/records/versions';
import { listUnsentImageIds } from '@entities/map/api/store/manifestImages';
import type { Manifest } from '@entities/map/api/store/types';
import {
  createRetryTimer,
  type RetryTimer,
} from '@shared/lib/createRetryTimer';

import {
  getErrorReason,
  type ImageKey,
  type RemoteImageStore,
} from '../../api/types';
import type { SyncSession } from '../SyncSession';
import type { SessionActivity } from '../types';
import { transferImage } from './transferImage';

/** Leaves connections and bandwidth for the records. */
const MAX_CONCURRENT_TRANSFER_COUNT = 3;
/** Images have no listener, so this also bounds the wait for one that was sent late. */
const MAX_RETRY_DELAY_MS = 120_000;

type Transfer = { isRunning: boolean; hasFailed: boolean; timer: RetryTimer };

/** Uploads and downloads images beside the records, which never wait for them. */
export function startImageTransfers(
  session: SyncSession,
  remoteStore: RemoteImageStore,
): void {
  const { imageStore, mapRepository, spaceId } = session.options;
  const transfers = new Map<string, Transfer>();
  /** The images that a read-only space lacks. Write access starts a new session. */
  const deferredNames = new Set<string>();
  let runningCount = 0;
  let reportedPhase: SessionActivity['imagePhase'] = 'synced';

  const listMissingIds = ({ imageIds = [] }: Manifest) =>
    imageIds.filter(imageStore.isImageMissing);

  async function runTransfer(key: ImageKey): Promise<void> {
    const name = `${key.mapId}/${key.imageId}`;
    const transfer = transfers.get(name) ?? {
      isRunning: false,
      hasFailed: false,
      timer: createRetryTimer(updateTransfers, MAX_RETRY_DELAY_MS),
    };
    if (
      transfer.isRunning ||
      transfer.timer.isScheduled() ||
      deferredNames.has(name)
    ) {
      return;
    }
    transfers.set(name, transfer);
    transfer.isRunning = true;
    runningCount++;
    try {
      const result = await transferImage(session, remoteStore, key);
      if (result === 'unsent') {
        deferredNames.add(name);
      }
      if (result !== 'missing') {
        transfers.delete(name);
      }
      transfer.hasFailed = false;
    } catch (error) {
      transfer.hasFailed = getErrorReason(error) !== 'unreachable';
    }
    transfer.isRunning = false;
    runningCount--;
    if (transfers.has(name) && !session.isStopped) {
      transfer.timer.schedule();
    }
    updateTransfers();
  }

  function getPhase(manifests: Manifest[]): typeof reportedPhase {
    if (
      [...transfers.values()].some(
        ({ hasFailed, isRunning, timer }) =>
          hasFailed && (isRunning || timer.isScheduled()),
      )
    ) {
      return 'retrying';
    }
    // An image that the space is known to lack does not keep this device syncing.
    const isDownloading = manifests.some(manifest =>
      listMissingIds(manifest).some(
        id => !manifest.unsentImageIds?.includes(id),
      ),
    );
    return isDownloading ? 'syncing' : 'synced';
  }

  function updateTransfers(): void {
    if (session.isStopped) {
      return;
    }
    const manifests = session
      .listManifests()
      .filter(manifest => manifest.imageIds && manifest.spaceId === spaceId)
      .sort((first, second) =>
        compareStrings(second.updatedAt, first.updatedAt),
      );
    for (const manifest of manifests) {
      const unsentIds = listUnsentImageIds(manifest, imageStore);
      for (const imageId of [...unsentIds, ...listMissingIds(manifest)]) {
        if (runningCount < MAX_CONCURRENT_TRANSFER_COUNT) {
          void runTransfer({ mapId: manifest.mapId, imageId });
        }
      }
    }
    const imagePhase = getPhase(manifests);
    if (imagePhase !== reportedPhase) {
      reportedPhase = imagePhase;
      session.reportActivity({ imagePhase });
    }
  }

  session.assertRunning();
  session.subscribeToStop(mapRepository.mapStore.subscribe(updateTransfers));
  session.subscribeToStop(imageStore.subscribe(updateTransfers));
  session.subscribeToStop(() =>
    transfers.forEach(({ timer }) => timer.cancel()),
  );
  updateTransfers();
}
