import { configureStore, type Reducer } from '@reduxjs/toolkit';

import { selectionReducer } from '@entities/editor/model/selectionSlice';
import type { AppDependencies, AppStore } from '@shared/lib/store/types';
import { systemClock } from '@shared/services/clock/clock';
import { createFakeNetwork } from '@shared/services/network/testing/createFakeNetwork';
import { createMemoryStorage } from '@shared/services/storage/testing/createMemoryStorage';
import { createTabGroup } from '@shared/services/tabs/testing/createTabGroup';
import type { Services } from '@shared/services/types';

import { createMapDependencies } from '../api/createMapDependencies';
import { connectLibrary } from '../model/connectLibrary';
import { documentReducer } from '../model/documentSlice';
import { historyReducer } from '../model/history/historySlice';
import { libraryReducer } from '../model/librarySlice';

type Options = {
  reducers?: Record<string, Reducer>;
  services?: Partial<Services>;
  dependencies?: Partial<AppDependencies>;
};

/** A store with the map reducers and the real repository on memory storage. */
export async function createTestStore(options: Options = {}) {
  const services = {
    clock: systemClock,
    storage: createMemoryStorage(),
    journalStorage: createMemoryStorage(),
    tabs: createTabGroup().openTab(),
    network: createFakeNetwork(),
    ...options.services,
  } as Services;
  const dependencies = {
    services,
    canAddPlusContent: () => true,
    ...(await createMapDependencies(services)),
    ...options.dependencies,
  } as AppDependencies;
  const store = configureStore({
    reducer: {
      openMap: documentReducer,
      library: libraryReducer,
      history: historyReducer,
      selection: selectionReducer,
      ...options.reducers,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }),
  }) as unknown as AppStore;
  await store.dispatch(connectLibrary());
  return { store, dependencies, services };
}
