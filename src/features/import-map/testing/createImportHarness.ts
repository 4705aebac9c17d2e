import { entitlementReducer } from '@entities/entitlement/model/entitlementSlice';
import { selectMapSummaries } from '@entities/map/model/librarySlice';
import { readDocument } from '@entities/map/model/libraryThunks';
import { createTestStore } from '@entities/map/testing/createTestStore';
import {
  createInputFile,
  createMemoryFileService,
} from '@shared/services/files/testing/createMemoryFileService';

import { importFiles } from '../model/importFiles';

export async function createImportHarness() {
  const files = createMemoryFileService();
  const { store, services } = await createTestStore({
    reducers: { entitlement: entitlementReducer },
    services: { files },
  });
  const confirmSubstitution = jest.fn(async () => true);
  const runImport = async (...inputFiles) => {
    const summary = await store.dispatch(
      importFiles(inputFiles, {
        reportProgress: async () => {},
        confirmSubstitution,
      }),
    );
    const documents = await Promise.all(
      (summary?.mapIds ?? []).map(mapId => store.dispatch(readDocument(mapId))),
    );
    return { ...summary, documents };
  };
  return {
    store,
    services,
    sharedFiles: files.sharedFiles,
    confirmSubstitution,
    runImport,
    importFile: (name, content) => runImport(createInputFile(name, content)),
    getMapCount: () => selectMapSummaries(store.getState()).length,
  };
}
