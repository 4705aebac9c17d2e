import { createEmitter } from '@shared/lib/createEmitter';

import type { NetworkService } from '../types';

export function createFakeNetwork(isInitiallyOnline = true): NetworkService & {
  setOnline: (isOnline: boolean) => void;
} {
  const emitter = createEmitter<boolean>();
  let isCurrentlyOnline = isInitiallyOnline;
  return {
    subscribe(listener) {
      listener(isCurrentlyOnline);
      return emitter.subscribe(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      emitter.emit(isOnline);
    },
  };
}
