import { createEmitter } from '@shared/lib/createEmitter';
import { createId } from '@shared/lib/createId';
import type { KeyValueStorage } from '@shared/services/storage/types';
import type { TabChannel, TabCoordinator } from '@shared/services/tabs/types';
import type { Services } from '@shared/services/types';

import type { VersionTrigger } from '../../lib/versions/types';
import { writeWithEviction } from '../versions/writeWithEviction';
import { commitStoredMap, planCommit } from './commitStoredMap';
import { loadStoredMap, readManifest } from './loadStoredMap';
import { hasContentChanges, hasHeaderChanges, parseManifest } from './manifest';
import { removeOrphanSegments } from './removeOrphanSegments';
import { UnreadableValueError } from './storageErrors';
import {
  getKeyMapId,
  getManifestKey,
  getQuarantinePrefix,
  getThumbnailKey,
  MANIFEST_PREFIX,
} from './storageKeys';
import type { Manifest, StoredMap } from './types';

const MAX_CACHED_MAP_COUNT = 4;

export type MapStoreEvent = {
  mapId: string;
  /** An open document of this map lacks the change. */
  isDocumentStale: boolean;
};

type MapTask<Result> = (storedMap: StoredMap) => Result | Promise<Result>;

const hasUncommittedRepair = ({ transaction }: StoredMap) =>
  transaction.copiedValues !== undefined;

/** Transactional access to stored maps, consistent across tabs. */
export class MapStore {
  /** The latest known manifest of each stored map. */
  readonly manifests = new Map<string, Manifest>();
  readonly unreadableMapIds = new Set<string>();

  private readonly storage: KeyValueStorage;
  private readonly tabs: TabCoordinator;
  private readonly clock: Services['clock'];
  private readonly prepareStorage: () => Promise<void>;
  private readonly channel: TabChannel<MapStoreEvent>;
  private readonly emitter = createEmitter<MapStoreEvent>();
  /** Ordered from least to most recently used. */
  private readonly cache = new Map<string, StoredMap>();
  private readonly changedMapIds = new Set<string>();
  private readonly requestedTriggers = new Map<string, VersionTrigger>();

  readonly subscribe = this.emitter.subscribe;
  /** Writes `entries` atomically, and evicts versions if the write fails. */
  readonly writeEntries = (entries: Record<string, string>) =>
    writeWithEviction(this.storage, this.manifests, entries);

  /** `prepareStorage` must resolve before a write. */
  constructor(
    { storage, tabs, clock }: Pick<Services, 'storage' | 'tabs' | 'clock'>,
    prepareStorage: () => Promise<void>,
  ) {
    this.prepareStorage = prepareStorage;
    this.storage = storage;
    this.tabs = tabs;
    this.clock = clock;
    this.channel = tabs.openChannel('maps');
    this.channel.subscribe(event => {
      // After a failed read, the next access to the map reads the manifest again.
      this.runLocked(event.mapId, async () =>
        this.reportChange(event, await readManifest(storage, event.mapId)),
      ).catch(() => {});
    });
  }

  /** Fills `manifests` and `unreadableMapIds`, for `mapIds` or all maps. Reads no segment. */
  async loadManifests(mapIds?: string[]): Promise<void> {
    const keys =
      mapIds?.map(getManifestKey) ?? (await this.storage.getAllKeys());
    const values = await this.storage.getMany(
      keys.filter(key => key.startsWith(MANIFEST_PREFIX)),
    );
    for (const [key, value] of Object.entries(values)) {
      const mapId = getKeyMapId(key);
      // This read holds no lock, so a reported change is at least as recent.
      if (value !== null && !this.changedMapIds.has(mapId)) {
        try {
          this.manifests.set(mapId, parseManifest(mapId, value));
        } catch {
          this.unreadableMapIds.add(mapId);
        }
      }
    }
  }

  listReadableManifests(): Manifest[] {
    return [...this.manifests.values()].filter(
      ({ mapId }) => !this.unreadableMapIds.has(mapId),
    );
  }

  /** Runs `task`, which must not modify the map. A missing map is empty. */
  readMap<Result>(
    mapId: string,
    task: MapTask<Result>,
    { shouldCache = false } = {},
  ): Promise<Result> {
    return this.runLocked(mapId, async () => {
      const isCached = this.cache.has(mapId);
      const storedMap = await this.takeMap(mapId);
      if ((shouldCache || isCached) && !hasUncommittedRepair(storedMap)) {
        this.cacheMap(storedMap);
      }
      return task(storedMap);
    });
  }

  /** Runs `task` and stores all of its modifications, or none. */
  updateMap<Result>(mapId: string, task: MapTask<Result>): Promise<Result> {
    return this.runLocked(mapId, async () => {
      const storedMap = await this.takeMap(mapId);
      const result = await task(storedMap);
      this.cacheMap(await this.commitMap(storedMap));
      return result;
    });
  }

