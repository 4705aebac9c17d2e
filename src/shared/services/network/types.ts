export type NetworkService = {
  /** Calls `listener` with the current state, then on every change. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
};
