import type { RecordChange } from '@abstract/records/types';
import { createEmitter } from '@shared/lib/createEmitter';
import { createId } from '@shared/lib/createId';
import { createRetryTimer } from '@shared/lib/createRetryTimer';

import type { WriteContext } from '../../model/commands/types';
import type { MapStore } from '../store/MapStore';
import { NewerFormatError } from '../store/storageErrors';
import type { SaveStatus, StorageServices } from '../types';
import { createEditBuffer, type EditBuffer } from './createEditBuffer';
import { createJournal } from './createJournal';
import {
  applyPendingEdits,
  listNextBatch,
  type PendingEdit,
} from './pendingEdits';

const MAX_RETRY_DELAY_MS = 10_000;

export function getFailureStatus(error: unknown): SaveStatus {
  return error instanceof NewerFormatError ? 'newerFormat' : 'failed';
}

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
  const journal = createJournal({ journalStorage, tabs }, writerId);
  const statusEmitter = createEmitter<SaveStatus>();
  const retryTimer = createRetryTimer(() => void flush(), MAX_RETRY_DELAY_MS);
  const buffersByMapId = new Map<string, EditBuffer>();
  let lastSequence = 0;
  let status = initialStatus;
  let runningFlush: Promise<void> | null = null;

  function setStatus(nextStatus: SaveStatus): void {
    if (nextStatus !== status) {
      status = nextStatus;
      statusEmitter.emit(status);
    }
  }

  function getBuffer(mapId: string): EditBuffer {
    const buffer = buffersByMapId.get(mapId) ?? createEditBuffer();
    buffersByMapId.set(mapId, buffer);
    return buffer;
  }

  function writeJournal(): void {
    journal.writeEdits(
      [...buffersByMapId.values()].flatMap(buffer => buffer.sealEdits()),
    );
  }

  async function writeMap(mapId: string): Promise<void> {
    const buffer = getBuffer(mapId);
    const writtenCount = await mapStore.updateMap(mapId, storedMap => {
      buffer.removeStoredEdits(storedMap);
      const batch = listNextBatch(buffer.sealEdits());
      applyPendingEdits(storedMap, batch, createContext());
      return batch.length;
    });
    buffer.removeLeadingEdits(writtenCount);
    if (buffer.listEdits().length === 0) {
      buffersByMapId.delete(mapId);
    }
  }

  async function writeAllMaps(): Promise<void> {
    const errorsByMapId = new Map<string, unknown>();
    const findNextMapId = () =>
      [...buffersByMapId.keys()].find(id => !errorsByMapId.has(id));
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
      journal.clearEdits();
      setStatus('saved');
    } else {
      retryTimer.schedule();
      writeJournal();
      setStatus(getFailureStatus(errors[0]));
    }
  }

  function flush(): Promise<void> {
    if (buffersByMapId.size > 0) {
      runningFlush ??= writeAllMaps();
    }
    return runningFlush ?? Promise.resolve();
  }

  tabs.addUnloadGuard?.(() => buffersByMapId.size > 0);
  tabs.subscribeToHide(() => {
    writeJournal();
    void flush();
  });

  return {
    flush,
    getStatus: () => status,
    subscribeToStatus: statusEmitter.subscribe,
    listMapIds: () => [...buffersByMapId.keys()],
    listPendingEdits: (mapId: string): readonly PendingEdit[] =>
      buffersByMapId.get(mapId)?.listEdits() ?? [],

    enqueueChanges(mapId: string, changes: RecordChange[]): void {
      if (changes.length === 0) {
        return;
      }
      getBuffer(mapId).addEdit({
        mapId,
        writerId,
        sequence: ++lastSequence,
        changes,
      });
      if (tabs.isHidden()) {
        writeJournal();
      }
      if (!retryTimer.isScheduled()) {
        void flush();
      }
      if (status === 'saved') {
        setStatus('saving');
      }
    },

    async recoverJournal(): Promise<void> {
      for (const edit of await journal.recoverEdits()) {
        getBuffer(edit.mapId).addSealedEdit(edit);
      }
      await flush();
    },
  };
}

export type WriteQueue = ReturnType<typeof createWriteQueue>;
