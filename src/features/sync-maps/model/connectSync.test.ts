import { selectIsDisconnected } from '@entities/map/model/librarySlice';
import { createMapDriver } from '@entities/map/testing/createMapDriver';
import { createTestStore } from '@entities/map/testing/createTestStore';
import { selectSyncStatus } from '@entities/sync-space/model/selectors';
import {
  syncSpaceActions,
  syncSpaceReducer,
} from '@entities/sync-space/model/syncSpaceSlice';
import { createMemoryStorage } from '@shared/services/storage/testing/createMemoryStorage';
import { createTabGroup } from '@shared/services/tabs/testing/createTabGroup';
import { showToast } from '@shared/ui/showToast';

import { RemoteError } from '../api/types';
import {
  createConnection,
  createMemoryRemoteStore,
} from '../testing/createMemoryRemoteStore';
import { createMemorySpace } from '../testing/createMemorySpace';
import { waitForSync } from '../testing/createTestDevice';
import { connectSync } from './connectSync';

jest.mock('@shared/ui/showToast', () => ({ showToast: jest.fn() }));

let space, connection, storage, tabGroup;
beforeEach(() => {
  jest.useFakeTimers();
  showToast.mockClear();
  space = createMemorySpace();
  connection = createConnection();
  storage = createMemoryStorage();
  tabGroup = createTabGroup();
});

async function openTab({ isMember = true } = {}) {
  const tabs = tabGroup.openTab();
  const { store, dependencies } = await createTestStore({
    reducers: { syncSpace: syncSpaceReducer },
    services: { storage, tabs },
  });
  const loadRemoteStore = jest.fn(async () =>
    createMemoryRemoteStore(space, connection),
  );
  connectSync(store, dependencies, loadRemoteStore);
  if (isMember) {
    const membership = { spaceId: space.id, ownerKey: 'owner' };
    store.dispatch(
      syncSpaceActions.setMembershipState({ membership, wasUnlinked: false }),
    );
    store.dispatch(
      syncSpaceActions.setSpace({
        space: { id: space.id, deviceIds: [], allowsPlusContent: true },
        access: 'readWrite',
      }),
    );
  }
  await waitForSync();
  const getStatus = () => selectSyncStatus(store.getState());
  return { ...createMapDriver(() => store), tabs, loadRemoteStore, getStatus };
}

it('loads no remote store without a space', async () => {
  const tab = await openTab({ isMember: false });
  tab.createMap('Trip');
  await waitForSync();

  expect(tab.loadRemoteStore).not.toHaveBeenCalled();
});

it('syncs in the leader tab only, and passes the role on when it closes', async () => {
  const leader = await openTab();
  const follower = await openTab();
  expect(follower.getStatus().phase).toBe('synced');
  follower.createMap('Trip');
  await waitForSync();
  expect(space.documents.size).toBe(2);
  expect(follower.loadRemoteStore).not.toHaveBeenCalled();

  leader.tabs.closeTab();
  await waitForSync();
  expect(follower.loadRemoteStore).toHaveBeenCalledTimes(1);
});

it('shows the offline state and no toast while the server is unreachable', async () => {
  const tab = await openTab();
  connection.setConnected(false);
  tab.createMap('Trip');
  await waitForSync();
  expect([
    selectIsDisconnected(tab.getState()),
    tab.getStatus().unsentCount,
  ]).toEqual([true, 2]);

  connection.setConnected(true);
  await jest.advanceTimersByTimeAsync(1000);
  expect([
    selectIsDisconnected(tab.getState()),
    tab.getStatus().unsentCount,
  ]).toEqual([false, 0]);
  expect(showToast).not.toHaveBeenCalled();
});

it('shows one toast for repeated refusals, whose action retries at once', async () => {
  const tab = await openTab();
  const commitEntries = jest
    .spyOn(space, 'commitEntries')
    .mockImplementation(() => {
      throw new RemoteError('refused', 'injected refusal');
    });
  tab.createMap('Trip');
  await waitForSync();
  expect(showToast).toHaveBeenCalledTimes(1);

  commitEntries.mockRestore();
  showToast.mock.calls[0][0].action.onPress();
  await jest.advanceTimersByTimeAsync(200);
  expect(tab.getStatus()).toMatchObject({ phase: 'synced', unsentCount: 0 });
});