  /** Stores maps in one atomic write. Their ids are new, so no lock is needed. */
  async addMaps(storedMaps: StoredMap[]): Promise<void> {
    await this.prepareStorage();
    const time = this.clock.getTime();
    const commits = storedMaps.map(storedMap => planCommit(storedMap, time));
    await this.writeEntries(
      Object.fromEntries(
        commits.flatMap(({ entries }) => Object.entries(entries)),
      ),
    );
    for (const { manifest } of commits) {
      const event = { mapId: manifest.mapId, isDocumentStale: true };
      this.channel.postMessage(event);
      this.reportChange(event, manifest);
    }
  }

  /** Runs `updateMap` on each of `mapIds` in turn, skipping unreadable maps. */
  async updateReadableMaps(
    mapIds: Iterable<string>,
    task: MapTask<void>,
  ): Promise<void> {
    for (const mapId of [...mapIds]) {
      await this.updateMap(mapId, task).catch((error: unknown) => {
        if (!(error instanceof UnreadableValueError)) {
          throw error;
        }
      });
    }
  }

  /** Saves a version of the map before this tab's next edit of it. */
  requestVersion(mapId: string, trigger: VersionTrigger): void {
    this.requestedTriggers.set(mapId, trigger);
  }

  /** Takes an unreadable map out of the library and keeps all of its values. */
  quarantineMap(mapId: string): Promise<void> {
    return this.runLocked(mapId, async () => {
      const key = getManifestKey(mapId);
      await this.storage.setItem(
        getQuarantinePrefix(mapId) + createId(),
        (await this.storage.getItem(key)) ?? '',
      );
      await this.storage.removeMany([key, getThumbnailKey(mapId)]);
      const event = { mapId, isDocumentStale: true };
      this.channel.postMessage(event);
      this.reportChange(event, null);
    });
  }

  removeOrphanSegments(): Promise<void> {
    return removeOrphanSegments(this.storage, this, (mapId, task) =>
      this.runLocked(mapId, task),
    );
  }

  private runLocked<Result>(mapId: string, task: () => Promise<Result>) {
    return this.tabs.runExclusive(`map/${mapId}`, task);
  }

  /** Stores and announces the transaction of `storedMap`, and returns the map as stored. */
  private async commitMap(storedMap: StoredMap): Promise<StoredMap> {
    const { mapId, transaction } = storedMap;
    const isContentChanged =
      transaction.isMapRemoved === true || hasContentChanges(storedMap);
    if (
      !isContentChanged &&
      transaction.rows.length === 0 &&
      !hasHeaderChanges(storedMap)
    ) {
      return { ...storedMap, transaction: { rows: [] } };
    }
    await this.prepareStorage();
    const previousVersionId = storedMap.versionLog?.versionId;
    transaction.requestedTrigger = this.requestedTriggers.get(mapId);
    const committedMap = await commitStoredMap(
      { storage: this.storage, writeEntries: this.writeEntries },
      storedMap,
      this.clock.getTime(),
    );
    if (
      transaction.isLocalEdit &&
      transaction.requestedTrigger &&
      committedMap.versionLog?.versionId !== previousVersionId
    ) {
      this.requestedTriggers.delete(mapId);
    }
    this.channel.postMessage({ mapId, isDocumentStale: isContentChanged });
    this.reportChange(
      { mapId, isDocumentStale: isContentChanged && !transaction.isDisplayed },
      committedMap.manifest,
    );
    return committedMap;
  }

  /** The map leaves the cache, so a failed task cannot leave it modified there. */
  private async takeMap(mapId: string): Promise<StoredMap> {
    const cachedMap = this.cache.get(mapId);
    this.cache.delete(mapId);
    try {
      const storedMap = await loadStoredMap(this.storage, mapId, cachedMap);
      if (hasUncommittedRepair(storedMap)) {
        // While storage is full, each access repeats the repair in memory.
        return await this.commitMap(storedMap).catch(() => storedMap);
      }
      const knownManifest = this.manifests.get(mapId) ?? null;
      // A tab can close between its write and its announcement. A write that
      // changes only the queue keeps `revision`, so all fields are compared.
      if (
        JSON.stringify(knownManifest) !== JSON.stringify(storedMap.manifest)
      ) {
        this.reportChange(
          { mapId, isDocumentStale: !!knownManifest },
          storedMap.manifest,
        );
      }
      return storedMap;
    } catch (error) {
      if (
        error instanceof UnreadableValueError &&
        !this.unreadableMapIds.has(mapId)
      ) {
        this.unreadableMapIds.add(mapId);
        this.emitter.emit({ mapId, isDocumentStale: false });
      }
      throw error;
    }
  }

  private cacheMap(storedMap: StoredMap): void {
    this.cache.set(storedMap.mapId, storedMap);
    [...this.cache.keys()]
      .slice(0, -MAX_CACHED_MAP_COUNT)
      .forEach(mapId => this.cache.delete(mapId));
  }

  private reportChange(event: MapStoreEvent, manifest: Manifest | null): void {
    this.changedMapIds.add(event.mapId);
    this.unreadableMapIds.delete(event.mapId);
    if (manifest) {
      this.manifests.set(event.mapId, manifest);
    } else {
      this.manifests.delete(event.mapId);
    }
    this.emitter.emit(event);
  }
}
