import { entitlementReducer } from '@entities/entitlement/model/entitlementSlice';
import { selectMapSummaries } from '@entities/map/model/librarySlice';
import { readDocument } from '@entities/map/model/libraryThunks';
import { createTestStore } from '@entities/map/testing/createTestStore';
import { estimatedFontStore } from '@entities/scene/testing/estimatedFontStore';
import {
  createInputFile,
  createMemoryFileService,
} from '@shared/services/files/testing/createMemoryFileService';

import { importFiles } from '../model/importFiles';

export async function createImportHarness() {
  const files = createMemoryFileService();
  const { store, services, dependencies } = await createTestStore({
    reducers: { entitlement: entitlementReducer },
    services: { files },
    dependencies: { fontStore: estimatedFontStore },
  });
  const confirmSubstitution = jest.fn(async () => true);
  const reportProgress = jest.fn(async () => {});
  const controller = new AbortController();
  const options = {
    reportProgress,
    confirmSubstitution,
    signal: controller.signal,
  };
  const runImport = async (...inputFiles) => {
    const summary = await store.dispatch(importFiles(inputFiles, options));
    const documents = await Promise.all(
      (summary?.mapIds ?? []).map(mapId => store.dispatch(readDocument(mapId))),
    );
    return { ...summary, documents };
  };
  return {
    store,
    services,
    imageStore: dependencies.imageStore,
    sharedFiles: files.sharedFiles,
    ...options,
    options,
    controller,
    runImport,
    importFile: (name, content) => runImport(createInputFile(name, content)),
    getMapCount: () => selectMapSummaries(store.getState()).length,
  };
}
