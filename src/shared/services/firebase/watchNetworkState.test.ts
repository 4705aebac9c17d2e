import { createFakeNetwork } from '../network/testing/createFakeNetwork';
import { watchNetworkState } from './watchNetworkState';

jest.mock('firebase/firestore', () => ({
  enableNetwork: firestore => firestore.calls.push('enable'),
  disableNetwork: firestore => firestore.calls.push('disable'),
}));

it('enables the client only after disabling it', () => {
  const firestore = { calls: [] };
  const network = createFakeNetwork();
  watchNetworkState(firestore, network);
  [true, false, false, true, true].forEach(network.setOnline);

  expect(firestore.calls).toEqual(['disable', 'enable']);
});
