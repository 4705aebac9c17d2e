import {
  createConnection,
  createMemoryRemoteStore,
} from '../testing/createMemoryRemoteStore';
import { createMemorySpace } from '../testing/createMemorySpace';
import {
  describeRemoteStore,
  TEST_PAGE_SIZE,
} from '../testing/describeRemoteStore';

describeRemoteStore('createMemoryRemoteStore', async () => {
  const space = createMemorySpace();
  return {
    store: createMemoryRemoteStore(space, createConnection(), TEST_PAGE_SIZE),
    deniedStore: createMemoryRemoteStore(space, {
      ...createConnection(),
      isAuthorized: false,
    }),
  };
});
