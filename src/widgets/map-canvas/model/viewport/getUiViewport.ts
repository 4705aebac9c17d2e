import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Viewport } from '@entities/scene/lib/geometry/types';

import { createUiObject } from '../createUiObject';
import type { ViewportController } from '../createViewportController';
import { createViewportReplica } from './createViewportReplica';
import { createViewportStore } from './createViewportStore';
import type { ViewportAction, ViewportSnapshot, ViewportStore } from './types';

type UiViewport = {
  sharedViewport: SharedValue<Viewport>;
  /** A worklet for the UI thread. */
  getStore: () => ViewportStore;
};

const uiViewports = new WeakMap<ViewportController, UiViewport>();

function moveStoreToUiThread(controller: ViewportController): UiViewport {
  const initialState = controller.getState();
  const sharedViewport = makeMutable(initialState.viewport);

  const getStore = createUiObject(
    (sendSnapshot: (snapshot: ViewportSnapshot) => void) => {
      'worklet';
      let actionIndex = -1;
      const store = createViewportStore(initialState, state => {
        sharedViewport.set(state.viewport);
        sendSnapshot({ state, actionIndex });
      });
      return {
        ...store,
        receiveAction: (action: ViewportAction, index: number) => {
          actionIndex = index;
          store.dispatch(action);
        },
      };
    },
    snapshot => replica.applySnapshot(snapshot),
  );
  const receiveAction = (action: ViewportAction, index: number) => {
    'worklet';
    getStore().receiveAction(action, index);
  };
  const replica = createViewportReplica(
    initialState,
    (action, index) => scheduleOnUI(receiveAction, action, index),
    controller.notifyListeners,
  );
  controller.replaceStore(replica);
  // Continues a transition that had started on the JavaScript thread.
  scheduleOnUI(() => getStore().dispatch({ kind: 'advanceTransition' }));
  return { sharedViewport, getStore };
}

/** From the first call, the UI thread owns the viewport and `controller` reads a replica. */
export function getUiViewport(controller: ViewportController): UiViewport {
  const uiViewport =
    uiViewports.get(controller) ?? moveStoreToUiThread(controller);
  uiViewports.set(controller, uiViewport);
  return uiViewport;
}
