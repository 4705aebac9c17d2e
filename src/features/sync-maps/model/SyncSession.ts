import { DAY_MS } from '@abstract/entitlement/constants';
import type { RecordEntry } from '@abstract/records/types';
import { abandonDownloads } from '@entities/map/api/abandonDownloads';
import { getRecordKey } from '@entities/map/api/store/storedMap';
import type { Manifest, StoredMap } from '@entities/map/api/store/types';
import {
  readSyncState,
  SYNC_LOCK_NAME,
  writeSyncState,
  type SyncState,
} from '@entities/map/api/syncState';
import { createEmitter } from '@shared/lib/createEmitter';
import { createId } from '@shared/lib/createId';

import { countUnsentRecords } from './countUnsentRecords';
import { attachMap } from './merge/attachMap';
import { prepareJoin } from './merge/prepareJoin';
import type {
  MergeContext,
  SessionActivity,
  SessionListener,
  SyncOptions,
} from './types';

/** A suspended app can outlast the tombstones, so an old session is replaced. */
const MAX_SESSION_AGE_MS = DAY_MS;

const getVersionKey = (entry: RecordEntry) =>
  `${getRecordKey(entry)}/${entry.record.updatedAt}/${entry.record.updatedBy}`;

/** One connection to a space. Once stopped, it stores and reports nothing. */
export class SyncSession {
  readonly options: SyncOptions;
  isStopped = false;
  /** Unless set, a map whose dropped content is needed again ends the session. */
  isContentDownloadPending = false;
  /** Server time in ms at the start of the download. */
  serverTime = 0;

  private readonly listener: SessionListener;
  private readonly startTime: number;
  private readonly stopEmitter = createEmitter();
  private readonly sentVersionKeys = new Set<string>();

  /** Emits `false` to detach the listeners, and `true` to attach them again. */
  readonly listeningEmitter = createEmitter<boolean>();
  readonly subscribeToStop = this.stopEmitter.subscribe;

  constructor(options: SyncOptions, listener: SessionListener) {
    this.options = options;
    this.listener = listener;
    this.startTime = options.services.clock.getTime();
    const { mapStore } = options.mapRepository;
    const needsFullDownload = (mapId: string) =>
      mapStore.manifests.get(mapId)?.needsFullDownload;
    const repairedMapIds = [...mapStore.manifests.keys()].filter(
      needsFullDownload,
    );
    this.subscribeToStop(
      mapStore.subscribe(({ mapId }) => {
        if (needsFullDownload(mapId) && !repairedMapIds.includes(mapId)) {
          listener.onExpire();
        }
      }),
    );
  }

  stopSession(): void {
    this.isStopped = true;
    this.stopEmitter.emit();
  }

  assertRunning(): void {
    const age = this.options.services.clock.getTime() - this.startTime;
    if (!this.isStopped && Math.abs(age) > MAX_SESSION_AGE_MS) {
      this.listener.onExpire();
    }
    if (this.isStopped) {
      throw new Error(`session of spaceId ${this.options.spaceId} is stopped`);
    }
  }

  reportActivity(activity: Partial<SessionActivity>): void {
    if (!this.isStopped) {
      this.listener.onActivity(activity);
    }
  }

  readonly reportError = (error: unknown): void => {
    if (!this.isStopped) {
      this.listener.onError(error);
    }
  };

  rememberSentEntry(entry: RecordEntry): void {
    this.sentVersionKeys.add(getVersionKey(entry));
  }

  /** Omits each sent version once: the result of its commit acknowledges it. */
  omitSentEntries(entries: RecordEntry[]): RecordEntry[] {
    return entries.filter(
      entry =>
        // The server marks an expired Map record as purged within its version.
        entry.record.deletedAt !== null ||
        !this.sentVersionKeys.delete(getVersionKey(entry)),
    );
  }

  listManifests(): Manifest[] {
    return this.options.mapRepository.mapStore.listReadableManifests();
  }

  /** Returns the stored state of the space, replacing that of any other space. */
  openState(): Promise<SyncState> {
    const { spaceId, services } = this.options;
    return this.runLocked(async storedState => {
      if (storedState?.spaceId === spaceId) {
        return storedState;
      }
      const { mapStore } = this.options.mapRepository;
      await abandonDownloads(mapStore);
      await prepareJoin(mapStore, spaceId, this.createMergeContext());
      const state = { spaceId, cursors: null, lastSyncedAt: null };
      await writeSyncState(services.storage, state);
      return state;
    });
  }

  updateState(patch: Partial<SyncState>): Promise<void> {
    return this.runInSpace(state =>
      writeSyncState(this.options.services.storage, { ...state, ...patch }),
    );
  }

  /** Stores `patch`, and advances `lastSyncedAt` unless a record is unsent. */
  async completeTransfer(patch?: Partial<SyncState>): Promise<void> {
    const { spaceId, services } = this.options;
    if (countUnsentRecords(this.listManifests(), spaceId) === 0) {
      const lastSyncedAt = services.clock.getTime();
      await this.updateState({ ...patch, lastSyncedAt });
      this.reportActivity({ lastSyncedAt });
    } else if (patch) {
      await this.updateState(patch);
    }
  }

  /** Attaches each of `mapIds` to the space and runs `task`, in one write per map. */
  updateMaps(
    mapIds: Iterable<string>,
    task: (storedMap: StoredMap, context: MergeContext) => void | Promise<void>,
  ): Promise<void> {
    const { spaceId, mapRepository } = this.options;
    return this.runInSpace(async () => {
      let isContentMissing = false;
      await mapRepository.mapStore.updateReadableMaps(
        mapIds,
        async storedMap => {
          const wasDropped = storedMap.contentState === 'dropped';
          const context = this.createMergeContext();
          attachMap(storedMap, spaceId, context.time);
          await task(storedMap, context);
          isContentMissing ||=
            wasDropped && storedMap.contentState !== 'dropped';
        },
      );
      if (
        isContentMissing &&
        !this.isContentDownloadPending &&
        !this.isStopped
      ) {
        this.listener.onExpire();
      }
    });
  }

  private createMergeContext(): MergeContext {
    const { deviceId, imageStore, mapRepository, services } = this.options;
    const { isImageMissing } = imageStore;
    const time = services.clock.getTime();
    const { serverTime } = this;
    return {
      ...mapRepository,
      isImageMissing,
      time,
      serverTime,
      deviceId,
      createId,
    };
  }

  private runLocked<Result>(
    task: (state: SyncState | null) => Promise<Result>,
  ): Promise<Result> {
    const { tabs, storage } = this.options.services;
    return tabs.runExclusive(SYNC_LOCK_NAME, async () => {
      this.assertRunning();
      return task(await readSyncState(storage));
    });
  }

  /** Another tab may have left the space before this one learns of it. */
  private runInSpace(task: (state: SyncState) => Promise<void>): Promise<void> {
    const { spaceId } = this.options;
    return this.runLocked(state => {
      if (state?.spaceId !== spaceId) {
        throw new Error(
          `stored spaceId ${state?.spaceId} differs from spaceId ${spaceId}`,
        );
      }
      return task(state);
    });
  }
}
