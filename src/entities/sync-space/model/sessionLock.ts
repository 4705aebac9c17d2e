import type { AppThunk } from '@shared/lib/store/types';
import type { TabChannel, TabCoordinator } from '@shared/services/tabs/types';

import { syncSpaceActions } from './syncSpaceSlice';

const SESSION_LOCK_NAME = 'session';

/** The session is the Firebase user together with the membership. */
type SessionChange = { suspendsSync: boolean };

// A channel object does not receive its own messages, so each tab uses one.
const channelByCoordinator = new WeakMap<
  TabCoordinator,
  TabChannel<SessionChange>
>();

function getChannel(tabs: TabCoordinator) {
  const channel =
    channelByCoordinator.get(tabs) ??
    tabs.openChannel<SessionChange>(SESSION_LOCK_NAME);
  channelByCoordinator.set(tabs, channel);
  return channel;
}

function runSuspended<Result>(
  task: () => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async dispatch => {
    dispatch(syncSpaceActions.suspendSync());
    try {
      return await task();
    } finally {
      dispatch(syncSpaceActions.resumeSync());
    }
  };
}

/**
 * Runs `task` while no other task, in any tab, changes the session. With
 * `suspendsSync`, every tab suspends sync until it ends. Not reentrant.
 */
export function changeSession<Result>(
  task: AppThunk<Promise<Result>>,
  change: SessionChange = { suspendsSync: false },
): AppThunk<Promise<Result>> {
  return (dispatch, _getState, { services: { tabs } }) =>
    tabs.runExclusive(SESSION_LOCK_NAME, () => {
      getChannel(tabs).postMessage(change);
      const runTask = () => dispatch(task);
      return change.suspendsSync ? dispatch(runSuspended(runTask)) : runTask();
    });
}

/**
 * Calls `reloadSession` after each `changeSession` in another tab. It waits on
 * the lock, so it also runs when that tab closes during the change.
 */
export function subscribeToSessionChanges(
  reloadSession: () => Promise<void>,
): AppThunk<() => void> {
  return (dispatch, _getState, { services: { tabs } }) =>
    getChannel(tabs).subscribe(({ suspendsSync }) => {
      const runReload = () =>
        tabs.runExclusive(SESSION_LOCK_NAME, reloadSession);
      void (suspendsSync ? dispatch(runSuspended(runReload)) : runReload());
    });
}
