import type { UpdateService } from './types';

/** A store replaces a phone app only while it is not running. */
export function createUpdateService(): UpdateService {
  return {
    getStatus: () => 'current',
    subscribe: () => () => {},
    applyUpdate: () => {},
  };
}
