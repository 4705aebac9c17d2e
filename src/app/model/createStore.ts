import { configureStore } from '@reduxjs/toolkit';

import { accountReducer } from '@entities/account/model/accountSlice';
import { editorReducer } from '@entities/editor/model/editorSlice';
import { selectionReducer } from '@entities/editor/model/selectionSlice';
import { entitlementReducer } from '@entities/entitlement/model/entitlementSlice';
import { documentReducer } from '@entities/map/model/documentSlice';
import { historyReducer } from '@entities/map/model/history/historySlice';
import { libraryReducer } from '@entities/map/model/librarySlice';
import { reviewReducer } from '@entities/review/model/reviewSlice';
import { createPersistedSettingsReducer } from '@entities/settings/model/persistSettings';
import { syncSpaceReducer } from '@entities/sync-space/model/syncSpaceSlice';
import { presentationReducer } from '@features/present-map/model/presentationSlice';
import { accountSetupReducer } from '@features/sign-in/model/accountSetupSlice';
import type { AppDependencies, RootState } from '@shared/lib/store/types';

import { rejectionMiddleware } from './rejectionMiddleware';

export type Store = ReturnType<typeof createStore>;

export function createStore(dependencies: AppDependencies) {
  return configureStore({
    reducer: {
      account: accountReducer,
      accountSetup: accountSetupReducer,
      editor: editorReducer,
      entitlement: entitlementReducer,
      history: historyReducer,
      library: libraryReducer,
      openMap: documentReducer,
      presentation: presentationReducer,
      review: reviewReducer,
      selection: selectionReducer,
      settings: createPersistedSettingsReducer(dependencies.services.storage),
      syncSpace: syncSpaceReducer,
    } satisfies Record<keyof RootState, unknown>,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // A document holds its records in Map objects, and both checks would
        // visit every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(rejectionMiddleware),
    devTools: false,
  });
}
