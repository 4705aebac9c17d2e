import type { Page } from '@playwright/test';

import type { MapDocument } from '@abstract/records/types';
import { createMapDependencies } from '@entities/map/api/createMapDependencies';
import type { DocumentContent } from '@entities/map/model/commands/createDocument';
import {
  createTestDocument,
  generateDocument,
  type GeneratorOptions,
} from '@entities/map/testing/generateDocument';
import { systemClock } from '@shared/services/clock/clock';
import { DATABASE_NAME } from '@shared/services/storage/databaseName';
import { createMemoryStorage } from '@shared/services/storage/testing/createMemoryStorage';
import { createTabGroup } from '@shared/services/tabs/testing/createTabGroup';

export type MapSeed = GeneratorOptions | DocumentContent | MapDocument;
type StorageEntries = [key: string, value: string][];

/** The object store in which AsyncStorage keeps its entries. */
const OBJECT_STORE_NAME = 'entries';

/** Writes `entries` to the page's IndexedDB, or reads all entries without them. */
export function accessStorage(
  page: Page,
  entries?: StorageEntries,
): Promise<StorageEntries> {
  return page.evaluate(
    ([databaseName, storeName, newEntries]) =>
      new Promise<StorageEntries>((resolve, reject) => {
        const request = indexedDB.open(databaseName, 1);
        request.onupgradeneeded = () =>
          request.result.createObjectStore(storeName);
        request.onerror = () => reject(request.error);
        request.onsuccess = () => {
          const transaction = request.result.transaction(
            storeName,
            'readwrite',
          );
          const store = transaction.objectStore(storeName);
          newEntries?.forEach(([key, value]) => store.put(value, key));
          const keys = newEntries ? null : store.getAllKeys();
          const values = newEntries ? null : store.getAll();
          transaction.onabort = () => reject(transaction.error);
          transaction.oncomplete = () => {
            request.result.close();
            resolve(
              keys?.result.map((key, index) => [
                String(key),
                values?.result[index],
              ]) ?? [],
            );
          };
        };
      }),
    [DATABASE_NAME, OBJECT_STORE_NAME, entries] as const,
  );
}

export async function openRepository(entries: StorageEntries) {
  const storage = createMemoryStorage(new Map(entries));
  const { mapRepository } = await createMapDependencies({
    storage,
    journalStorage: createMemoryStorage(),
    tabs: createTabGroup().openTab(),
    clock: systemClock,
  });
  return { storage, mapRepository };
}

function buildDocument(seed: MapSeed): MapDocument {
  if ('map' in seed) {
    return seed;
  }
  return 'nodeCount' in seed
    ? generateDocument(seed)
    : createTestDocument(seed);
}

/**
 * Stores `seeds` through the real repository, and returns the map ids. Call it
 * before the page loads the app. `baseUrl` defaults to the configured one.
 */
export async function seedMaps(
  page: Page,
  seeds: MapSeed[],
  baseUrl?: string,
): Promise<string[]> {
  const path = '/blank.html';
  await page.route(`**${path}`, route =>
    route.fulfill({
      contentType: 'text/html',
      body: '<link rel="icon" href="data:,">',
    }),
  );
  await page.goto(baseUrl ? new URL(path, baseUrl).href : path);
  await page.unroute(`**${path}`);

  const { storage, mapRepository } = await openRepository(
    await accessStorage(page),
  );
  const documents = seeds.map(buildDocument);
  await Promise.all(documents.map(mapRepository.addDocument));
  await accessStorage(page, [...storage.values]);
  return documents.map(document => document.map.id);
}

/** Returns the stored maps, Recently deleted included, ordered by id. */
export async function readStoredMaps(page: Page): Promise<MapDocument[]> {
  const { mapRepository } = await openRepository(await accessStorage(page));
  await mapRepository.loadSummaries();
  const documents = await Promise.all(
    mapRepository
      .listSummaries()
      .map(({ id }) => mapRepository.readDocument(id)),
  );
  return documents.flatMap(document => document ?? []);
}
