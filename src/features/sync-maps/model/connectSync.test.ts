import { selectIsDisconnected } from '@entities/map/model/librarySlice';
import { createMapDriver } from '@entities/map/testing/createMapDriver';
import { createTestStore } from '@entities/map/testing/createTestStore';
import { setTestImage } from '@entities/map/testing/setTestImage';
import {
  selectSyncStatus,
  selectSyncSummary,
} from '@entities/sync-space/model/selectors';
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

it('counts an unsent image in every tab', async () => {
  const leader = await openTab();
  const follower = await openTab();
  let finishUpload;
  connection.sendImage = () => new Promise(resolve => (finishUpload = resolve));
  const getCounts = () =>
    [leader, follower].map(tab => tab.getStatus().unsentCount);

  follower.createMap('Trip');
  await setTestImage(follower, 'Trip', 'cat');
  await waitForSync();
  expect(getCounts()).toEqual([1, 1]);

  finishUpload();
  await waitForSync();
  expect(getCounts()).toEqual([0, 0]);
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

it('shows a denial as a failure, with one retry toast', async () => {
  const tab = await openTab();
  connection.isAuthorized = false;
  tab.createMap('Trip');
  await waitForSync();

  expect(selectSyncSummary(tab.getState())).toBe('retrying');
  expect(showToast).toHaveBeenCalledTimes(1);
});

it('shows the offline state while a request has no response, then repeats it', async () => {
  const tab = await openTab();
  const getLatency = jest.spyOn(connection, 'getLatency').mockReturnValue(1e9);
  tab.createMap('Trip');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(selectIsDisconnected(tab.getState())).toBe(true);

  getLatency.mockRestore();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(tab.getStatus()).toMatchObject({ phase: 'synced', unsentCount: 0 });
});

it('completes an upload that is slower than the first timeout', async () => {
  const tab = await openTab();
  connection.getLatency = () => 25_000;
  tab.createMap('Trip');
  await jest.advanceTimersByTimeAsync(900_000);

  expect(tab.getStatus()).toMatchObject({ phase: 'synced', unsentCount: 0 });
});

it.each([
  ['offline', 'offline'],
  ['denied', 'retrying'],
])('shows the space failure %s as %s', async (failure, expectedSummary) => {
  const tab = await openTab({ isMember: false });
  const membership = { spaceId: space.id, ownerKey: 'owner' };
  tab.dispatch(syncSpaceActions.setMembershipState({ membership }));
  tab.dispatch(syncSpaceActions.setSpaceFailure(failure));

  expect(selectSyncSummary(tab.getState())).toBe(expectedSummary);
});

it('advances lastSyncedAt only when nothing is unsent', async () => {
  const tab = await openTab();
  const { lastSyncedAt } = tab.getStatus();
  const commitEntries = jest
    .spyOn(space, 'commitEntries')
    .mockImplementation(() => {
      throw new RemoteError('unreachable', 'injected failure');
    });
  connection.setConnected(false);
  tab.createMap('Trip');
  await waitForSync();
  connection.setConnected(true);
  await waitForSync();
  expect(tab.getStatus()).toMatchObject({ lastSyncedAt, unsentCount: 2 });

  commitEntries.mockRestore();
  await waitForSync();
  expect(tab.getStatus().lastSyncedAt).toBeGreaterThan(lastSyncedAt);
});

it.each([
  ['awaits approval', () => syncSpaceActions.setUnapprovedSpaceId(space.id)],
  ['is suspended', () => syncSpaceActions.suspendSync()],
])(
  'shows lastSyncedAt and makes no request while sync %s',
  async (_name, createAction) => {
    const tab = await openTab();
    const { lastSyncedAt } = tab.getStatus();
    tab.dispatch(createAction());
    tab.createMap('Trip');
    await waitForSync();

    expect(tab.getStatus()).toMatchObject({ lastSyncedAt, unsentCount: 2 });
    expect(tab.loadRemoteStore).toHaveBeenCalledTimes(1);
  },
);
