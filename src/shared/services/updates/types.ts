/**
 * `available`: a newer version is downloaded. `required`: the running version
 * can no longer load its own code.
 */
export type UpdateStatus = 'current' | 'available' | 'required';

export type UpdateService = {
  getStatus: () => UpdateStatus;
  /** `listener` runs again each time that code fails to load. */
  subscribe: (listener: (status: UpdateStatus) => void) => () => void;
  /** Restarts the app in the newest version. */
  applyUpdate: () => void;
};
