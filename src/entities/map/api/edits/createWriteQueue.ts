import type { RecordChange } from '@abstract/records/types';
import { createEmitter } from '@shared/lib/createEmitter';
import { createId } from '@shared/lib/createId';
import { createRetryTimer } from '@shared/lib/createRetryTimer';

import type { WriteContext } from '../../model/commands/types';
import type { MapStore } from '../store/MapStore';
import { NewerFormatError } from '../store/storageErrors';
import type { SaveStatus, StorageServices } from '../types';
import { createJournal } from './createJournal';
import { applyPendingChanges, type PendingChange } from './pendingChanges';

const MAX_RETRY_DELAY_MS = 10_000;

/**
 * Writes edits as soon as the previous write has finished, and keeps them in
 * memory until a write succeeds.
 */
export function createWriteQueue(
  mapStore: MapStore,
  { journalStorage, tabs }: StorageServices,
  initialStatus: SaveStatus,
  createContext: () => WriteContext,
) {
  const writerId = createId().slice(0, 8);
  const journal = createJournal(journalStorage, writerId);
  const statusEmitter = createEmitter<SaveStatus>();
  const retryTimer = createRetryTimer(() => void flush(), MAX_RETRY_DELAY_MS);
  const pendingByMapId = new Map<string, PendingChange[]>();
  let lastSequence = 0;
  let status = initialStatus;
  let runningFlush: Promise<void> | null = null;

  function setStatus(nextStatus: SaveStatus): void {
    if (nextStatus !== status) {
      status = nextStatus;
      statusEmitter.emit(status);
    }
  }

  function addPendingChange(pendingChange: PendingChange): void {
    const pendingChanges = pendingByMapId.get(pendingChange.mapId) ?? [];
    pendingChanges.push(pendingChange);
    pendingByMapId.set(pendingChange.mapId, pendingChanges);
  }

  function writeJournal(): void {
    journal.writeChanges([...pendingByMapId.values()].flat());
  }

  async function writeMap(mapId: string): Promise<void> {
    const pendingChanges = pendingByMapId.get(mapId) ?? [];
    const writtenCount = await mapStore.updateMap(mapId, storedMap => {
      const batch = [...pendingChanges];
      applyPendingChanges(storedMap, batch, createContext());
      return batch.length;
    });
    pendingChanges.splice(0, writtenCount);
    if (pendingChanges.length === 0) {
      pendingByMapId.delete(mapId);
    }
  }

  async function writeAllMaps(): Promise<void> {
    const errorsByMapId = new Map<string, unknown>();
    const findNextMapId = () =>
      [...pendingByMapId.keys()].find(id => !errorsByMapId.has(id));
    for (let mapId = findNextMapId(); mapId; mapId = findNextMapId()) {
      try {
        await writeMap(mapId);
      } catch (error) {
        errorsByMapId.set(mapId, error);
      }
    }
    runningFlush = null;
    const errors = [...errorsByMapId.values()];
    if (errors.length === 0) {
      retryTimer.reset();
      journal.clearChanges();
      setStatus('saved');
    } else {
      retryTimer.schedule();
      writeJournal();
      setStatus(
        errors[0] instanceof NewerFormatError ? 'newerFormat' : 'failed',
      );
    }
  }

  function flush(): Promise<void> {
    if (pendingByMapId.size > 0) {
      runningFlush ??= writeAllMaps();
    }
    return runningFlush ?? Promise.resolve();
  }

  tabs.subscribeToHide(() => {
    writeJournal();
    void flush();
  });

  return {
    flush,
    getStatus: () => status,
    subscribeToStatus: statusEmitter.subscribe,
    listMapIds: () => [...pendingByMapId.keys()],
    listPendingChanges: (mapId: string): readonly PendingChange[] =>
      pendingByMapId.get(mapId) ?? [],

    enqueueChanges(mapId: string, changes: RecordChange[]): void {
      for (const change of changes) {
        addPendingChange({ mapId, writerId, sequence: ++lastSequence, change });
      }
      if (tabs.isHidden()) {
        writeJournal();
      }
      if (!retryTimer.isScheduled()) {
        void flush();
      }
      if (status === 'saved' && changes.length > 0) {
        setStatus('saving');
      }
    },

    async recoverJournal(): Promise<void> {
      (await journal.recoverChanges()).forEach(addPendingChange);
      await flush();
    },
  };
}

export type WriteQueue = ReturnType<typeof createWriteQueue>;
